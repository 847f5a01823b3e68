import * as v from "valibot";

export const colorSchema = v.pipe(
  v.string(),
  v.regex(/^#[0-9a-f]{6}$/i, "A color looks like #1a2b3c")
);

export function isBright(color: string): boolean {
  const channel = (index: number): number =>
    parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
  return 0.299 * channel(0) + 0.587 * channel(1) + 0.114 * channel(2) > 140;
}
