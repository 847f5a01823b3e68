import { itemAt } from "../../../lists";

export const HOME_PLANET_TYPES = [
  "terra",
  "oxide",
  "volcanic",
  "desert",
  "swamp",
  "titanium",
  "ice",
] as const;

export type PlanetType =
  (typeof HOME_PLANET_TYPES)[number] | "gaia" | "transdim" | "asteroid" | "protoplanet";

export type SectorFace = readonly (readonly [q: number, r: number, type: PlanetType])[];

/** The planets of each sector face, with its number upright. */
export const SECTOR_FACES = new Map<string, SectorFace>([
  [
    "sector-01",
    [
      [-2, 1, "desert"],
      [-1, 0, "swamp"],
      [0, 2, "oxide"],
      [1, -1, "terra"],
      [1, 1, "volcanic"],
      [2, -1, "transdim"],
    ],
  ],
  [
    "sector-02",
    [
      [-1, -1, "volcanic"],
      [-1, 1, "swamp"],
      [-1, 2, "oxide"],
      [0, -2, "titanium"],
      [1, -1, "ice"],
      [1, 1, "transdim"],
      [2, -1, "desert"],
    ],
  ],
  [
    "sector-03",
    [
      [-1, 0, "gaia"],
      [-1, 2, "terra"],
      [0, -2, "transdim"],
      [0, 2, "desert"],
      [1, 0, "ice"],
      [2, -1, "titanium"],
    ],
  ],
  [
    "sector-04",
    [
      [-2, 1, "ice"],
      [-1, 1, "volcanic"],
      [0, -2, "titanium"],
      [0, -1, "oxide"],
      [1, 0, "swamp"],
      [2, 0, "terra"],
    ],
  ],
  [
    "sector-05",
    [
      [-1, 0, "gaia"],
      [-1, 2, "volcanic"],
      [0, -2, "ice"],
      [0, 2, "desert"],
      [2, -2, "transdim"],
      [2, -1, "oxide"],
    ],
  ],
  [
    "sector-05-outlined",
    [
      [-1, 0, "gaia"],
      [-1, 2, "volcanic"],
      [0, -2, "ice"],
      [2, -2, "transdim"],
      [2, -1, "oxide"],
    ],
  ],
  [
    "sector-06",
    [
      [-1, 0, "swamp"],
      [0, 1, "gaia"],
      [1, -2, "transdim"],
      [1, -1, "terra"],
      [1, 1, "transdim"],
      [2, 0, "desert"],
    ],
  ],
  [
    "sector-06-outlined",
    [
      [0, 1, "gaia"],
      [1, -2, "transdim"],
      [1, -1, "terra"],
      [1, 1, "transdim"],
      [2, 0, "desert"],
    ],
  ],
  [
    "sector-07",
    [
      [-2, 0, "transdim"],
      [-1, 1, "gaia"],
      [0, -1, "oxide"],
      [0, 2, "titanium"],
      [1, -2, "swamp"],
      [1, 0, "gaia"],
    ],
  ],
  [
    "sector-07-outlined",
    [
      [-2, 0, "transdim"],
      [-1, 1, "gaia"],
      [0, -1, "gaia"],
      [0, 2, "titanium"],
      [1, 0, "swamp"],
    ],
  ],
  [
    "sector-08",
    [
      [-1, 1, "volcanic"],
      [-1, 2, "transdim"],
      [0, -2, "terra"],
      [0, -1, "ice"],
      [1, 0, "titanium"],
      [2, -2, "transdim"],
    ],
  ],
  [
    "sector-09",
    [
      [-2, 2, "swamp"],
      [-1, -1, "volcanic"],
      [-1, 1, "titanium"],
      [1, -2, "transdim"],
      [1, 0, "gaia"],
      [2, -2, "ice"],
    ],
  ],
  [
    "sector-10",
    [
      [-2, 2, "terra"],
      [-1, 0, "desert"],
      [-1, 2, "oxide"],
      [1, -2, "transdim"],
      [1, 0, "gaia"],
      [2, -2, "transdim"],
    ],
  ],
]);

type DeepSpaceFace = readonly (PlanetType | "empty")[];

/** Three hexes clockwise, starting above the number. Sides are named by the number's style. */
export const DEEP_SPACE_FACES = new Map<string, Record<"solid" | "outlined", DeepSpaceFace>>([
  [
    "deep-space-11",
    { solid: ["protoplanet", "asteroid", "empty"], outlined: ["empty", "asteroid", "empty"] },
  ],
  [
    "deep-space-12",
    { solid: ["transdim", "protoplanet", "empty"], outlined: ["asteroid", "empty", "empty"] },
  ],
  [
    "deep-space-13",
    { solid: ["transdim", "empty", "asteroid"], outlined: ["empty", "empty", "asteroid"] },
  ],
  [
    "deep-space-14",
    { solid: ["protoplanet", "empty", "asteroid"], outlined: ["empty", "empty", "asteroid"] },
  ],
  [
    "deep-space-15",
    { solid: ["protoplanet", "empty", "empty"], outlined: ["protoplanet", "empty", "asteroid"] },
  ],
  [
    "deep-space-16",
    { solid: ["empty", "empty", "protoplanet"], outlined: ["asteroid", "empty", "asteroid"] },
  ],
  [
    "deep-space-17",
    { solid: ["transdim", "empty", "empty"], outlined: ["empty", "asteroid", "empty"] },
  ],
  [
    "deep-space-18",
    { solid: ["protoplanet", "empty", "empty"], outlined: ["empty", "asteroid", "empty"] },
  ],
]);

/** The single-hex tiles that fill the holes between sectors. */
export interface InterspaceSet {
  ships: readonly string[];
  others: readonly (PlanetType | "empty")[];
}

const INTERSPACE_SETS: readonly InterspaceSet[] = [
  { ships: ["rebellion", "tf-mars", "eclipse"], others: ["asteroid", "asteroid", "protoplanet"] },
  { ships: ["twilight", "tf-mars", "eclipse"], others: ["asteroid", "asteroid", "protoplanet"] },
  {
    ships: ["twilight", "rebellion", "tf-mars", "eclipse"],
    others: ["asteroid", "asteroid", "protoplanet", "empty"],
  },
  {
    ships: ["twilight", "rebellion", "tf-mars", "eclipse"],
    others: ["asteroid", "asteroid", "asteroid", "asteroid", "protoplanet", "empty"],
  },
];

export function interspaceSetFor(playerCount: number): InterspaceSet {
  return itemAt(INTERSPACE_SETS, Math.min(playerCount, INTERSPACE_SETS.length) - 1);
}
