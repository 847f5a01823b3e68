import { checkSettings, excludableComponents, type Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionBar } from "../components/setup/ActionBar";
import { Shortages } from "../components/setup/Shortages";
import { AfterFirstFrame } from "../components/shared/AfterFirstFrame";
import { EmptyState } from "../components/shared/EmptyState";
import { Pill } from "../components/shared/Pill";
import type { ScreenProps } from "../navigation/routes";
import { changeChoices } from "../store/userStore";
import { ExclusionList } from "./parts/ExclusionList";
import { Screen } from "./parts/Screen";
import { useSettings, useSettingsBeforeExclusions } from "./parts/useSettings";
import { WithGame } from "./parts/WithGame";

export function ExclusionsScreen({ route }: ScreenProps<"Exclusions">): ReactNode {
  return <WithGame gameId={route.params.gameId}>{(game) => <Exclusions game={game} />}</WithGame>;
}

function Exclusions({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const pieces = excludableComponents(game, useSettingsBeforeExclusions(game));
  return (
    <Screen title={t("setup.exclusions")}>
      <View style={styles.fill}>
        <AfterFirstFrame>
          {pieces.length > 0 ? (
            <ExclusionList game={game} pieces={pieces} />
          ) : (
            <EmptyState icon="inventory-2" title={t("exclusions.empty")} />
          )}
        </AfterFirstFrame>
      </View>
      <ResetBar game={game} />
    </Screen>
  );
}

function ResetBar({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings(game);
  const problems = checkSettings(game, settings);
  return (
    <ActionBar
      notices={
        problems.length > 0 && <Shortages game={game} settings={settings} problems={problems} />
      }
    >
      <Pill
        label={t("exclusions.reset")}
        disabled={settings.excludedComponentIds.length === 0}
        onPress={() => changeChoices(game.id, () => ({ excludedComponentIds: [] }))}
        style={styles.fill}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
