import { type Game, settingsInEffect } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Artwork } from "../../components/ui/Artwork";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { useOverlay } from "../../components/ui/Overlay";
import { SCREEN_ONLY } from "../../components/ui/platformProps";
import { TextButton } from "../../components/ui/TextButton";
import { useWords } from "../../i18n/words";
import { useSettings } from "../../store/choices";
import { currentOf } from "../../store/history/gameHistory";
import { useHistory } from "../../store/history/historyStore";
import { GUTTER } from "../../theme/theme";
import { ExpansionList } from "./ExpansionList";
import { OptionList } from "./OptionList";
import { PlayedSheet, usePlayedComponents } from "./PlayedSheet";
import { PlayerStepper } from "./PlayerStepper";

export type Folds = Record<"expansions" | "options", boolean>;

interface Props {
  game: Game;
  folds: Folds;
  onFoldsChange: (folds: Folds) => void;
  onEditExclusions: () => void;
  onShowRecent: () => void;
  onUseSeed: () => void;
}

export function SetupControls(props: Props): ReactNode {
  const { game, folds, onFoldsChange, onEditExclusions, onShowRecent, onUseSeed } = props;
  const { t } = useWords();
  const { open } = useOverlay();
  const settings = useSettings(game);
  const excludedCount = settingsInEffect(game, settings).excludedComponentIds.length;
  const playedCount = usePlayedComponents(game).length;
  const hasDraws = useHistory(game.id, ({ draws }) => draws.length > 0);
  const hasResult = useHistory(game.id, (history) => currentOf(history) !== undefined);

  return (
    <View style={styles.frame} {...SCREEN_ONLY}>
      <Card striped>
        <PlayerStepper game={game} settings={settings} />
        <ExpansionList
          game={game}
          settings={settings}
          isOpen={folds.expansions}
          onOpenChange={(expansions) => onFoldsChange({ ...folds, expansions })}
        />
        <CountRow
          testID="exclusion-count"
          label={t("setup.exclusions")}
          count={excludedCount}
          onPress={onEditExclusions}
        />
        {playedCount > 0 && (
          <CountRow
            testID="played-count"
            label={t("played.title")}
            count={playedCount}
            onPress={() => open(<PlayedSheet game={game} />)}
          />
        )}
        <OptionList
          game={game}
          settings={settings}
          isOpen={folds.options}
          onOpenChange={(options) => onFoldsChange({ ...folds, options })}
        />
      </Card>
      <View style={styles.extras}>
        <TextButton isQuiet icon="tag" label={t("seed.use")} onPress={onUseSeed} />
        {hasDraws && (
          <TextButton isQuiet icon="history" label={t("recent.title")} onPress={onShowRecent} />
        )}
      </View>
      {!hasResult && (
        <View style={styles.empty}>
          <Artwork path={game.coverUrl} size={60} />
          <AppText tone="quiet" style={styles.hint}>
            {t("setup.emptyHint")}
          </AppText>
        </View>
      )}
    </View>
  );
}

interface CountProps {
  testID: string;
  label: string;
  count: number;
  onPress: () => void;
}

function CountRow({ testID, count, ...row }: CountProps): ReactNode {
  return (
    <LabeledRow {...row}>
      <AppText testID={testID} variant="number" tone={count > 0 ? "primary" : "quiet"}>
        {count}
      </AppText>
      <Icon name="chevron-right" tone="quiet" />
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  frame: { padding: GUTTER, paddingBottom: 0 },
  extras: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: 4,
  },
  empty: { alignItems: "center", gap: 12, paddingVertical: 32 },
  hint: { alignSelf: "stretch", textAlign: "center" },
});
