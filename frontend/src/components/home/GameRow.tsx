import { canDraw, type Game } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { AppText } from "../shared/AppText";
import { Artwork } from "../shared/Artwork";
import { Card } from "../shared/Card";
import { Tappable } from "../shared/Tappable";
import { FavoriteButton } from "./FavoriteButton";

interface Props {
  game: Game;
  isFavorite: boolean;
  onOpen: (gameId: string) => void;
  onToggleFavorite: (gameId: string) => void;
}

export const GameRow = memo(function GameRow({
  game,
  isFavorite,
  onOpen,
  onToggleFavorite,
}: Props): ReactNode {
  const { t } = useTranslation();
  const title = useCatalogueWords().title(game);
  const { id, minPlayers: min, maxPlayers: max } = game;
  const players =
    min === max ? t("setup.playerCount", { count: min }) : t("home.playerRange", { min, max });
  return (
    <Card striped style={styles.card}>
      <Tappable testID={`game-${id}`} onPress={() => onOpen(id)} style={styles.game}>
        <Artwork path={game.coverUrl} size="large" />
        <View style={styles.words}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail" tone="quiet">
            {canDraw(game) ? players : t("game.needsUpdate")}
          </AppText>
        </View>
      </Tappable>
      <FavoriteButton title={title} isFavorite={isFavorite} onToggle={() => onToggleFavorite(id)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingRight: 8 },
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
