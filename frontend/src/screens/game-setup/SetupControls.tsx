import { type Game, settingsInEffect } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { Artwork } from "../../components/ui/Artwork";
import { Card } from "../../components/ui/Card";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { setBoxes, setPlayerCount, useSettings } from "../../store/choices";
import { currentOf } from "../../store/history/gameHistory";
import { useRecord } from "../../store/history/historyStore";
import { GUTTER } from "../../theme/theme";
import { ExpansionList } from "./ExpansionList";
import { OptionList } from "./OptionList";
import { PlayerStepper } from "./PlayerStepper";

export type Folds = Record<"boxes" | "options", boolean>;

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
  const { t } = useTranslation();
  const settings = useSettings(game);
  const excludedCount = settingsInEffect(game, settings).excludedComponentIds.length;
  const hasDraws = useRecord(game.id, ({ draws }) => draws.length > 0);
  const hasResult = useRecord(game.id, (record) => currentOf(record) !== undefined);

  return (
    <View style={styles.frame}>
      <Card striped>
        <PlayerStepper
          game={game}
          settings={settings}
          onChange={(count) => setPlayerCount(game, count)}
        />
        <ExpansionList
          game={game}
          enabledIds={settings.enabledExpansionIds}
          onChange={(ids, areOn) => setBoxes(game, ids, areOn)}
          isOpen={folds.boxes}
          onOpenChange={(boxes) => onFoldsChange({ ...folds, boxes })}
        />
        <OptionList
          game={game}
          settings={settings}
          isOpen={folds.options}
          onOpenChange={(options) => onFoldsChange({ ...folds, options })}
        />
        <LabeledRow label={t("setup.exclusions")} onPress={onEditExclusions}>
          <AppText
            testID="exclusion-count"
            variant="number"
            tone={excludedCount > 0 ? "primary" : "quiet"}
          >
            {excludedCount}
          </AppText>
          <Icon name="chevron-right" tone="quiet" />
        </LabeledRow>
        <LabeledRow label={t("seed.use")} onPress={onUseSeed}>
          <Icon name="tag" tone="quiet" />
        </LabeledRow>
        {hasDraws && (
          <LabeledRow label={t("recent.title")} onPress={onShowRecent}>
            <Icon name="history" tone="quiet" />
          </LabeledRow>
        )}
      </Card>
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

const styles = StyleSheet.create({
  frame: { padding: GUTTER, paddingBottom: 8 },
  empty: { alignItems: "center", gap: 12, paddingVertical: 40 },
  hint: { alignSelf: "stretch", textAlign: "center" },
});
