import type { Game, ShownComponent } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useWords } from "../../i18n/words";
import { AppText } from "../ui/AppText";
import { Artwork } from "../ui/Artwork";
import { Sheet, SheetBody } from "../ui/Sheet";

interface Props {
  game: Game;
  shown: ShownComponent;
  /** What can be done with it. */
  children?: ReactNode;
}

/** All that the catalogue says of a component. */
export function ComponentSheet({ game, shown, children }: Props): ReactNode {
  const words = useWords();
  const { id, key, component, place } = shown;
  const texts = component
    ? [words.printedName(game, component), words.detail(component)].filter(Boolean)
    : [];
  const expansion = game.expansions.find((one) => one.id === component?.expansionId);
  const facts = [
    words.heading(game, key),
    place && words.name(place),
    expansion && words.name(expansion),
  ];
  return (
    <Sheet
      title={words.nameOfId(game, id)}
      subtitle={[...new Set(facts)].filter((fact) => fact && !texts.includes(fact)).join(" · ")}
      leading={<Artwork path={component?.imageUrl} size={72} />}
    >
      <SheetBody>
        {texts.length > 0 && <AppText>{texts.join("\n")}</AppText>}
        {children}
      </SheetBody>
    </Sheet>
  );
}
