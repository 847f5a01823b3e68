import { createContext, type ReactNode, useContext, useEffect } from "react";
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { SCREEN_ONLY } from "./platformProps";
import { useDialogFocus } from "./useDialogFocus";

/** A screen shows one sheet or dialog at a time. Opening another replaces it. */
export interface OverlayControls {
  open(overlay: ReactNode): void;
  close(): void;
}

export const OverlayContext = createContext<OverlayControls | undefined>(undefined);

export function useOverlay(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (!controls) throw new Error("Only a screen can show an overlay");
  return controls;
}

/** Closes the overlay that calls it once what it shows is out of date. */
export function useCloseWhen(isStale: boolean): void {
  const { close } = useOverlay();
  useEffect(() => {
    if (isStale) close();
  }, [isStale, close]);
}

interface Props {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Covers its parent. It is no Modal, since that would outlive its screen's focus, and iOS drops
 * one that is presented while an ad or another Modal is up.
 */
export function Overlay({ label, onClose, style, children }: Props): ReactNode {
  const view = useDialogFocus(onClose);
  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={styles.cover}
      {...SCREEN_ONLY}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, zIndex: 2, outlineWidth: 0 },
  fill: { flex: 1 },
});
