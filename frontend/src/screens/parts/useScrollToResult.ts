import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent, ScrollViewInstance } from "react-native";

const HEADROOM = 8;

interface ResultScrolling {
  page: RefObject<ScrollViewInstance | null>;
  /** For the view that lies above the result. */
  onControlsLayout: (event: LayoutChangeEvent) => void;
  revealResult: () => void;
}

export function useScrollToResult(): ResultScrolling {
  const page = useRef<ScrollViewInstance>(null);
  const resultTop = useRef(0);

  return {
    page,
    onControlsLayout: ({ nativeEvent: { layout } }) => {
      // A screen hidden behind another reports no height.
      if (layout.height > 0) resultTop.current = layout.y + layout.height + HEADROOM;
    },
    revealResult: () => {
      // By the next frame the result has been mounted, so there is room to scroll to it.
      requestAnimationFrame(() =>
        page.current?.scrollTo({ y: resultTop.current, animated: false })
      );
    },
  };
}
