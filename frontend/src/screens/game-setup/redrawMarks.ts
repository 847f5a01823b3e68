import { handsOf, type Setup } from "@randomizer/engine";
import { markOf } from "../../components/result/selection";

/** The pieces of `after` that are new to their hand, or where none is, those that have moved. */
export function marksOf(before: Setup, after: Setup): Set<string> {
  const earlier = handsOf(before);
  return new Set(
    handsOf(after).flatMap(({ key, seat, componentIds }) => {
      const was =
        earlier.find((hand) => hand.key === key && hand.seat === seat)?.componentIds ?? [];
      const indexes = componentIds.map((_, index) => index);
      const arrived = indexes.filter((index) => !was.includes(componentIds[index] ?? ""));
      const isWhole = after.redraws?.at(-1)?.index === undefined;
      const moved = indexes.filter((index) => componentIds[index] !== was[index]);
      return (isWhole || arrived.length === 0 ? moved : arrived).map((index) =>
        markOf({ key, seat, index })
      );
    })
  );
}
