/** Each weight is a family of its own, as phones need. The web build subsets `file`. */
export const TYPEFACES = {
  Manrope_400Regular: {
    weight: "400",
    file: "@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf",
  },
  Manrope_700Bold: {
    weight: "700",
    file: "@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf",
  },
  SpaceGrotesk_700Bold: {
    weight: "700",
    file: "@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf",
  },
} as const;

export type Typeface = keyof typeof TYPEFACES;

export interface FontStyle {
  fontFamily: string;
  fontWeight?: "400" | "700";
}
