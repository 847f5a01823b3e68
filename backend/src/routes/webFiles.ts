import { readdirSync, readFileSync, statSync } from "node:fs";
import { join, sep } from "node:path";
import mime from "mime";
import { ASK_EACH_TIME, KEEP_FOR_GOOD } from "./caching";
import { type Encoded, withCopies } from "./encodings";

export interface WebFile {
  headers: Record<string, string>;
  body: Encoded;
}

const COMPRESSED_COPY = /\.(?:br|gz)$/;
/** It is JSON, but may have no extension. */
const APPLE_APP_LINKS = "/.well-known/apple-app-site-association";
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/**
 * A web build, by URL path. It is small enough to keep in memory, where every reply shares one
 * buffer and no path from a request reaches the disk.
 */
export function readWebFiles(root: string): Map<string, WebFile> {
  const contents = new Map(
    readdirSync(root, { recursive: true, encoding: "utf8" })
      .filter((name) => statSync(join(root, name)).isFile())
      .map((name) => [`/${name.replaceAll(sep, "/")}`, readFileSync(join(root, name))])
  );

  const files = new Map<string, WebFile>();
  for (const [path, plain] of contents) {
    if (COMPRESSED_COPY.test(path)) continue;
    const headers = {
      "content-type": contentTypeOf(path),
      "cache-control": HASHED_NAME.test(path) ? KEEP_FOR_GOOD : ASK_EACH_TIME,
    };
    const copies = { br: contents.get(`${path}.br`), gzip: contents.get(`${path}.gz`) };
    files.set(path, { headers, body: withCopies(plain, copies) });
  }
  return files;
}

function contentTypeOf(path: string): string {
  if (path === APPLE_APP_LINKS) return "application/json";
  const type = mime.getType(path) ?? "application/octet-stream";
  return type.startsWith("text/") ? `${type}; charset=utf-8` : type;
}
