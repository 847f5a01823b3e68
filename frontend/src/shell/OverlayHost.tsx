import { useNavigation } from "@react-navigation/native";
import { Fragment, type ReactNode, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { OverlayContext, type OverlayControls } from "../components/ui/Overlay";
import { noteOverlay } from "../store/messages";

/** A browser keeps its screen reader in a modal dialog by itself. Android does not. */
const MUST_HIDE_SCREEN = Platform.OS !== "web";

/** Shows a screen's sheet or dialog over it. Back closes that first, and so does leaving. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [shown, setShown] = useState<{ key: number; overlay: ReactNode }>();
  const [controls] = useState<OverlayControls>(() => ({
    open: (overlay) => setShown((before) => ({ key: (before?.key ?? 0) + 1, overlay })),
    close: () => setShown(undefined),
  }));
  const isOpen = shown !== undefined;

  useEffect(() => {
    if (!isOpen) return undefined;
    noteOverlay(true);
    const stopWatchingFocus = navigation.addListener("blur", controls.close);
    const stopWatchingBack = navigation.addListener("beforeRemove", (event) => {
      // Any other action is a swipe that iOS has already carried out, or an incoming link.
      if (event.data.action.type !== "GO_BACK") return;
      event.preventDefault();
      controls.close();
    });
    return () => {
      noteOverlay(false);
      stopWatchingFocus();
      stopWatchingBack();
    };
  }, [isOpen, navigation, controls]);

  return (
    <OverlayContext value={controls}>
      <View collapsable={false} style={styles.screen} aria-hidden={isOpen && MUST_HIDE_SCREEN}>
        {children}
      </View>
      {shown && <Fragment key={shown.key}>{shown.overlay}</Fragment>}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
