export type Scheme = "light" | "dark";

export interface Palette {
  page: string;
  panel: string;
  inset: string;
  raised: string;
  text: string;
  quiet: string;
  /** Safe as text, icon or outline on all four backgrounds. */
  primary: string;
  secondary: string;
  star: string;
  error: string;
  success: string;
  /** Dividers only: too faint to mark a control. */
  hairline: string;
  outline: string;
  /** The two ends of the bright gradient, and the text on it. */
  fillStart: string;
  fillEnd: string;
  onFill: string;
  glow: string;
  scrim: string;
}

const schemes: Record<Scheme, Palette> = {
  dark: {
    page: "#0e0e13",
    panel: "#19191f",
    inset: "#1f1f26",
    raised: "#25252c",
    text: "#e8e8f0",
    quiet: "#a0a0ac",
    primary: "#8ff5ff",
    secondary: "#d674ff",
    star: "#cafd00",
    error: "#ff716c",
    success: "#4ade80",
    hairline: "#2e2e38",
    outline: "#767682",
    fillStart: "#8ff5ff",
    fillEnd: "#00eefc",
    onFill: "#0e0e13",
    glow: "#8ff5ff14",
    scrim: "#000000bf",
  },
  light: {
    page: "#f5ecd7",
    panel: "#fbf4e2",
    inset: "#eddfbf",
    raised: "#fffcf3",
    text: "#1a1412",
    quiet: "#6b5e4a",
    primary: "#006a75",
    secondary: "#8436a6",
    star: "#566600",
    error: "#b02a24",
    success: "#176d37",
    hairline: "#d8c9a6",
    outline: "#857650",
    fillStart: "#1bc5d4",
    fillEnd: "#00a8b8",
    onFill: "#0e0e13",
    glow: "#6b5e4a24",
    scrim: "#000000bf",
  },
};

const PAPER = "#ffffff";

export const palettes: Record<Scheme | "print", Palette> = {
  ...schemes,
  print: { ...schemes.light, page: PAPER, panel: PAPER, raised: PAPER, glow: "transparent" },
};
