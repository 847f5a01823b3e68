import type { Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/ui/EmptyState";
import { useWords } from "../../i18n/words";
import type { ScreenProps } from "../../navigation/routes";
import { Screen } from "../../shell/Screen";
import { useSharedSetup } from "../../shell/useSharedSetup";
import { WithGame } from "../../shell/WithGame";
import { useResult } from "../../store/results";
import { Walk } from "./Walk";

export function WalkScreen({ route }: ScreenProps<"Walk">): ReactNode {
  return (
    <WithGame gameId={route.params.gameId} isReadOnly>
      {(game) => <OwnWalk game={game} />}
    </WithGame>
  );
}

function OwnWalk({ game }: { game: Game }): ReactNode {
  const result = useResult(game.id);
  return result ? <Walk game={game} setup={result} /> : <NothingToLayOut />;
}

export function SharedWalkScreen({ route }: ScreenProps<"SharedWalk">): ReactNode {
  const { token, names } = route.params;
  const shared = useSharedSetup(token);
  if (!shared?.opened.ok || !shared.game) return <NothingToLayOut isLoading={!shared} />;
  return <Walk game={shared.game} setup={{ ...shared.opened.setup, names }} />;
}

function NothingToLayOut({ isLoading }: { isLoading?: boolean }): ReactNode {
  const { t } = useWords();
  return (
    <Screen title={t("walk.open")}>
      {isLoading ? (
        <EmptyState title={t("app.loading")} />
      ) : (
        <EmptyState icon="grid-view" title={t("walk.empty")} hint={t("walk.emptyHint")} />
      )}
    </Screen>
  );
}
