import { type Game, playerRange, type SetupSettings } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueWords } from "../../i18n/words";
import { announce } from "../../store/messages";
import { GUTTER, themedStyles } from "../../theme/theme";
import { AppText } from "../../components/ui/AppText";
import { IconButton } from "../../components/ui/IconButton";
import { LabeledRow } from "../../components/ui/LabeledRow";

interface Props {
  game: Game;
  settings: SetupSettings;
  onChange: (playerCount: number) => void;
}

export function PlayerStepper({ game, settings, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const styles = useStyles();
  const { playerCount: count, enabledExpansionIds } = settings;
  const { min, max, limitedBy } = playerRange(game, enabledExpansionIds);
  const limit =
    limitedBy && count === max
      ? t("setup.playersLimited", { max, expansion: words.name(limitedBy) })
      : undefined;

  function step(playerCount: number): void {
    onChange(playerCount);
    announce(t("setup.playerCount", { count: playerCount }));
  }

  return (
    <>
      <LabeledRow label={t("setup.players")}>
        <View style={styles.stepper}>
          <IconButton
            outlined
            icon="remove"
            label={t("setup.fewerPlayers")}
            disabled={count <= min}
            onPress={() => step(count - 1)}
          />
          <AppText testID="player-count" variant="number" style={styles.count}>
            {count}
          </AppText>
          <IconButton
            outlined
            icon="add"
            label={t("setup.morePlayers")}
            disabled={count >= max}
            onPress={() => step(count + 1)}
          />
        </View>
      </LabeledRow>
      {limit && (
        <AppText role="status" variant="detail" style={styles.limit}>
          {limit}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  limit: { paddingVertical: 8, paddingHorizontal: GUTTER, backgroundColor: colors.inset },
  stepper: { flexDirection: "row", alignItems: "center", paddingVertical: 4 },
  count: { minWidth: 44, fontSize: 28, lineHeight: 34, textAlign: "center" },
}));
