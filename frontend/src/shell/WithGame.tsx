import { canDraw, type Game } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { EmptyState } from "../components/ui/EmptyState";
import { Pill } from "../components/ui/Pill";
import { useWords } from "../i18n/words";
import type { Navigation } from "../navigation/routes";
import { gameIn, useCatalogueStore } from "../store/catalogueStore";
import { NoCatalogue } from "./NoCatalogue";
import { Screen } from "./Screen";

interface Props {
  gameId: string;
  /** The screen only shows a saved result, which a game that needs an update still allows. */
  isReadOnly?: boolean;
  children: (game: Game) => ReactNode;
}

/** Shows a game's screen, or else says why this app cannot. */
export function WithGame({ gameId, isReadOnly, children }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation<Navigation>();
  const game = useCatalogueStore((state) => gameIn(state, gameId));
  const mayYetArrive = useCatalogueStore(({ goodFetches }) => !game && goodFetches === 0);
  if (game && (isReadOnly || canDraw(game))) return children(game);

  const reason = game ? "game.needsUpdate" : "game.missing";
  return (
    <Screen title={t("app.name")}>
      {mayYetArrive ? (
        <NoCatalogue />
      ) : (
        <EmptyState
          icon={game ? "system-update" : "search-off"}
          title={t(reason)}
          hint={t(`${reason}Hint`)}
        >
          <Pill main label={t("app.home")} onPress={() => navigation.popTo("Home")} />
        </EmptyState>
      )}
    </Screen>
  );
}
