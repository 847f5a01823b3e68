import type { ReactNode } from "react";
import { Platform, Text, type TextProps } from "react-native";
import type { Palette } from "../../theme/palettes";
import { themedStyles, useTheme } from "../../theme/theme";
import type { TextVariant } from "../../theme/typography";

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

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3 | 4;
}

/** Below API 35, Android breaks Korean inside a word unless a word joiner stands here. */
const BETWEEN_SYLLABLES = /[가-힣](?=[가-힣])|\w(?=[가-힣])/g;

export function AppText({
  variant = "body",
  tone = "text",
  level,
  style,
  children,
  ...props
}: Props): ReactNode {
  const { type } = useTheme();
  const tones = useTones();
  const heading = level && { role: "heading" as const, "aria-level": level };
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...heading}
      {...props}
      style={[type[variant], tones[tone], style]}
    >
      {Platform.OS === "android" && typeof children === "string" && !props.selectable
        ? children.replace(BETWEEN_SYLLABLES, "$&\u2060")
        : children}
    </Text>
  );
}

const useTones = themedStyles((colors) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }]))
);
