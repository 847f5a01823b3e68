import type { ReactNode } from "react";
import type { Palette } from "../../theme/palettes";
import { themedStyles, useTheme } from "../../theme/theme";
import type { TextVariant } from "../../theme/typography";
import { BareText, type BareTextProps } from "./BareText";

const TONES = [
  "text",
  "quiet",
  "primary",
  "secondary",
  "error",
  "success",
  "onFill",
] as const satisfies (keyof Palette)[];
export type Tone = (typeof TONES)[number];

interface Props extends BareTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3 | 4;
}

export function AppText({
  variant = "body",
  tone = "text",
  level,
  style,
  ...props
}: Props): ReactNode {
  const { type } = useTheme();
  const tones = useTones();
  return (
    <BareText
      role={level && "heading"}
      aria-level={level}
      {...props}
      style={[type[variant], tones[tone], style]}
    />
  );
}

const useTones = themedStyles((colors) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }]))
);
