import type { Game, Setup } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { EmptyState } from "../../components/ui/EmptyState";
import { useWords } from "../../i18n/words";
import type { ScreenProps } from "../../navigation/routes";
import { Footer } from "../../shell/Footer";
import { ReadOnlyResult } from "../../shell/ReadOnlyResult";
import { Screen } from "../../shell/Screen";
import { useSharedSetup } from "../../shell/useSharedSetup";
import { GUTTER } from "../../theme/theme";
import { LinkRefusal } from "./LinkRefusal";
import { OpenInSetupButton } from "./OpenInSetupButton";

export function SharedSetupScreen({ route, navigation }: ScreenProps<"SharedSetup">): ReactNode {
  const { t } = useWords();
  const { token, names } = route.params;
  const { opened, game } = useSharedSetup(token) ?? {};

  if (!opened?.ok || !game) {
    return (
      <Screen title={t("share.title")}>
        {opened?.ok === false ? (
          <LinkRefusal key={token} refusal={opened} game={game} />
        ) : (
          <EmptyState title={t("app.loading")} />
        )}
      </Screen>
    );
  }
  const { setup } = opened;
  return (
    <Screen title={t("share.title")} hasFooter>
      <ReadOnlyResult
        key={token}
        game={game}
        setup={{ ...setup, names }}
        heading={<LinkHeading game={game} setup={setup} />}
        onLayOut={() => navigation.navigate("SharedWalk", route.params)}
      />
      <Footer>
        <OpenInSetupButton
          main
          game={game}
          settings={setup.settings}
          setup={setup}
          names={names}
          style={styles.open}
        />
      </Footer>
    </Screen>
  );
}

function LinkHeading({ game, setup }: { game: Game; setup: Setup }): ReactNode {
  const words = useWords();
  const excluded = setup.settings.excludedComponentIds.map((id) => words.nameOfId(game, id));
  return (
    <View style={styles.heading}>
      <AppText variant="title" level={2}>
        {words.title(game)}
      </AppText>
      {excluded.length > 0 && (
        <AppText variant="small" tone="quiet">
          {words.t("share.excludedList", { names: excluded.join(" · ") })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingTop: 12, paddingHorizontal: GUTTER },
  open: { flex: 1 },
});
