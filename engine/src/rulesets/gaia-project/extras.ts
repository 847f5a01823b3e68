import type { Hand, Setup } from "../../model/setup";
import { ROTATIONS } from "./map/board";
import { isTurnedByHand, withRotations } from "./map/rotations";

/** The target key that redraws the map. */
export const MAP_KEY = "sectors";

/** What the table has changed by hand, as digits for a link. Empty if nothing. */
export function handEditsOf(setup: Setup): string {
  const turned = isTurnedByHand(setup) ? setup.mapLayout : null;
  return turned?.map(({ rotation }) => rotation).join("") ?? "";
}

export function withHandEdits(setup: Setup, digits: string): Setup {
  if (digits === "") return setup;
  return withRotations(
    setup,
    ({ position, rotation }) => Number(digits[position] ?? rotation) % ROTATIONS
  );
}

/** Lists values rather than objects, so that the order of keys in storage cannot matter. */
export function fingerprintOf({ mapLayout, lostFleet }: Setup): unknown[] {
  return [
    mapLayout?.map(({ sectorId, rotation }) => [sectorId, rotation]),
    lostFleet?.interspaces,
    lostFleet?.deepSpace.map(({ tileId, side, rotation }) => [tileId, side, rotation]),
    lostFleet?.threeStepColors.map(({ seat, componentIds }) => [seat, componentIds]),
  ];
}

/** Components that a result shows for a seat although no step dealt them. */
export function extraHandsOf({ lostFleet }: Setup): Hand[] {
  return (lostFleet?.threeStepColors ?? []).map((colors) => ({
    key: "threeSteps",
    type: "homeColor",
    ...colors,
  }));
}
