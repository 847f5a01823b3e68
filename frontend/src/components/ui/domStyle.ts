import type { CSSProperties } from "react";
import { StyleSheet } from "react-native";

/** react-native-web's `StyleSheet` is also a function, which React Native's types do not know. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

/**
 * Styles as a DOM element takes them, on the web only. Texts, buttons and map shapes are plain
 * elements there, since react-native-web's own cost several times as much.
 */
export function domStyle(style: unknown): { className: string; style?: CSSProperties } {
  const [className, inline] = resolve([style]);
  return { className, style: inline ?? undefined };
}
