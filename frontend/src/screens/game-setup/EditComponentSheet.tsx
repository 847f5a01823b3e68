import {
  canExclude,
  checkRedraw,
  choosableIds,
  type Game,
  type Setup,
  type ShownComponent,
  type Target,
} from "@randomizer/engine";
import type { ReactNode } from "react";
import { ComponentSheet } from "../../components/result/ComponentSheet";
import { useOverlay } from "../../components/ui/Overlay";
import { useWords } from "../../i18n/words";
import { excludeFromResult, redrawInResult } from "../../store/results";
import { ChooseSheet } from "./ChooseSheet";
import { ConflictNotice } from "./ConflictNotice";
import { type EditAction, EditButtons } from "./EditButtons";
import { useEditableSetup } from "./useOpenedResult";

/** A component's sheet, with the ways to change it. */
export function EditComponentSheet({
  game,
  shown,
}: {
  game: Game;
  shown: ShownComponent;
}): ReactNode {
  const setup = useEditableSetup(game);
  const { id, target } = shown;
  return (
    <ComponentSheet game={game} shown={shown}>
      {target &&
        (setup ? (
          <Actions game={game} setup={setup} id={id} target={target} />
        ) : (
          <ConflictNotice game={game} isInSheet />
        ))}
    </ComponentSheet>
  );
}

interface Props {
  game: Game;
  setup: Setup;
  id: string;
  target: Target;
}

function Actions({ game, setup, id, target }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { open } = useOverlay();
  const problem = checkRedraw(game, setup, target);
  const ids = choosableIds(game, setup, target);
  const pile = { key: target.key };

  const actions: (EditAction | false)[] = [
    !problem && { label: t("redraw.one"), make: (now) => redrawInResult(now, target) },
    ids.length > 0 && {
      label: t("choose.one"),
      onPress: () => open(<ChooseSheet game={game} target={target} ids={ids} />),
    },
    canExclude(game, setup, id) && {
      label: t("redraw.exclude"),
      make: (now) => excludeFromResult(now, id),
      preface: t("changes.excluded", { name: words.nameOfId(game, id) }),
    },
    // A component that cannot change by itself may still trade places with the rest of its pile.
    problem !== undefined &&
      !checkRedraw(game, setup, pile) && {
        label: t("redraw.named", { name: words.heading(game, target.key) }),
        make: (now) => redrawInResult(now, pile),
      },
  ];
  return (
    <EditButtons
      game={game}
      actions={actions.filter((action) => action !== false)}
      problem={problem}
    />
  );
}
