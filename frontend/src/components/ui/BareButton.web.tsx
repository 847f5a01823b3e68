import type { ComponentProps, ReactNode } from "react";
import type { BareButtonProps } from "./BareButton";
import { domStyle } from "./domStyle";

/** Its base style and feedback are in public/index.html, so a press renders nothing. */
export function BareButton({
  feedback = "fade",
  style,
  testID,
  onPress,
  ...props
}: BareButtonProps): ReactNode {
  const attributes = { ...props, onClick: onPress } as unknown as ComponentProps<"button">;
  return (
    <button data-feedback={feedback} data-testid={testID} {...attributes} {...domStyle(style)} />
  );
}
