import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../../components/shared/AppText";
import { useAnnouncement } from "../../components/shared/useAnnouncement";
import { AdOverlay, useAdStore } from "../../store/adStore";
import { clearMessage, useMessageStore } from "../../store/messages";
import { useUserStore } from "../../store/userStore";
import { GUTTER, themedStyles } from "../../theme/theme";

const MESSAGE_MS = 2500;

/** What surrounds every screen: safe areas, the toast, and the one banner slot. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView edges={["left", "right", "bottom"]} style={styles.window}>
      <View style={styles.column}>
        <View style={styles.screens}>
          {children}
          <Messages />
        </View>
        <BannerSlot />
      </View>
      {AdOverlay && <AdOverlay />}
    </SafeAreaView>
  );
}

function BannerSlot(): ReactNode {
  const { t } = useTranslation();
  const { Banner } = useAdStore();
  const isAdFree = useUserStore(({ entitlement }) => entitlement.adFree);
  if (isAdFree || !Banner) return null;
  return (
    <View role="complementary" aria-label={t("ads.banner")}>
      <Banner />
    </View>
  );
}

function Messages(): ReactNode {
  const styles = useStyles();
  const { message } = useMessageStore();
  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(clearMessage, MESSAGE_MS);
    return () => clearTimeout(timer);
  }, [message]);

  // The region is always there, since screen readers announce changes to it, not its arrival.
  return (
    <View role="status" style={styles.messages}>
      {message && (
        <AppText variant="strong" style={message.isVisible ? styles.toast : styles.unseen}>
          {message.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: colors.panel },
  column: { flex: 1, width: "100%", maxWidth: 640 },
  screens: { flex: 1 },
  messages: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    bottom: 84,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    paddingVertical: 12,
    paddingHorizontal: 20,
    borderRadius: 22,
    overflow: "hidden",
    textAlign: "center",
    color: colors.page,
    backgroundColor: colors.text,
  },
  unseen: { width: 1, height: 1, overflow: "hidden", opacity: 0 },
}));
