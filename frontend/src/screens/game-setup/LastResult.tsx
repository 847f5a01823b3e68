import type { Game } from "@randomizer/engine";
import { type ReactNode, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { ResultPage } from "../../components/result/ResultPage";
import type { Selection } from "../../components/result/selection";
import type { ListHandle } from "../../components/list/WindowedList";
import { copySeed } from "../../store/copySeed";
import { useRecord } from "../../store/history/historyStore";
import { editByHand, useResult } from "../../store/results";
import { MismatchNotice } from "./MismatchNotice";
import { marksOf } from "./redrawMarks";
import { RedrawSheet } from "./RedrawSheet";

interface Props {
  game: Game;
  list: RefObject<ListHandle | null>;
  controls: ReactNode;
  onRandomize: () => void;
}

/** The scrolling page: the controls, and under them the current result. */
export function LastResult({ game, list, controls, onRandomize }: Props): ReactNode {
  const { t } = useTranslation();
  const result = useResult(game.id);
  const beforeRedraw = useRecord(game.id, ({ changes }) => {
    const last = changes.at(-1);
    return last?.kind === "redraw" ? last.edited : undefined;
  });
  const [tapped, setTapped] = useState<Selection>();

  // A sheet is about the result as it was when tapped, which another tab may change.
  const [shown, setShown] = useState(result);
  if (shown !== result) {
    setShown(result);
    setTapped(undefined);
  }

  return (
    <>
      <ResultPage
        game={game}
        setup={result}
        list={list}
        controls={controls}
        notice={<MismatchNotice game={game} />}
        marks={result && beforeRedraw && marksOf({ ...result, ...beforeRedraw }, result)}
        onSelect={setTapped}
        onCopySeed={() => result && copySeed(result.seed, t)}
        onEdit={(edit) => editByHand(game.id, edit)}
      />
      {result && tapped && (
        <RedrawSheet
          game={game}
          result={result}
          selection={tapped}
          onRandomize={onRandomize}
          onClose={() => setTapped(undefined)}
        />
      )}
    </>
  );
}
