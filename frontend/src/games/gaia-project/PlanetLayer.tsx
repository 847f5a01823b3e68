import type { PlanetType } from "@randomizer/engine";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { planetColors } from "./colors";
import type { Point } from "./geometry";

// A map has up to 80 planets. Two paths for each type draw far faster than a circle and a text
// for each planet, so the letters are strokes. Each shape starts from its planet's centre.

const DISC = "m-7 0a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z";

/** T, O, V, D, S, Ti, I, G, X, A and P: they tell planets apart without their colour. */
const LETTERS: Record<PlanetType, string> = {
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

export const PLANET_TYPES = Object.keys(LETTERS) as PlanetType[];

/** All the planets of one type. */
export function PlanetLayer({
  type,
  centers,
}: {
  type: PlanetType;
  centers: readonly Point[];
}): ReactNode {
  const { fill, ink } = planetColors[type];
  const atEach = (shape: string): string =>
    centers.map(({ x, y }) => `M${x} ${y.toFixed(2)}${shape}`).join("");
  return (
    <>
      <Path testID={`planets-${type}`} d={atEach(DISC)} fill={fill} />
      <Path
        d={atEach(LETTERS[type])}
        fill="none"
        stroke={ink}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
