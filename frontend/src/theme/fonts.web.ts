import { type FontStyle, type Typeface, TYPEFACES } from "./typefaces";

/** The page declares the fonts, and the browser swaps each one in when it arrives. */
export function prepareFonts(): Promise<void> {
  return Promise.resolve();
}

/** The weight is for the system font, which stands in until then and for any missing letter. */
export function fontStyleOf(typeface: Typeface): FontStyle {
  return {
    fontFamily: `${typeface}, system-ui, sans-serif`,
    fontWeight: TYPEFACES[typeface].weight,
  };
}
