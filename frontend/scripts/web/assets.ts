import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { join, parse } from "node:path";

/** Not /assets, which Expo's development server keeps for itself. */
export const GENERATED = "/generated";

/** Names the file after its content, as Expo does, so that it is cached for good. Gives its URL. */
export function writeAsset(webRoot: string, fileName: string, content: Buffer): string {
  const { name, ext } = parse(fileName);
  const url = `${GENERATED}/${name}.${createHash("md5").update(content).digest("hex")}${ext}`;
  writeFileSync(join(webRoot, url), content);
  return url;
}
