import { createHash } from "node:crypto";

/** For an address that changes whenever its content does. */
export const KEEP_FOR_GOOD = "public, max-age=31536000, immutable";
export const ASK_EACH_TIME = "no-cache";

/** Weak, since it stands for the content in any encoding. */
export function etagOf(content: Buffer): string {
  return `W/"${createHash("sha256").update(content).digest("base64url")}"`;
}
