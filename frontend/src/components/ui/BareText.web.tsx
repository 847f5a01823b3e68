import type { ReactNode } from "react";
import type { BareTextProps } from "./BareText";
import { domStyle } from "./domStyle";

/** Its base style is in public/index.html. A browser lets any text be selected. */
export function BareText({ style, testID, selectable: _, ...props }: BareTextProps): ReactNode {
  return <div dir="auto" data-testid={testID} {...props} {...domStyle(style)} />;
}
