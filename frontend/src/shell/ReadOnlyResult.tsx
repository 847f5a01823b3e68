import type { Game, Setup } from "@randomizer/engine";
import { type ReactNode, useRef } from "react";
import type { ListHandle } from "../components/list/GrowingList";
import { ComponentSheet } from "../components/result/ComponentSheet";
import { ResultPage } from "../components/result/ResultPage";
import { useOverlay } from "../components/ui/Overlay";
import { useWords } from "../i18n/words";
import { copySeed } from "./copySeed";

interface Props {
  game: Game;
  setup: Setup & { names?: string[] };
  /** Stands above the result. */
  heading?: ReactNode;
  onLayOut: () => void;
}

export function ReadOnlyResult({ game, setup, heading, onLayOut }: Props): ReactNode {
  const words = useWords();
  const { open } = useOverlay();
  const list = useRef<ListHandle>(null);
  return (
    <ResultPage
      game={game}
      setup={setup}
      list={list}
      heading={heading}
      onSelect={(shown) => open(<ComponentSheet game={game} shown={shown} />)}
      onCopySeed={() => copySeed(setup, words)}
      onLayOut={onLayOut}
    />
  );
}
