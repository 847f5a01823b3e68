import type { PlanetType } from "@randomizer/engine";
import type { ReactNode } from "react";
import { planetColors, shipColors, space } from "./colors";
import { type Point, textOf, turned } from "./geometry";
import { DIGITS, PLANET_LETTERS, SHIP_LETTERS } from "./lettering";
import { Path } from "./svg";

// A map has over 100 marks. A few long paths draw far faster than a shape and a text for each, so
// all marks of a kind are one path. Each shape starts from the centre of a hex of radius 10.

const DISC = "m-7 0a7 7 0 1 0 14 0a7 7 0 1 0 -14 0z";
const RING = "m-9.5 0a9.5 9.5 0 1 0 19 0a9.5 9.5 0 1 0 -19 0z";
const NUMBER_PLATE = "m-9 0l4.2 -7.6h9.6l4.2 7.6l-4.2 7.6h-9.6z";
/** Square, so that a ship is never taken for a planet or a number. */
const SHIP_PLATE = "m-8.4 -6.4h16.8v12.8h-16.8z";
const ARROW: Point[] = [
  { x: 0, y: -6.8 },
  { x: 5.6, y: 0.4 },
  { x: 2.1, y: 0.4 },
  { x: 2.1, y: 6 },
  { x: -2.1, y: 6 },
  { x: -2.1, y: 0.4 },
  { x: -5.6, y: 0.4 },
];
const DIGIT_OFFSET = 3.3;

function atEach(centers: readonly Point[], shape: string): string {
  return centers.map((center) => `M${textOf(center)}${shape}`).join("");
}

interface LetteredProps {
  plates: string;
  letters: string;
  fill: string;
  ink: string;
  outline?: string;
  testID?: string;
}

function Lettered({ plates, letters, fill, ink, outline, testID }: LetteredProps): ReactNode {
  return (
    plates !== "" && (
      <>
        <Path testID={testID} d={plates} fill={fill} stroke={outline} />
        <Path
          d={letters}
          fill="none"
          stroke={ink}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </>
    )
  );
}

export function Planets({
  type,
  centers,
}: {
  type: PlanetType;
  centers: readonly Point[];
}): ReactNode {
  const letters = atEach(centers, PLANET_LETTERS[type]);
  return (
    <Lettered
      testID={`planets-${type}`}
      plates={atEach(centers, DISC)}
      letters={letters}
      {...planetColors[type]}
    />
  );
}

/** Always upright, so that 06 never reads as 90. */
export function Numbers({
  tiles,
  isOutlined,
}: {
  tiles: (Point & { number: string })[];
  isOutlined: boolean;
}): ReactNode {
  const [fill, ink] = isOutlined ? [space.void, space.number] : [space.number, space.void];
  const letters = tiles.flatMap(({ x, y, number }) =>
    [...number].map((digit, index) =>
      atEach([{ x: x + (2 * index - 1) * DIGIT_OFFSET, y }], DIGITS[Number(digit)] ?? "")
    )
  );
  return (
    <Lettered
      plates={atEach(tiles, NUMBER_PLATE)}
      letters={letters.join("")}
      fill={fill}
      ink={ink}
      outline={space.number}
    />
  );
}

/** Each points the way that the top of its sector's printed number points. */
export function TopArrows({ arrows }: { arrows: (Point & { degrees: number })[] }): ReactNode {
  const shapes = arrows.map(({ x, y, degrees }) => {
    const corners = ARROW.map((corner) => turned(corner, degrees));
    return `M${corners.map((corner) => textOf({ x: x + corner.x, y: y + corner.y })).join("L")}z`;
  });
  return <Path testID="top-arrows" d={shapes.join("")} fill={space.top} />;
}

export function Ship({ shipId, center }: { shipId: string; center: Point }): ReactNode {
  const colors = shipColors[shipId];
  const letters = atEach([center], SHIP_LETTERS[shipId] ?? "");
  return colors && <Lettered plates={atEach([center], SHIP_PLATE)} letters={letters} {...colors} />;
}

export function ClashRings({ centers }: { centers: readonly Point[] }): ReactNode {
  const rings = atEach(centers, RING);
  return (
    rings !== "" && (
      <>
        <Path d={rings} fill="none" stroke={space.number} strokeWidth={4.4} />
        <Path testID="clash" d={rings} fill="none" stroke={space.clash} strokeWidth={2.6} />
      </>
    )
  );
}

/** Draws the eye to some tiles, given their edges. */
export function Outline({
  edges,
  color,
  testID,
}: {
  edges: string;
  color: string;
  testID?: string;
}): ReactNode {
  return (
    edges !== "" && (
      <Path
        testID={testID}
        d={edges}
        fill="none"
        stroke={color}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    )
  );
}
