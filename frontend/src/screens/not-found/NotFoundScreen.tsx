import type { ReactNode } from "react";
import { useWords } from "../../i18n/words";
import { EmptyState } from "../../components/ui/EmptyState";
import { Pill } from "../../components/ui/Pill";
import type { ScreenProps } from "../../navigation/routes";
import { Screen } from "../../shell/Screen";

export function NotFoundScreen({ navigation }: ScreenProps<"NotFound">): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t("app.name")}>
      <EmptyState icon="explore-off" title={t("app.notFound")} hint={t("app.notFoundHint")}>
        <Pill main label={t("app.home")} onPress={() => navigation.popTo("Home")} />
      </EmptyState>
    </Screen>
  );
}
