import type { Component, Game } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../components/ui/Artwork";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { useCatalogueWords } from "../../i18n/words";
import { setExcluded } from "../../store/choices";

interface Props {
  game: Game;
  piece: Component;
  copies: number;
  /** The key of a step that only some of its type suit. */
  alsoFor?: string;
  isExcluded: boolean;
}

export function ExclusionRow({ game, piece, copies, alsoFor, isExcluded }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const facts = [
    words.printedName(game, piece),
    words.detail(piece),
    copies > 1 && t("exclusions.copies", { number: copies }),
    alsoFor && t("exclusions.alsoFor", { step: words.heading(game, alsoFor) }),
  ];
  return (
    <LabeledRow
      testID={`exclude-${piece.id}`}
      role="checkbox"
      aria-checked={isExcluded}
      label={words.name(piece)}
      hint={facts.filter(Boolean).join(" · ")}
      leading={<Artwork path={piece.imageUrl} />}
      onPress={() => setExcluded(game, [piece.id], !isExcluded)}
    >
      <Icon
        name={isExcluded ? "check-box" : "check-box-outline-blank"}
        tone={isExcluded ? "primary" : "outline"}
      />
    </LabeledRow>
  );
}
