import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, themedStyles } from "../theme/theme";
import { AppText } from "./shared/AppText";
import { EmptyState } from "./shared/EmptyState";
import { Pill } from "./shared/Pill";

export function PlaceholderBanner(): ReactNode {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      statusBarTranslucent
      animationType="fade"
      aria-label={t("ads.interstitial")}
      onRequestClose={onClose}
    >
      <View style={[styles.interstitial, { paddingTop: top }]}>
        {/* At the top, where a second tap on Randomize cannot land on it. */}
        <Pill label={t("ads.close")} onPress={onClose} style={styles.close} />
        <EmptyState
          icon="campaign"
          title={t("ads.interstitial")}
          hint={t("ads.interstitialHint")}
        />
      </View>
    </Modal>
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
