import type { Change } from "../../model/edit";
import type { Extras } from "../../model/ruleset";
import { MAP_KEY } from "../../model/setup";
import { extrasEntries, type GaiaSetup } from "./extrasSchema";
import { ROTATIONS } from "./map/board";
import { isTurnedByHand, withRotations } from "./map/rotations";

export const extras: Extras = {
  schema: extrasEntries,

  // Lists values rather than objects, so that the order of keys in storage cannot matter.
  fingerprintOf: ({ mapLayout, lostFleet }: GaiaSetup) => [
    mapLayout?.map(({ sectorId, rotation }) => [sectorId, rotation]),
    lostFleet?.interspaces,
    lostFleet?.deepSpace.map(({ tileId, side, rotation }) => [tileId, side, rotation]),
    lostFleet?.threeStepColors.map(({ seat, componentIds }) => [seat, componentIds]),
  ],

  handEditsOf: (setup) =>
    (isTurnedByHand(setup) && setup.mapLayout?.map(({ rotation }) => rotation).join("")) || "",

  withHandEdits: (setup, digits) =>
    withRotations(
      setup,
      ({ position, rotation }) => Number(digits[position] ?? rotation) % ROTATIONS
    ),

  handsOf: ({ lostFleet }: GaiaSetup) =>
    (lostFleet?.threeStepColors ?? []).map((colors) => ({
      key: "threeSteps",
      type: "homeColor",
      ...colors,
    })),

  changesBetween: mapChanges,
};

/** A new map is one change. On a map that stays, a tile may be flipped or a ship exchanged. */
function mapChanges(before: GaiaSetup, after: GaiaSetup): Change[] {
  const drawn = ({ mapLayout, drawnRotations, lostFleet }: GaiaSetup): string =>
    String([mapLayout?.map(({ sectorId }) => sectorId), drawnRotations, Boolean(lostFleet)]);
  if (drawn(before) !== drawn(after)) return [{ key: MAP_KEY }];

  const { deepSpace = [], interspaces = [] } = after.lostFleet ?? {};
  const flipped = deepSpace
    .filter(({ side }, slot) => side !== before.lostFleet?.deepSpace[slot]?.side)
    .map(({ tileId }) => tileId);
  const ships = interspaces.filter((id, hole) => id !== before.lostFleet?.interspaces[hole]);
  return [...flipped, ...ships].map((id) => ({ key: MAP_KEY, id }));
}
