import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n/words";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { Notice } from "../../components/ui/Notice";
import { Page } from "../../components/ui/Page";
import { Pill } from "../../components/ui/Pill";
import { StoreLinks } from "../../shell/StoreLinks";
import { SubscriptionStatus } from "../../shell/SubscriptionStatus";
import type { ScreenProps } from "../../navigation/routes";
import { Footer } from "../../shell/Footer";
import { Screen } from "../../shell/Screen";
import { useBilling } from "../../shell/useBilling";
import type { Offer } from "../../services/billing";
import { entitlement } from "../../store/preferences";
import { useEntry } from "../../store/storage/entries";
import { fetchOffer, useBillingStore } from "../../store/subscription";

export function PaywallScreen({ navigation }: ScreenProps<"Paywall">): ReactNode {
  const { t } = useWords();
  const { isBusy, isTestMode } = useBillingStore();
  const status = useEntry(entitlement);
  const { buy, restore, failure } = useBilling();
  const [offer, setOffer] = useState<Offer | "loading" | "failed">("loading");
  useEffect(() => {
    if (offer === "loading") fetchOffer().then(setOffer, () => setOffer("failed"));
  }, [offer]);

  const notices = (offer === "failed" || failure) && (
    <>
      {offer === "failed" && (
        <Notice
          text={t("billing.noOffer")}
          action={{ label: t("app.retry"), onPress: () => setOffer("loading") }}
        />
      )}
      {failure && <Notice text={failure} />}
    </>
  );
  return (
    <Screen title={t("billing.title")} hasFooter>
      <Page>
        <Card striped style={styles.offer}>
          <Icon name="do-not-disturb-on" tone="primary" size={48} />
          <AppText style={styles.line}>{t("billing.pitch")}</AppText>
          {offer === "loading" && <AppText tone="quiet">{t("billing.loadingOffer")}</AppText>}
          {typeof offer === "object" && (
            <AppText variant="title" style={styles.line}>
              {offer.price} / {t("billing.period")}
            </AppText>
          )}
          <AppText variant="detail" tone="quiet" style={styles.line}>
            {t("billing.renews")}
          </AppText>
          {isTestMode && (
            <AppText variant="strong" tone="primary" style={styles.line}>
              {t("billing.testMode")}
            </AppText>
          )}
          {status.adFree && <SubscriptionStatus {...status} />}
        </Card>
        <StoreLinks />
      </Page>
      <Footer notices={notices}>
        <View style={styles.buttons}>
          <Pill
            main
            label={t("billing.subscribe")}
            busy={isBusy}
            disabled={status.adFree || typeof offer === "string"}
            onPress={buy}
          />
          <View style={styles.others}>
            <Pill label={t("billing.restore")} onPress={restore} style={styles.other} />
            <Pill label={t("app.close")} onPress={navigation.goBack} style={styles.other} />
          </View>
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  offer: { alignItems: "center", gap: 12, padding: 24 },
  buttons: { flex: 1, gap: 10 },
  others: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  other: { flexGrow: 1 },
  line: { alignSelf: "stretch", textAlign: "center" },
});
