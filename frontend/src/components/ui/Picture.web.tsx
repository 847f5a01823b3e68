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

/** A browser drops a picture that no element uses, so these are held until they are let go. */
export function loadAhead(urls: string[]): () => void {
  const held = urls.map((src) => Object.assign(new Image(), { fetchPriority: "low", src }));
  return () => held.splice(0);
}
