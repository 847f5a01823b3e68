import type { ReactNode, SyntheticEvent } from "react";
import type { PictureProps } from "./Picture";

const MAX_HELD = 300;

/** A browser drops a picture that no element uses, and would fetch and parse it again. */
const held = new Map<string, HTMLImageElement>();

function hold({ currentTarget: { src } }: SyntheticEvent<HTMLImageElement>): void {
  if (held.has(src)) return;
  if (held.size >= MAX_HELD) held.clear();
  held.set(src, Object.assign(new Image(), { src }));
}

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
      onLoad={hold}
      onError={onError}
    />
  );
}
