import type { Placement } from "../../../model/setup";
import type { DeepSpacePlacement, GaiaSetup } from "../extrasSchema";
import { boardOf } from "./board";
import { type Hex, SECTOR_HEXES, shifted, turned } from "./hex";
import { DEEP_SPACE_FACES, interspaceSetFor, type PlanetType, SECTOR_FACES } from "./tiles";

export interface Planet {
  hex: Hex;
  type: PlanetType;
}

export interface MapTile {
  hexes: readonly Hex[];
  planets: Planet[];
}

export interface NumberedTile extends MapTile {
  id: string;
  number: string;
  isOutlined: boolean;
  /** A hex with no planet, on which a drawing can put the number. */
  numberHex: Hex;
}

export interface PlacedSector extends NumberedTile, Pick<Placement, "position" | "rotation"> {
  /** A hex with no planet toward the tile's top, on which a drawing can mark it. */
  topHex: Hex;
}

/** Every face has one of these free: above its number, at its tip, or beside the tip. */
const TOP_HEXES: readonly Hex[] = [
  [0, -1],
  [0, -2],
  [1, -2],
];

export interface Interspace extends MapTile {
  hex: Hex;
  shipId?: string;
}

/** Everything on the map, in board coordinates. */
export interface MapDescription {
  /** Degrees clockwise by which the whole map lies turned on the table. */
  tilt: number;
  sectors: PlacedSector[];
  deepSpace: NumberedTile[];
  interspaces: Interspace[];
}

/** The Automa reads the map by rows, so its top edge must be a level line of five hexes. */
const SOLO_FLEET_TILT = -30;

export function describeMap(setup: GaiaSetup): MapDescription {
  const { settings, mapLayout, lostFleet } = setup;
  const { centers, holes, deepSpaceSlots } = boardOf(setup).shape;
  const { ships, others } = interspaceSetFor(settings.playerCount);
  const contents = holes.map((hex, hole) => ({ hex, content: lostFleet?.interspaces[hole] }));
  return {
    tilt: lostFleet && settings.playerCount === 1 ? SOLO_FLEET_TILT : 0,
    sectors: (mapLayout ?? []).flatMap((placement) => {
      const center = centers[placement.position];
      return center ? [describeSector(placement, center)] : [];
    }),
    deepSpace: deepSpaceSlots.flatMap((hexes, slot) => {
      const placement = lostFleet?.deepSpace[slot];
      return placement ? describeDeepSpace(placement, hexes) : [];
    }),
    interspaces: contents.map(({ hex, content }) => ({
      hex,
      hexes: [hex],
      shipId: ships.find((id) => id === content),
      planets: planetOn(
        hex,
        others.find((other) => other === content)
      ),
    })),
  };
}

function describeSector({ sectorId, position, rotation }: Placement, center: Hex): PlacedSector {
  const face = SECTOR_FACES.get(sectorId) ?? [];
  const top = TOP_HEXES.find(
    ([q, r]) => !face.some((planet) => planet[0] === q && planet[1] === r)
  );
  return {
    id: sectorId,
    number: printedNumber(sectorId),
    isOutlined: sectorId.endsWith("-outlined"),
    numberHex: center,
    topHex: shifted(center, turned(top ?? [0, 0], rotation)),
    position,
    rotation,
    hexes: SECTOR_HEXES.map((hex) => shifted(center, hex)),
    planets: face.map(([q, r, type]) => ({
      hex: shifted(center, turned([q, r], rotation)),
      type,
    })),
  };
}

function describeDeepSpace(placement: DeepSpacePlacement, hexes: readonly Hex[]): NumberedTile[] {
  const { tileId, side, rotation } = placement;
  const face = DEEP_SPACE_FACES.get(tileId)?.[side] ?? [];
  const contentAt = (index: number): PlanetType | "empty" | undefined =>
    face[(index + hexes.length - rotation) % hexes.length];
  const numberHex = hexes.find((_, index) => contentAt(index) === "empty");
  if (!numberHex) return [];
  const planets = hexes.flatMap((hex, index) => planetOn(hex, contentAt(index)));
  const isOutlined = side === "outlined";
  return [{ id: tileId, number: printedNumber(tileId), isOutlined, numberHex, hexes, planets }];
}

function planetOn(hex: Hex, content: PlanetType | "empty" = "empty"): Planet[] {
  return content === "empty" ? [] : [{ hex, type: content }];
}

function printedNumber(id: string): string {
  return id.replace(/\D/g, "");
}
