import type { ComponentProps, ReactNode } from "react";
import { domStyle } from "../../components/ui/domStyle";

interface PathProps extends ComponentProps<"path"> {
  testID?: string;
  onPress?: ComponentProps<"path">["onClick"];
}

export function Path({ testID, onPress, ...props }: PathProps): ReactNode {
  return <path data-testid={testID} onClick={onPress} {...props} />;
}

export function Svg({ style, ...props }: ComponentProps<"svg">): ReactNode {
  return <svg {...props} {...domStyle(style)} />;
}
