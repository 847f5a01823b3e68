import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "../i18n/words";
import { GUTTER, themedStyles } from "../theme/theme";
import { AppText } from "../components/ui/AppText";
import { EmptyState } from "../components/ui/EmptyState";
import { Overlay } from "../components/ui/Overlay";
import { Pill } from "../components/ui/Pill";

export function PlaceholderBanner(): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <AppText variant="caption" tone="quiet">
        {t("ads.placeholder")}
      </AppText>
    </View>
  );
}

export function PlaceholderInterstitial({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Overlay label={t("ads.interstitial")} onClose={onClose}>
      <View style={[styles.interstitial, { paddingTop: top }]}>
        <Pill label={t("ads.close")} onPress={onClose} style={styles.close} />
        <EmptyState
          icon="campaign"
          title={t("ads.interstitial")}
          hint={t("ads.interstitialHint")}
        />
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inset,
  },
  interstitial: { flex: 1, backgroundColor: colors.page },
  close: { alignSelf: "flex-end", margin: GUTTER },
}));
