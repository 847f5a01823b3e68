import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ReachedServerContext } from "../components/ui/Artwork";
import { OUT_OF_REACH, SCREEN_ONLY } from "../components/ui/platformProps";
import { TextScaleProbe } from "../components/ui/TextScale";
import { useWords } from "../i18n/words";
import { useAdStore } from "../store/adStore";
import { useCatalogueStore } from "../store/catalogueStore";
import { useIsAdFree } from "../store/preferences";
import { themedStyles } from "../theme/theme";
import { AdBanner, useAdOverlay } from "./adViews";
import { Toast } from "./Toast";

/** What surrounds every screen: safe areas, the toast, and the ads. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const goodFetches = useCatalogueStore((state) => state.goodFetches);
  const adOverlay = useAdOverlay();
  return (
    <SafeAreaView edges={["left", "right", "bottom"]} style={styles.window}>
      <View collapsable={false} style={styles.screens} {...(Boolean(adOverlay) && OUT_OF_REACH)}>
        <ReachedServerContext value={goodFetches}>{children}</ReachedServerContext>
        <Toast />
        <TextScaleProbe />
      </View>
      <BannerSlot />
      {adOverlay}
    </SafeAreaView>
  );
}

function BannerSlot(): ReactNode {
  const { t } = useWords();
  const { hasBanner } = useAdStore();
  const isAdFree = useIsAdFree();
  if (isAdFree || !hasBanner) return null;
  return (
    <View role="complementary" aria-label={t("ads.banner")} {...SCREEN_ONLY}>
      <AdBanner />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.panel },
  screens: { flex: 1 },
}));
