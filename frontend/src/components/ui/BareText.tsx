import type { ReactNode } from "react";
import { Platform, Text, type TextProps } from "react-native";

export interface BareTextProps extends Pick<TextProps, "style" | "testID" | "selectable"> {
  role?: "heading" | "alert" | "status" | "listitem";
  "aria-level"?: number;
  "aria-hidden"?: boolean;
  children: ReactNode;
}

/** Below API 35, Android breaks Korean inside a word unless a word joiner stands here. */
const BETWEEN_SYLLABLES = /[가-힣](?=[가-힣])|\w(?=[가-힣])/g;

export function BareText({ children, ...props }: BareTextProps): ReactNode {
  return (
    <Text lineBreakStrategyIOS="hangul-word" {...props}>
      {Platform.OS === "android" && typeof children === "string" && !props.selectable
        ? children.replace(BETWEEN_SYLLABLES, "$&\u2060")
        : children}
    </Text>
  );
}
