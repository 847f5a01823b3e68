import {
  ALL_HANDS,
  checkRedraw,
  choosableIds,
  type Game,
  MAP_KEY,
  type Setup,
  type Target,
  TURN_ORDER,
} from "@randomizer/engine";
import type { ReactNode } from "react";
import type { RedrawRequest } from "../../components/result/resultContext";
import { useOverlay } from "../../components/ui/Overlay";
import { Sheet, SheetBody } from "../../components/ui/Sheet";
import { useWords } from "../../i18n/words";
import { redrawInResult } from "../../store/results";
import { ChooseSheet } from "./ChooseSheet";
import { ConflictNotice } from "./ConflictNotice";
import { type EditAction, EditButtons } from "./EditButtons";
import { useEditableSetup } from "./useOpenedResult";

/** The ways to redraw what stands under a heading, or in a seat. */
export function RedrawSheet({ game, title, targets }: RedrawRequest & { game: Game }): ReactNode {
  const setup = useEditableSetup(game);
  return (
    <Sheet title={title}>
      <SheetBody>
        {setup ? (
          <Actions game={game} setup={setup} targets={targets} />
        ) : (
          <ConflictNotice game={game} isInSheet />
        )}
      </SheetBody>
    </Sheet>
  );
}

function Actions({
  game,
  setup,
  targets,
}: {
  game: Game;
  setup: Setup;
  targets: Target[];
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { open } = useOverlay();
  const checked = targets.map((target) => ({ target, problem: checkRedraw(game, setup, target) }));
  const possible = checked.filter(({ problem }) => !problem).map(({ target }) => target);

  function labelOf({ key }: Target): string {
    if (key === ALL_HANDS) return t("redraw.seat");
    if (key === TURN_ORDER) return t("redraw.named", { name: t("redraw.whoStarts") });
    return t("redraw.named", { name: key === MAP_KEY ? t("map.title") : words.heading(game, key) });
  }

  const actions = possible.flatMap((target): EditAction[] => {
    const redraw = { label: labelOf(target), make: (now: Game) => redrawInResult(now, target) };
    if (target.key !== TURN_ORDER) return [redraw];
    const list = (
      <ChooseSheet game={game} target={target} ids={choosableIds(game, setup, target)} />
    );
    return [redraw, { label: t("choose.starter"), onPress: () => open(list) }];
  });
  return (
    <EditButtons
      game={game}
      actions={actions}
      problem={possible.length === 0 ? checked[0]?.problem : undefined}
    />
  );
}
