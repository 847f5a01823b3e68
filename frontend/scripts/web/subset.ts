import { readFileSync } from "node:fs";
import subsetFont from "subset-font";

/** A WOFF2 font with only these characters of a font in an npm package. */
export function subset(packageFile: string, codePoints: readonly number[]): Promise<Buffer> {
  return subsetFont(
    readFileSync(require.resolve(packageFile)),
    String.fromCodePoint(...codePoints),
    {
      targetFormat: "woff2",
      // Leaves out ligatures and alternate forms, which in the icon font are all the other icons.
      noLayoutClosure: true,
    }
  );
}
