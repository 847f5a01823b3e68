import type { Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { GUTTER } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { GameRow } from "./GameRow";

interface Props {
  games: readonly Game[];
  favorites: readonly string[];
  onOpen: (gameId: string) => void;
  onToggleFavorite: (gameId: string) => void;
}

type Line = Game | "home.favorites" | "home.allGames";

/** Favorites first, then the rest, each in the order given. */
export function GameList({ games, favorites, ...actions }: Props): ReactNode {
  const { t } = useTranslation();
  const starred = games.filter(({ id }) => favorites.includes(id));
  const others = games.filter(({ id }) => !favorites.includes(id));
  const lines: Line[] = [...others];
  if (starred.length > 0 && others.length > 0) lines.unshift("home.allGames");
  if (starred.length > 0) lines.unshift("home.favorites", ...starred);

  return (
    <FlatList
      data={lines}
      // Keyed by place, so that a search refills the rows on screen instead of mounting others.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <AppText variant="button" tone="quiet" level={2} style={styles.heading}>
            {t(item)}
          </AppText>
        ) : (
          <GameRow game={item} isFavorite={favorites.includes(item.id)} {...actions} />
        )
      }
      windowSize={3}
      maxToRenderPerBatch={4}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingTop: 12, padding: GUTTER },
  heading: { paddingHorizontal: 8 },
});
