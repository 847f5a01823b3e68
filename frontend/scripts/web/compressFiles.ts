import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

/** Pictures and WOFF2 fonts are compressed already. */
const COMPRESSIBLE = /\.(?:css|html|ico|js|json|svg)$/;

/** Writes a .br and a .gz copy beside each file, for the server to choose from. */
export async function compressFiles(webRoot: string): Promise<void> {
  const names = await readdir(webRoot, { recursive: true });
  await Promise.all(
    names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(join(webRoot, name)))
  );
}

async function compress(path: string): Promise<void> {
  const plain = await readFile(path);
  const level = constants.Z_BEST_COMPRESSION;
  await writeFile(`${path}.br`, await promisify(brotliCompress)(plain));
  await writeFile(`${path}.gz`, await promisify(gzip)(plain, { level }));
}
