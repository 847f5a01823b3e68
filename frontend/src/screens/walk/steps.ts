import { type Game, type Setup, walkOf, type WalkStep } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { turnNameOf } from "../../components/result/Seats";
import { type TileStep, tileStepsOf } from "../../games";
import type { SeatNames } from "../../i18n/seatNames";
import type { Words } from "../../i18n/words";

export type Step = (WalkStep | { kind: "tile"; tile: TileStep & { index: number } }) & {
  name: string;
};

/** The engine's steps, with a step for each of a map's tiles after the map's own. */
export function stepsOf(game: Game, setup: Setup, seatNames: SeatNames, words: Words): Step[] {
  const { t } = words;
  function nameOf(step: WalkStep): string {
    if (step.kind === "map") return t("map.title");
    if (step.kind === "pile") return upperFirst(words.name(step.title));
    if (step.kind === "table") return t(step.seats.length > 0 ? "walk.order" : "walk.notes");
    const { seat, label } = step.seat;
    return [turnNameOf(step.seat, words), seatNames.of(seat), label && words.name(label)]
      .filter(Boolean)
      .join(" · ");
  }
  const tiles = tileStepsOf(game, setup, words).map((tile, index): Step => ({
    kind: "tile",
    name: tile.title,
    tile: { ...tile, index },
  }));
  return walkOf(game, setup, seatNames.inNotes).flatMap((step): Step[] => [
    { ...step, name: nameOf(step) },
    ...(step.kind === "map" ? tiles : []),
  ]);
}
