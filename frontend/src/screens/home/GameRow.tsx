import { canDraw, type Listing } from "@randomizer/engine";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "../../i18n/words";
import { AppText } from "../../components/ui/AppText";
import { Artwork } from "../../components/ui/Artwork";
import { Card } from "../../components/ui/Card";
import { Tappable } from "../../components/ui/Tappable";
import { FavoriteButton } from "../../shell/FavoriteButton";
import { toast } from "../../store/messages";
import { favorite, setPreference } from "../../store/preferences";

interface Props {
  game: Listing;
  isFavorite: boolean;
  onOpen: (gameId: string) => void;
}

export const GameRow = memo(function GameRow({ game, isFavorite, onOpen }: Props) {
  const { t } = useWords();
  const title = useWords().title(game);
  const { id, minPlayers: min, maxPlayers: max } = game;
  const players =
    min === max ? t("setup.playerCount", { count: min }) : t("home.playerRange", { min, max });

  // The row moves, often out of view, so the message says where to.
  function toggleFavorite(): void {
    setPreference(favorite(id), !isFavorite);
    toast(t(isFavorite ? "home.unstarred" : "home.starred", { title }));
  }

  return (
    <Card striped style={styles.card}>
      <Tappable testID={`game-${id}`} onPress={() => onOpen(id)} style={styles.game}>
        <Artwork path={game.coverUrl} size={60} />
        <View style={styles.words}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" tone="quiet">
            {canDraw(game) ? players : t("game.needsUpdate")}
          </AppText>
        </View>
      </Tappable>
      <FavoriteButton title={title} isFavorite={isFavorite} onToggle={toggleFavorite} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: 12, flexDirection: "row", paddingRight: 8 },
  game: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: 12,
    paddingRight: 0,
  },
  words: { flex: 1 },
});
