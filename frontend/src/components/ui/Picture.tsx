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
      // Without these, a picture is decoded on every draw, and the last lingers beside a new name.
      cachePolicy="memory-disk"
      recyclingKey={url}
      accessible={false}
      style={{ width: size, height: size }}
      onError={onError}
    />
  );
}

/** Fetches pictures before they are shown. Returns how to let go of them. */
export function loadAhead(urls: string[]): () => void {
  void Image.prefetch(urls, "memory-disk");
  return () => undefined;
}
