import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useTheme } from "../../theme/theme";

/** A printer does not scroll, and a phone's screen reader can only reach rows that are mounted. */
export function useShowsAllRows(): boolean {
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    // A browser cannot tell, and always says yes.
    if (Platform.OS === "web") return undefined;
    void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
    const changes = AccessibilityInfo.addEventListener("screenReaderChanged", setHasScreenReader);
    return () => changes.remove();
  }, []);
  return useTheme().isPrinting || hasScreenReader;
}
