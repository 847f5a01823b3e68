import type { TextStyle } from "react-native";
import type { Language } from "../i18n";
import { fontStyleOf } from "./fonts";
import { type Typeface, TYPEFACES } from "./typefaces";

/** For digits and Latin letters, whatever the language. */
export const NUMBER_FONT = fontStyleOf("SpaceGrotesk_700Bold").fontFamily;

export type TextVariant =
  "title" | "heading" | "body" | "strong" | "detail" | "caption" | "tag" | "button" | "number";

export function typographyFor(language: Language): Record<TextVariant, TextStyle> {
  // Neither typeface has Hangul, so Korean takes the system font, without letter spacing.
  const face = (typeface: Typeface, letterSpacing?: number): TextStyle =>
    language === "ko"
      ? { fontWeight: TYPEFACES[typeface].weight }
      : { ...fontStyleOf(typeface), letterSpacing };

  return {
    title: { ...face("SpaceGrotesk_700Bold"), fontSize: 20, lineHeight: 26 },
    heading: { ...face("SpaceGrotesk_700Bold"), fontSize: 16, lineHeight: 22 },
    body: { ...face("Manrope_400Regular"), fontSize: 16, lineHeight: 22 },
    strong: { ...face("Manrope_700Bold"), fontSize: 15, lineHeight: 21 },
    detail: { ...face("Manrope_400Regular"), fontSize: 14, lineHeight: 20 },
    caption: { ...face("Manrope_400Regular"), fontSize: 12, lineHeight: 16 },
    tag: { ...face("Manrope_700Bold"), fontSize: 12, lineHeight: 16 },
    button: {
      ...face("Manrope_700Bold", 1),
      fontSize: 14,
      lineHeight: 20,
      textTransform: "uppercase",
    },
    number: { ...fontStyleOf("SpaceGrotesk_700Bold"), fontSize: 16, lineHeight: 22 },
  };
}
