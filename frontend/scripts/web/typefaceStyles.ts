import range from "lodash/range";
import { TYPEFACES } from "../../src/theme/typefaces";
import { writeAsset } from "./assets";
import { subset } from "./subset";

type CodeRange = readonly [first: number, last: number];

/** A browser fetches a part only when the page shows one of its characters. */
const PARTS: Record<string, readonly CodeRange[]> = {
  // ASCII, then the no-break space, °, ·, ×, dashes, quotes and the ellipsis.
  basic: [
    [0x20, 0x7e],
    [0xa0, 0xa0],
    [0xb0, 0xb0],
    [0xb7, 0xb7],
    [0xd7, 0xd7],
    [0x2013, 0x2026],
  ],
  // For names in data files, and for what people type.
  accented: [
    [0xc0, 0xd6],
    [0xd8, 0x17f],
  ],
};

/** Writes each typeface's parts into `webRoot`, and gives the CSS that declares them. */
export async function typefaceStyles(webRoot: string): Promise<string[]> {
  const rules: string[] = [];
  for (const [family, { file, weight }] of Object.entries(TYPEFACES)) {
    for (const [part, ranges] of Object.entries(PARTS)) {
      const font = await subset(
        file,
        ranges.flatMap(([first, last]) => range(first, last + 1))
      );
      const url = writeAsset(webRoot, `${family}-${part}.woff2`, font);
      const unicodeRange = ranges.map(
        (ends) => `U+${ends.map((end) => end.toString(16)).join("-")}`
      );
      rules.push(
        `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; ` +
          `src: url(${url}); unicode-range: ${unicodeRange.join(", ")}; }`
      );
    }
  }
  return rules;
}
