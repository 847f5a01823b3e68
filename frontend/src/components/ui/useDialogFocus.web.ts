import { type RefObject, useEffect, useRef, useState } from "react";

/** Holds the keyboard's focus in a dialog while it is open, and makes Escape close it. */
export function useDialogFocus(onClose: () => void): RefObject<HTMLElement | null> {
  const view = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    function holdFocus(): void {
      if (!view.current?.contains(document.activeElement))
        view.current?.focus({ preventScroll: true });
    }
    holdFocus();
    addEventListener("focusin", holdFocus);
    return () => {
      removeEventListener("focusin", holdFocus);
      opener?.focus({ preventScroll: true });
    };
  }, [opener]);
  useEffect(() => {
    const closeOnEscape = ({ key }: KeyboardEvent): unknown => key === "Escape" && onClose();
    addEventListener("keyup", closeOnEscape);
    return () => removeEventListener("keyup", closeOnEscape);
  }, [onClose]);
  return view;
}
