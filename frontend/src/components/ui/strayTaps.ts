import type { GestureResponderEvent } from "react-native";

/** From one lift of the finger to the next. */
const SECOND_TAP_WINDOW_MS = 400;
const FINGER_RADIUS = 28;

let previous: { control: unknown; x: number; y: number; time: number } | undefined;

/**
 * Whether a tap is the second half of a double tap that has landed on another control: one that
 * has appeared, moved or been uncovered since the first. Fast taps on one control all count.
 */
export function isStrayTap(control: unknown, event?: GestureResponderEvent): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A keyboard or screen reader gives no point.
  if (!event || (x === 0 && y === 0)) return false;
  const isStray =
    previous !== undefined &&
    previous.control !== control &&
    event.timeStamp - previous.time < SECOND_TAP_WINDOW_MS &&
    Math.hypot(x - previous.x, y - previous.y) < FINGER_RADIUS;
  if (!isStray) previous = { control, x, y, time: event.timeStamp };
  return isStray;
}
