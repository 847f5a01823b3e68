import type { PlanetType } from "@randomizer/engine";

// Letters as strokes, each from its own centre, so that the map needs no font and no text layout.

/** T, O, V, D, S, Ti, I, G, X, A and P: they tell planets apart without their colour. */
export const PLANET_LETTERS: Record<PlanetType, string> = {
  terra: "m-3 -3.4h6m-3 0v7.2",
  oxide: "m-3 0a3 3.7 0 1 0 6 0a3 3.7 0 1 0 -6 0",
  volcanic: "m-3 -3.4l3 7.2l3 -7.2",
  desert: "m-2.4 -3.6v7.2h2a3.6 3.6 0 0 0 0 -7.2z",
  swamp: "m2.4 -2.4c-0.8 -2 -4.8 -1.7 -4.8 0.5c0 2.6 4.9 1 4.9 3.7c0 2.3 -4.2 2.6 -5.1 0.5",
  titanium: "m-4.2 -3.2h4.8m-2.4 0v6.8m5.2 0v-4.2m0 -2.7v0.1",
  ice: "m-1.8 -3.6h3.6m-1.8 0v7.2m-1.8 0h3.6",
  gaia: "m2.3 -2.6a3.3 3.7 0 1 0 0.9 3h-2.7",
  transdim: "m-2.7 -3.4l5.4 6.8m0 -6.8l-5.4 6.8",
  asteroid: "m-3.1 3.4l3.1 -7.2l3.1 7.2m-5.1 -2.1h4",
  protoplanet: "m-2.1 3.8v-7.4h2.7a2.2 2.2 0 0 1 0 4.4h-2.7",
};

export const PLANET_TYPES = Object.keys(PLANET_LETTERS) as PlanetType[];

export const DIGITS = [
  "m-2.1 -1.7a2.1 2.1 0 0 1 4.2 0v3.4a2.1 2.1 0 0 1 -4.2 0z",
  "m-1.6 -2.2l2.2 -1.6v7.6",
  "m-2 -1.9a2 1.9 0 0 1 4 0c0 2 -4 3.2 -4 5.7h4.2",
  "m-1.9 -3.8h3.8l-2.3 2.9a2.35 2.35 0 1 1 -1.8 3.8",
  "m1.2 3.8v-7.6l-3.6 5.4h4.8",
  "m1.9 -3.8h-3.5l-0.3 3.4a2.4 2.3 0 1 1 -0.1 3.4",
  "m1.1 -3.8q-3.2 1.8 -3.2 5.4a2.15 2.15 0 1 0 4.3 0a2.15 2.15 0 1 0 -4.3 0",
  "m-2.1 -3.8h4.2l-2.8 7.6",
  "m0 -0.3a1.75 1.75 0 1 1 0.01 0a2.1 2.05 0 1 1 -0.01 0",
  "m-1.1 3.8q3.2 -1.8 3.2 -5.4a2.15 2.15 0 1 0 -4.3 0a2.15 2.15 0 1 0 4.3 0",
];

/** Tw, Re, TF and Ec. */
export const SHIP_LETTERS: Record<string, string> = {
  twilight: "m-6.6 -3.6h5.2m-2.6 0v7.2m3.6 -4.8l1.5 4.8l1.8 -4.4l1.8 4.4l1.5 -4.8",
  rebellion:
    "m-5.6 3.6v-7.2h2.4a2 2 0 0 1 0 4h-2.4m2.4 0l1.9 3.2m2.6 -2.5h4.6a2.3 2.5 0 1 0 -0.6 1.8",
  "tf-mars": "m-5.8 -3.6h5.4m-2.7 0v7.2m8.8 -7.2h-4v7.2m0 -3.6h3.4",
  eclipse: "m-1.2 -3.6h-4.2v7.2h4.2m-4.2 -3.7h3.6m7.4 -0.5a2.4 2.5 0 1 0 0 3.4",
};
