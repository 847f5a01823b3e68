import { Platform } from "react-native";

/** iOS drops a modal that is presented while another is still fading out. */
const DISMISSAL_MS = Platform.OS === "ios" ? 500 : 0;

const open = new Set<Promise<void>>();

/** Notes that a dialog or sheet is up. Returns what to call when it closes. */
export function holdOverlay(): () => void {
  let release: () => void;
  const closed = new Promise<void>((resolve) => (release = resolve));
  open.add(closed);
  return () => {
    setTimeout(() => {
      open.delete(closed);
      release();
    }, DISMISSAL_MS);
  };
}

export async function whenOverlaysClosed(): Promise<void> {
  while (open.size > 0) await Promise.all(open);
}
