import type { Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/ui/AppText";
import { type ListRow, WindowedList } from "../../components/list/WindowedList";
import { useFavorites } from "../../store/preferences";
import { CENTERED, GUTTER } from "../../theme/theme";
import { GameRow } from "./GameRow";

/** Favorites first, then the rest, each in the order given. */
export function GameList({
  games,
  onOpen,
}: {
  games: readonly Game[];
  onOpen: (gameId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const starred = useFavorites(games);
  const others = games.filter((game) => !starred.includes(game));

  const group = (key: "home.favorites" | "home.allGames", members: readonly Game[]): ListRow[] => {
    const title = (): ReactNode => (
      <AppText variant="button" tone="quiet" level={2} style={styles.heading}>
        {t(key)}
      </AppText>
    );
    const rows = members.map((game) => ({
      key: game.id,
      estimate: 96,
      render: () => <GameRow game={game} isFavorite={members === starred} onOpen={onOpen} />,
    }));
    return starred.length > 0 && rows.length > 0
      ? [{ key, estimate: 32, render: title }, ...rows]
      : rows;
  };

  const rows = [...group("home.favorites", starred), ...group("home.allGames", others)];
  return <WindowedList rows={rows} contentStyle={styles.list} />;
}

const styles = StyleSheet.create({
  list: { ...CENTERED, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: 12, paddingHorizontal: 8 },
});
