import { createContext, useContext } from "react";
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import type { Language } from "../i18n";
import { type Palette, palettes, type Scheme } from "./palettes";
import { type TextVariant, typographyFor } from "./typography";

/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const GUTTER = 16;
export const HEADER_HEIGHT = 64;
export const ACTION_BAR_HEIGHT = 68;
/** Lists and forms grow no wider than this. */
export const READING_WIDTH = 640;
/** From this width, type is larger and a result uses the room. */
export const TABLET_WIDTH = 700;
export const TABLET_TYPE_SCALE = 1.15;

export const CENTERED: ViewStyle = { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" };

/** The ground of a card. Its edge is a shadow, which takes no room. */
export function raisedOn(colors: Palette): ViewStyle {
  return { backgroundColor: colors.raised, boxShadow: `0 0 0 1px ${colors.hairline}` };
}

export interface Theme {
  colors: Palette;
  type: Record<TextVariant, TextStyle>;
  isTablet: boolean;
  isPrinting: boolean;
}

export function createTheme(scheme: Scheme | "print", language: Language, isTablet = false): Theme {
  return {
    colors: palettes[scheme],
    isTablet,
    isPrinting: scheme === "print",
    type: StyleSheet.create(typographyFor(language, isTablet ? TABLET_TYPE_SCALE : 1)),
  };
}

export const ThemeContext = createContext<Theme>(createTheme("light", "en"));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook for styles that depend on the theme. They are built once per theme. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Palette) => T
): () => T {
  const built = new WeakMap<Palette, T>();
  return function useStyles(): T {
    const { colors } = useTheme();
    const styles = built.get(colors) ?? StyleSheet.create(build(colors));
    built.set(colors, styles);
    return styles;
  };
}
