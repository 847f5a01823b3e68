import { type ReactNode, type Ref, useLayoutEffect, useRef, useState } from "react";
import {
  Platform,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from "react-native";
import type { StoreApi } from "zustand";
import { createListView, type ListView } from "./listView";
import { useShowsAllRows } from "./useShowsAllRows";

export interface ListRow {
  key: string;
  node: ReactNode;
  /** It can be jumped to, and the list reports when the reader reaches it. */
  isAnchor?: boolean;
  /** It stays at the top once the reader has passed it. */
  isSticky?: boolean;
}

export interface ListHandle {
  /** Puts an anchor at the top of the view. It may be one that the next render brings. */
  jumpTo(key: string): void;
  /** The same, for new content: the list starts again from its first rows. */
  restartAt(key: string): void;
}

const ROWS_PER_STEP = 3;
/** Screens of rows below the view. A phone scrolls on its own thread, and a fling can outrun them. */
const AHEAD = Platform.OS === "web" ? { atRest: 0, scrolling: 1 } : { atRest: 1, scrolling: 2.5 };
/** How much of a row must show for it to count as in view. */
const GLIMPSE = 48;

interface Growth {
  count: number;
  /** Leaves room under a jump's target for it to reach the top. */
  minHeight?: number;
  view: StoreApi<ListView>;
  handle: ListHandle;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollViewInstance> };
  refOf(key: string): Ref<ViewInstance>;
  startRef: Ref<ViewInstance>;
  endRef: Ref<ViewInstance>;
}

/** Decides how many rows are mounted, and makes jumps. All positions are measured when needed. */
export function useGrowth(rows: readonly ListRow[], firstCount: number): Growth {
  const [grown, setGrown] = useState({ count: firstCount });
  const [room, setRoom] = useState<{ key: string; height: number }>();
  const [view] = useState(createListView);
  const scroller = useRef<ScrollViewInstance>(null);
  const start = useRef<ViewInstance>(null);
  const end = useRef<ViewInstance>(null);
  const anchors = useRef(new Map<string, ViewInstance | null>());
  const reader = useRef<{ offset: number; ahead: number; target?: string }>({
    offset: 0,
    ahead: 0,
  });
  /** How many rows filled the view after the last restart. The next one most likely needs as many. */
  const screenful = useRef<number | undefined>(firstCount);

  const showsAll = useShowsAllRows();
  const count = showsAll ? rows.length : grown.count;
  const indexOf = (key?: string): number => rows.findIndex((row) => row.key === key);
  const minHeight = indexOf(room?.key) < 0 || showsAll ? undefined : room?.height;

  function topOf(row?: ViewInstance | null): number {
    return row && start.current
      ? row.getBoundingClientRect().top - start.current.getBoundingClientRect().top
      : Infinity;
  }

  /** The offset that puts an anchor at the top, under the sticky row if that comes first. */
  function offsetOf(key: string): number {
    const sticky = rows.slice(0, indexOf(key)).find(({ isSticky }) => isSticky);
    const headroom = sticky && anchors.current.get(sticky.key)?.getBoundingClientRect().height;
    return Math.round(topOf(anchors.current.get(key)) - (headroom ?? 0));
  }

  function update(): void {
    const height = scroller.current?.getNativeScrollRef()?.getBoundingClientRect().height ?? 0;
    const { target, ahead } = reader.current;
    const targetIndex = indexOf(target);
    if (targetIndex >= count) return setGrown({ count: targetIndex + ROWS_PER_STEP });

    const offset = target && targetIndex >= 0 ? offsetOf(target) : reader.current.offset;
    const bottom = topOf(end.current);
    const wanted = offset + height + ahead * height + 1;
    if (bottom < wanted && count < rows.length) return setGrown({ count: count + ROWS_PER_STEP });

    if (target && targetIndex >= 0) {
      screenful.current = screenful.current ?? count;
      const needed = bottom < offset + height && offset > 0 ? offset + height : undefined;
      if (needed !== minHeight)
        return setRoom(needed ? { key: target, height: needed } : undefined);
      // Android scrolls before it mounts and stops short, so this is repeated until it has landed.
      if (Math.abs(offset - reader.current.offset) < 1) reader.current.target = undefined;
      else scroller.current?.scrollTo({ y: offset, animated: false });
    }
    view.setState({ height, ...anchorsAround(offset, height, bottom) });
  }

  function anchorsAround(offset: number, height: number, bottom: number): Omit<ListView, "height"> {
    const tops = rows
      .filter(({ isAnchor }) => isAnchor)
      .map(({ key }) => ({ key, top: offsetOf(key) - offset }));
    // At the end of the list, the last anchors cannot reach the top.
    const isAtEnd =
      count >= rows.length &&
      offset + height >= bottom &&
      !tops.some(({ top }) => Math.abs(top) < 2);
    return {
      currentKey: tops.filter(({ top }) => top < (isAtEnd ? height : GLIMPSE)).at(-1)?.key,
      belowKey: tops.find(({ top }) => top > height - GLIMPSE)?.key,
    };
  }

  // Before the frame is painted, so that none shows a gap.
  useLayoutEffect(update);

  function readAhead(screens: number): void {
    reader.current.ahead = Math.max(reader.current.ahead, screens);
    update();
  }

  /** A scroll can only go as far as the rows that are there when it starts. */
  function expectScroll(): void {
    if (reader.current.ahead < AHEAD.scrolling) readAhead(AHEAD.scrolling);
  }

  function aimAt(target: string, from: (count: number) => number): void {
    Object.assign(reader.current, { target, ahead: 0 });
    setGrown((now) => ({ count: from(now.count) }));
  }

  return {
    count,
    minHeight,
    view,
    handle: {
      jumpTo: (key) => aimAt(key, (now) => Math.max(now, indexOf(key) + ROWS_PER_STEP)),
      restartAt(key) {
        const likelyCount = screenful.current ?? firstCount;
        screenful.current = undefined;
        aimAt(key, () => likelyCount);
      },
    },
    scrollProps: {
      ref: scroller,
      onLayout: update,
      onContentSizeChange: () => readAhead(AHEAD.atRest),
      onScrollBeginDrag() {
        reader.current.target = undefined;
        readAhead(AHEAD.scrolling);
      },
      onTouchMove: expectScroll,
      onPointerMove: expectScroll,
      onScroll({ nativeEvent: { contentOffset } }) {
        const { offset, target } = reader.current;
        reader.current.offset = contentOffset.y;
        // A browser's jump lands at once, and it has no event for the start of a drag.
        if (Platform.OS === "web") reader.current.target = undefined;
        readAhead(!target && contentOffset.y !== offset ? AHEAD.scrolling : 0);
      },
    },
    refOf: (key) => (row) => void anchors.current.set(key, row),
    startRef: start,
    endRef: end,
  };
}
