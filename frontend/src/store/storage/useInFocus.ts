import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useStorage } from "./entries";

/** Follows a stored value. A screen under another catches up once, when it is uncovered. */
export function useInFocus<T>(read: () => T): T {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        useStorage.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener("focus", onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, read);
}
