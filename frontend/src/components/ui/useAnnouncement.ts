import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `text` on a phone's screen reader. On the web, the caller's live region does that. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
