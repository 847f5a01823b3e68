import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../components/ui/AppText";
import { ReachedServerContext } from "../components/ui/Artwork";
import { TextScale } from "../components/ui/TextScale";
import { useAnnouncement } from "../components/ui/useAnnouncement";
import { useAdStore } from "../store/adStore";
import { useCatalogueStore } from "../store/catalogueStore";
import { clearMessage, useMessageStore } from "../store/messages";
import { useIsAdFree } from "../store/preferences";
import { GUTTER, themedStyles } from "../theme/theme";
import { AdBanner, AdOverlay } from "./adViews";

const MESSAGE_MS = 2500;

/** What surrounds every screen: safe areas, the toast, and the one banner slot. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const goodFetches = useCatalogueStore((state) => state.goodFetches);
  return (
    <SafeAreaView edges={["left", "right", "bottom"]} style={styles.window}>
      <View style={styles.screens}>
        <ReachedServerContext value={goodFetches}>
          <TextScale>{children}</TextScale>
        </ReachedServerContext>
        <Messages />
      </View>
      <BannerSlot />
      <AdOverlay />
    </SafeAreaView>
  );
}

function BannerSlot(): ReactNode {
  const { t } = useTranslation();
  const { hasBanner } = useAdStore();
  const isAdFree = useIsAdFree();
  if (isAdFree || !hasBanner) return null;
  return (
    <View role="complementary" aria-label={t("ads.banner")}>
      <AdBanner />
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
    <View testID="messages" role="status" style={styles.messages}>
      {message && (
        <AppText variant="strong" style={message.isVisible ? styles.toast : styles.unseen}>
          {message.text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.panel },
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
