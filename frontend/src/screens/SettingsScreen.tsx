import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../components/shared/AppText";
import { Notice } from "../components/shared/Notice";
import { Page } from "../components/shared/Page";
import { Pill } from "../components/shared/Pill";
import { Segmented } from "../components/shared/Segmented";
import type { ScreenProps } from "../navigation/routes";
import { LANGUAGE_CHOICES, THEME_CHOICES } from "../store/savedState";
import { restorePurchases } from "../store/subscription";
import { useUserStore } from "../store/userStore";
import { Screen } from "./parts/Screen";
import { SettingsGroup } from "./parts/SettingsGroup";
import { SubscriptionStatus } from "./parts/SubscriptionStatus";
import { useBillingRequest } from "./parts/useBillingRequest";
import { TestControls } from "./test-controls";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  const language = useUserStore((state) => state.language);
  const theme = useUserStore((state) => state.theme);
  const isAdFree = useUserStore(({ entitlement }) => entitlement.adFree);
  const { send, failure } = useBillingRequest();

  return (
    <Screen title={t("settings.title")}>
      <Page>
        <SettingsGroup title={t("settings.language")}>
          <Segmented
            label={t("settings.language")}
            options={LANGUAGE_CHOICES}
            labelOf={(option) => t(`settings.${option}`)}
            selected={language}
            onSelect={(option) => useUserStore.setState({ language: option })}
          />
        </SettingsGroup>
        <SettingsGroup title={t("settings.theme")}>
          <Segmented
            label={t("settings.theme")}
            options={THEME_CHOICES}
            labelOf={(option) => t(`settings.${option}`)}
            selected={theme}
            onSelect={(option) => useUserStore.setState({ theme: option })}
          />
        </SettingsGroup>
        <SettingsGroup title={t("billing.subscription")}>
          <SubscriptionStatus />
          {!isAdFree && (
            <Pill
              main
              label={t("billing.subscribe")}
              onPress={() => navigation.navigate("Paywall")}
            />
          )}
          <Pill label={t("billing.restorePurchases")} onPress={() => send(restorePurchases)} />
          {failure && <Notice text={failure} />}
        </SettingsGroup>
        <SettingsGroup title={t("settings.about")}>
          <AppText variant="detail">{t("settings.fanTool")}</AppText>
          <AppText variant="detail" tone="quiet">
            {t("settings.credits")}
          </AppText>
        </SettingsGroup>
        {TestControls && <TestControls />}
      </Page>
    </Screen>
  );
}
