import { type RefObject, useEffect, useRef, useState } from "react";
import type { ScrollViewInstance, ScrollViewProps, ViewInstance } from "react-native";

const HEADROOM = 8;

interface ResultScrolling {
  page: RefObject<ScrollViewInstance | null>;
  /** The view that lies above the result. */
  controls: RefObject<ViewInstance | null>;
  onScroll: ScrollViewProps["onScroll"];
  revealResult: () => void;
}

/** Brings a new result into view. A host who is already reading further down stays there. */
export function useScrollToResult(): ResultScrolling {
  const page = useRef<ScrollViewInstance>(null);
  const controls = useRef<ViewInstance>(null);
  const offset = useRef(0);
  const [reveals, setReveals] = useState(0);

  useEffect(() => {
    if (reveals === 0) return;
    controls.current?.measure((_x, y, _width, height) => {
      const resultTop = y + height + HEADROOM;
      if (offset.current < resultTop) page.current?.scrollTo({ y: resultTop, animated: false });
    });
  }, [reveals]);

  return {
    page,
    controls,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    revealResult: () => setReveals((count) => count + 1),
  };
}
