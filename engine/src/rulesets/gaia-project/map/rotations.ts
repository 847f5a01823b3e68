import type { Placement, Setup } from "../../../model/setup";
import type { GaiaSetup } from "../extrasSchema";
import { boardOf, type Clash, clashesOn, ROTATIONS } from "./board";

/** Touching planets that must stay apart. A drawn map has none until someone turns a sector. */
export function findClashes(setup: Setup): Clash[] {
  return setup.mapLayout ? clashesOn(boardOf(setup), setup.mapLayout) : [];
}

export function withRotations<T extends Setup>(
  setup: T,
  rotationOf: (placement: Placement) => number
): T {
  const mapLayout = setup.mapLayout?.map((placement) => ({
    ...placement,
    rotation: rotationOf(placement),
  }));
  return mapLayout ? { ...setup, mapLayout } : setup;
}

/** Turns the sector at `position` one step clockwise. */
export function rotateSector<T extends Setup>(setup: T, position: number): T {
  return withRotations(setup, (placement) =>
    placement.position === position ? (placement.rotation + 1) % ROTATIONS : placement.rotation
  );
}

export function resetRotations<T extends GaiaSetup>(setup: T): T {
  return withRotations(
    setup,
    ({ position, rotation }) => setup.drawnRotations?.[position] ?? rotation
  );
}

export function isTurnedByHand({ mapLayout, drawnRotations }: GaiaSetup): boolean {
  return (
    mapLayout?.some(({ position, rotation }) => rotation !== drawnRotations?.[position]) ?? false
  );
}
