import type { ReactNode } from "react";
import { useWords } from "../../i18n/words";
import { AppText } from "../../components/ui/AppText";
import { Notice } from "../../components/ui/Notice";
import { Page } from "../../components/ui/Page";
import { Pill } from "../../components/ui/Pill";
import { Segmented } from "../../components/ui/Segmented";
import { StoreLinks } from "../../shell/StoreLinks";
import { SubscriptionStatus } from "../../shell/SubscriptionStatus";
import type { ScreenProps } from "../../navigation/routes";
import { Footer } from "../../shell/Footer";
import { Screen } from "../../shell/Screen";
import { useBilling } from "../../shell/useBilling";
import {
  entitlement,
  language,
  LANGUAGE_CHOICES,
  setPreference,
  theme,
  THEME_CHOICES,
} from "../../store/preferences";
import { useEntry } from "../../store/storage/entries";
import { SettingsGroup } from "./SettingsGroup";
import { TestControls } from "./test-controls";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { t } = useWords();
  const chosenLanguage = useEntry(language);
  const chosenTheme = useEntry(theme);
  const status = useEntry(entitlement);
  const { restore, failure } = useBilling();

  return (
    <Screen title={t("settings.title")} hasFooter>
      <Page>
        <SettingsGroup title={t("settings.language")}>
          <Segmented
            label={t("settings.language")}
            options={LANGUAGE_CHOICES}
            labelOf={(option) => t(`settings.${option}`)}
            selected={chosenLanguage}
            onSelect={(option) => setPreference(language, option)}
          />
        </SettingsGroup>
        <SettingsGroup title={t("settings.theme")}>
          <Segmented
            label={t("settings.theme")}
            options={THEME_CHOICES}
            labelOf={(option) => t(`settings.${option}`)}
            selected={chosenTheme}
            onSelect={(option) => setPreference(theme, option)}
          />
        </SettingsGroup>
        <SettingsGroup title={t("billing.subscription")}>
          <SubscriptionStatus {...status} />
          {!status.adFree && (
            <Pill
              main
              label={t("billing.subscribe")}
              onPress={() => navigation.navigate("Paywall")}
            />
          )}
          <Pill label={t("billing.restorePurchases")} onPress={restore} />
          <StoreLinks />
        </SettingsGroup>
        <SettingsGroup title={t("settings.about")}>
          <AppText variant="detail">{t("settings.fanTool")}</AppText>
          <AppText variant="detail" tone="quiet">
            {t("settings.credits")}
          </AppText>
        </SettingsGroup>
        {TestControls && <TestControls />}
      </Page>
      <Footer notices={failure && <Notice text={failure} />} />
    </Screen>
  );
}
