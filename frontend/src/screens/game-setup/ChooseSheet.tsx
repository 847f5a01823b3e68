import { componentsById, type Game, handsOf, type Target, TURN_ORDER } from "@randomizer/engine";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GrowingList, type ListHandle } from "../../components/list/GrowingList";
import { Artwork } from "../../components/ui/Artwork";
import { EmptyState } from "../../components/ui/EmptyState";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";
import { seatNamesFor } from "../../i18n/seatNames";
import { useWords } from "../../i18n/words";
import { chooseInResult } from "../../store/results";
import { GUTTER } from "../../theme/theme";
import { searchComponents } from "../../utils/search";
import { useEditor } from "./useEditor";
import { useOpenedResult } from "./useOpenedResult";

/** A list no longer than this needs no search. */
const MAX_WITHOUT_SEARCH = 8;
const LIST_TOP = "top";

interface Props {
  game: Game;
  target: Target;
  /** What may go there: components, or for who starts, seat numbers. */
  ids: string[];
}

export function ChooseSheet({ game, target, ids }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const result = useOpenedResult(game.id);
  const { edit, offlineNotice } = useEditor(game.id);
  const list = useRef<ListHandle>(null);
  const [query, setQuery] = useState("");
  if (!result) return null;

  const seatNames = seatNamesFor(result, words);
  const isStarter = target.key === TURN_ORDER;
  const hasSearch = !isStarter && ids.length > MAX_WITHOUT_SEARCH;
  const row = (
    id: string,
    label: string,
    hint?: string,
    leading?: ReactNode
  ): { key: string; node: ReactNode } => ({
    key: id,
    node: (
      <LabeledRow
        testID={`choose-${id}`}
        {...{ label, hint, leading }}
        onPress={() => edit((now) => chooseInResult(now, target, id))}
      />
    ),
  });

  const components = ids.flatMap((id) => componentsById(game).get(id) ?? []);
  const hands = handsOf(result);
  const isOwnSet = game.recipe?.steps.some(({ key, ownSet }) => key === target.key && ownSet);
  const rows = isStarter
    ? ids.map((id) => row(id, seatNames.of(Number(id))))
    : searchComponents(game, components, query).map((component) => {
        const { id, imageUrl } = component;
        const holder = isOwnSet
          ? undefined
          : hands.find(({ componentIds }) => componentIds.includes(id));
        const place =
          holder && (holder.seat ? seatNames.of(holder.seat) : words.heading(game, holder.key));
        const facts = [
          place && t("choose.heldBy", { name: place }),
          words.printedName(game, component),
          words.detail(component),
        ];
        return row(
          id,
          words.name(component),
          facts.filter(Boolean).join(" · "),
          <Artwork path={imageUrl} />
        );
      });

  function search(text: string): void {
    setQuery(text);
    list.current?.restartAt(LIST_TOP);
  }

  return (
    <Sheet
      title={
        isStarter
          ? t("choose.starter")
          : t("choose.named", { name: words.heading(game, target.key) })
      }
      subtitle={target.seat ? seatNames.of(target.seat) : undefined}
      isTall={hasSearch}
    >
      {hasSearch && <SearchField label={t("choose.search")} query={query} onChange={search} />}
      <View style={styles.notice}>{offlineNotice}</View>
      {rows.length > 0 ? (
        <GrowingList
          ref={list}
          rows={[{ key: LIST_TOP, node: null, isAnchor: true }, ...rows]}
          firstCount={MAX_WITHOUT_SEARCH + 2}
        />
      ) : (
        <EmptyState icon="search-off" title={t("exclusions.noMatch")} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER },
});
