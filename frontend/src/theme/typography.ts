import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import type { TextStyle } from "react-native";
import type { Language } from "../i18n";

export const FONT_FILES = { Manrope_400Regular, Manrope_700Bold, SpaceGrotesk_700Bold };

/** For digits and Latin letters, whatever the language. */
export const NUMBER_FONT = "SpaceGrotesk_700Bold";

export type TextVariant =
  "title" | "heading" | "body" | "strong" | "detail" | "caption" | "tag" | "button" | "number";

export function typographyFor(language: Language): Record<TextVariant, TextStyle> {
  // Neither typeface has Hangul, so Korean takes the system font, without letter spacing.
  const face = (fontFamily: keyof typeof FONT_FILES, letterSpacing?: number): TextStyle =>
    language === "ko"
      ? { fontWeight: fontFamily.endsWith("Bold") ? "700" : "400" }
      : { fontFamily, letterSpacing };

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
    number: { fontFamily: NUMBER_FONT, fontSize: 16, lineHeight: 22 },
  };
}
