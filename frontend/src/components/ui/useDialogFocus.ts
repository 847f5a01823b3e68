import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, BackHandler, type ViewInstance } from "react-native";

/** Moves the screen reader into a dialog, and makes Android's Back close it. Gives its ref. */
export function useDialogFocus(onClose: () => void): RefObject<ViewInstance | null> {
  const view = useRef<ViewInstance>(null);
  useEffect(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
  }, []);
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return view;
}
