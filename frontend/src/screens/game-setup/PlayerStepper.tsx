import { type Game, playerRange, type SetupSettings } from "@randomizer/engine";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { IconButton } from "../../components/ui/IconButton";
import { useOverlay } from "../../components/ui/Overlay";
import { TextButton } from "../../components/ui/TextButton";
import { useWords } from "../../i18n/words";
import { setPlayerCount } from "../../store/choices";
import { announce } from "../../store/messages";
import { GUTTER, themedStyles } from "../../theme/theme";
import { NamesDialog } from "./NamesDialog";

export function PlayerStepper({
  game,
  settings,
}: {
  game: Game;
  settings: SetupSettings;
}): ReactNode {
  const { t } = useWords();
  const styles = useStyles();
  const { open } = useOverlay();
  const { playerCount: count, enabledExpansionIds } = settings;
  const { min, max } = playerRange(game, enabledExpansionIds);

  function step(playerCount: number): void {
    setPlayerCount(game, playerCount);
    announce(t("setup.playerCount", { count: playerCount }));
  }

  return (
    <View style={styles.row}>
      <AppText>{t("setup.players")}</AppText>
      <TextButton
        icon="group"
        label={t("names.title")}
        onPress={() => open(<NamesDialog gameId={game.id} seatCount={count} />)}
      />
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 4,
    paddingVertical: 12,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  stepper: { flexDirection: "row", alignItems: "center", marginLeft: "auto" },
  count: { minWidth: 44, fontSize: 28, lineHeight: 34, textAlign: "center" },
}));
