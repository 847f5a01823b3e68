import type { Listing } from "@randomizer/engine";
import type { ReactNode, Ref } from "react";
import { StyleSheet } from "react-native";
import { GrowingList, type ListHandle, type ListRow } from "../../components/list/GrowingList";
import { AppText } from "../../components/ui/AppText";
import { useWords } from "../../i18n/words";
import { useFavorites } from "../../store/preferences";
import { CENTERED, GUTTER } from "../../theme/theme";
import { GameRow } from "./GameRow";

export const LIST_TOP = "top";

interface Props {
  games: readonly Listing[];
  onOpen: (gameId: string) => void;
  ref: Ref<ListHandle>;
}

/** Favorites first, then the rest, each in the order given. */
export function GameList({ games, onOpen, ref }: Props): ReactNode {
  const { t } = useWords();
  const starred = useFavorites(games);
  const others = games.filter((game) => !starred.includes(game));

  const group = (
    key: "home.favorites" | "home.allGames",
    members: readonly Listing[]
  ): ListRow[] => {
    const title = (
      <AppText variant="button" tone="quiet" level={2} style={styles.heading}>
        {t(key)}
      </AppText>
    );
    const rows = members.map((game) => ({
      key: game.id,
      node: <GameRow game={game} isFavorite={members === starred} onOpen={onOpen} />,
    }));
    return starred.length > 0 && rows.length > 0 ? [{ key, node: title }, ...rows] : rows;
  };

  const rows = [
    { key: LIST_TOP, node: null, isAnchor: true },
    ...group("home.favorites", starred),
    ...group("home.allGames", others),
  ];
  return <GrowingList ref={ref} rows={rows} firstCount={9} contentStyle={styles.list} />;
}

const styles = StyleSheet.create({
  list: { ...CENTERED, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  heading: { paddingTop: 12, paddingHorizontal: 8 },
});
