import { canDraw, type Game } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/ui/EmptyState";
import { Pill } from "../components/ui/Pill";
import type { Navigation } from "../navigation/routes";
import { gameIn, useCatalogueStore } from "../store/catalogueStore";
import { NoCatalogue } from "./NoCatalogue";
import { Screen } from "./Screen";

interface Props {
  gameId: string;
  children: (game: Game) => ReactNode;
}

/** Shows a game's screen, or else says why this app cannot. */
export function WithGame({ gameId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const game = useCatalogueStore((state) => gameIn(state, gameId));
  const mayYetArrive = useCatalogueStore(({ goodFetches }) => !game && goodFetches === 0);
  if (game && canDraw(game)) return children(game);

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
