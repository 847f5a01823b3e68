import type { ReactNode } from "react";
import type { PictureProps } from "./Picture";

/** The key stops a browser from showing the last picture beside a new name while it loads. */
export function Picture({ url, size, onError }: PictureProps): ReactNode {
  return (
    <img
      key={url}
      src={url}
      alt=""
      width={size}
      height={size}
      draggable={false}
      onError={onError}
    />
  );
}
