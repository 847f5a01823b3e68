import { checkSettings, excludableComponents, type Game, settingsFor } from "@randomizer/engine";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionBar } from "../components/setup/ActionBar";
import { Shortages } from "../components/setup/Shortages";
import { AfterFirstFrame } from "../components/shared/AfterFirstFrame";
import { EmptyState } from "../components/shared/EmptyState";
import { Pill } from "../components/shared/Pill";
import type { ScreenProps } from "../navigation/routes";
import { changeChoices, choicesOf, useUserStore } from "../store/userStore";
import { ExclusionList } from "./parts/ExclusionList";
import { Screen } from "./parts/Screen";
import { useSettings } from "./parts/useSettings";
import { WithGame } from "./parts/WithGame";

export function ExclusionsScreen({ route }: ScreenProps<"Exclusions">): ReactNode {
  return <WithGame gameId={route.params.gameId}>{(game) => <Exclusions game={game} />}</WithGame>;
}

function Exclusions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings(game);
  const problems = checkSettings(game, settings);
  const { playerCount, disabledExpansionIds } = useUserStore((state) => choicesOf(state, game.id));
  // The list does not depend on what is checked, so a check leaves it alone.
  const pieces = useMemo(
    () =>
      excludableComponents(
        game,
        settingsFor(game, { playerCount, disabledExpansionIds, excludedComponentIds: [] })
      ),
    [game, playerCount, disabledExpansionIds]
  );

  return (
    <Screen title={t("setup.exclusions")}>
      {pieces.length > 0 ? (
        <View style={styles.list}>
          <AfterFirstFrame>
            <ExclusionList game={game} pieces={pieces} />
          </AfterFirstFrame>
        </View>
      ) : (
        <EmptyState icon="inventory-2" title={t("exclusions.empty")} />
      )}
      <ActionBar
        notices={
          problems.length > 0 && <Shortages game={game} settings={settings} problems={problems} />
        }
      >
        <Pill
          label={t("exclusions.reset")}
          disabled={settings.excludedComponentIds.length === 0}
          onPress={() => changeChoices(game.id, () => ({ excludedComponentIds: [] }))}
          style={styles.reset}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  reset: { flex: 1 },
});
