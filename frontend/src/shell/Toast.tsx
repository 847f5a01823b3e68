import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { AppText } from "../components/ui/AppText";
import { SCREEN_ONLY } from "../components/ui/platformProps";
import { useAnnouncement } from "../components/ui/useAnnouncement";
import { clearMessage, useMessageStore } from "../store/messages";
import { GUTTER, READING_WIDTH, themedStyles } from "../theme/theme";

const LEAST_MS = 2500;
const READING_MS_PER_LETTER = 60;

export function Toast(): ReactNode {
  const styles = useStyles();
  const { message, clearance, hasOverlay } = useMessageStore();
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return undefined;
    const duration = Math.max(LEAST_MS, message.text.length * READING_MS_PER_LETTER);
    const timer = setTimeout(clearMessage, duration);
    return () => clearTimeout(timer);
  }, [message]);

  // The region is always there, since screen readers announce changes to it, not its arrival.
  return (
    <View
      testID="messages"
      role="status"
      style={[styles.region, { bottom: (hasOverlay ? 0 : clearance) + 8 }]}
      {...SCREEN_ONLY}
    >
      {message && (
        <AppText variant="label" style={message.isVisible ? styles.toast : styles.unseen}>
          {message.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  region: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: READING_WIDTH,
    paddingVertical: 11,
    paddingHorizontal: 18,
    borderRadius: 20,
    overflow: "hidden",
    textAlign: "center",
    color: colors.page,
    backgroundColor: colors.text,
  },
  unseen: { width: 1, height: 1, overflow: "hidden", opacity: 0 },
}));
