import type { Game, ShownPiece } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useCatalogueWords } from "../../i18n/words";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { Sheet } from "../ui/Sheet";
import { wordsOf } from "./pieceWords";

interface Props {
  game: Game;
  piece: ShownPiece;
  onClose: () => void;
  /** What can be done with it. */
  children?: ReactNode;
}

/** All that the catalogue says of a piece. */
export function PieceSheet({ game, piece, onClose, children }: Props): ReactNode {
  const words = useCatalogueWords();
  const { component, target } = piece;
  const { name, place, extras } = wordsOf(piece, "sheet", game, words);
  const box = game.expansions.find(({ id }) => id === component?.expansionId);
  const facts = [target && words.heading(game, target.key), place, box && words.name(box)];
  return (
    <Sheet
      title={name}
      subtitle={[...new Set(facts)].filter((fact) => fact && !extras.includes(fact)).join(" · ")}
      leading={<Artwork path={component?.imageUrl} size={72} />}
      onClose={onClose}
    >
      {extras.length > 0 && <AppText>{extras.join("\n")}</AppText>}
      {children}
    </Sheet>
  );
}
