import type { TextStyle } from "react-native";
import type { Language } from "../i18n";
import { fontStyleOf } from "./fonts";
import { type Typeface, TYPEFACES } from "./typefaces";

export type TextVariant =
  | "title"
  | "heading"
  | "body"
  | "strong"
  | "detail"
  | "label"
  | "small"
  | "caption"
  | "tag"
  | "button"
  | "number";

export function typographyFor(language: Language, scale: number): Record<TextVariant, TextStyle> {
  // Neither typeface has Hangul, so Korean takes the system font, without letter spacing.
  const face = (typeface: Typeface, letterSpacing?: number): TextStyle =>
    language === "ko"
      ? { fontWeight: TYPEFACES[typeface].weight }
      : { ...fontStyleOf(typeface), letterSpacing };
  const size = (fontSize: number, lineHeight: number): TextStyle => ({
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  });

  return {
    title: { ...face("SpaceGrotesk_700Bold"), ...size(20, 26) },
    heading: { ...face("SpaceGrotesk_700Bold"), ...size(16, 22) },
    body: { ...face("Manrope_400Regular"), ...size(16, 22) },
    strong: { ...face("Manrope_700Bold"), ...size(15, 21) },
    detail: { ...face("Manrope_400Regular"), ...size(14, 20) },
    label: { ...face("Manrope_700Bold"), ...size(14, 18) },
    small: { ...face("Manrope_400Regular"), ...size(13, 17) },
    caption: { ...face("Manrope_400Regular"), ...size(12, 15) },
    tag: { ...face("Manrope_700Bold"), ...size(12, 15) },
    button: {
      ...face("Manrope_700Bold", 1),
      ...size(14, 20),
      textTransform: "uppercase",
    },
    number: { ...fontStyleOf("SpaceGrotesk_700Bold"), ...size(16, 22) },
  };
}
