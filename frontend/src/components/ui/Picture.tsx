import { Image } from "expo-image";
import type { ReactNode } from "react";

export interface PictureProps {
  url: string;
  size: number;
  onError: () => void;
}

export function Picture({ url, size, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={url}
      // Without these, an SVG is parsed on every draw, and the last one lingers beside a new name.
      cachePolicy="memory-disk"
      recyclingKey={url}
      accessible={false}
      style={{ width: size, height: size }}
      onError={onError}
    />
  );
}
