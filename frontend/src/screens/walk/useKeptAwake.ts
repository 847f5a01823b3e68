import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useFocusEffect } from "@react-navigation/native";
import { AppState } from "react-native";

let lockCount = 0;

/** A lock that is refused is no reason to trouble anyone. Returns how to release it. */
function lock(): () => void {
  const tag = `walk ${++lockCount}`;
  const granted = activateKeepAwakeAsync(tag);
  granted.catch(() => undefined);
  // A browser may grant it only after the screen has closed.
  return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

function keepAwake(): () => void {
  let release = lock();
  // A browser drops its lock whenever the page is hidden.
  const returns = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    release();
    release = lock();
  });
  return () => {
    returns.remove();
    release();
  };
}

/** Keeps the screen on while the calling screen has focus. */
export function useKeptAwake(): void {
  useFocusEffect(keepAwake);
}
