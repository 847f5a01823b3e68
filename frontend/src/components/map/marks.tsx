import { memo, type ReactNode } from "react";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { shipMarkers, space } from "../../theme/boardColors";
import { NUMBER_FONT } from "../../theme/typography";
import type { Point } from "./geometry";

// Everything here is sized for one hex of radius 10.

const POINTED_DISC = "M0 -14.2L6 -7.6A9.7 9.7 0 1 1 -6 -7.6Z";

interface NumberProps extends Point {
  number: string;
  isOutlined: boolean;
}

/** A sector's number, turned as on the real tile. The point marks the tile's top. */
export const SectorNumber = memo(function SectorNumber({
  x,
  y,
  number,
  isOutlined,
  rotation,
}: NumberProps & { rotation: number }): ReactNode {
  const [fill, ink] = numberColors(isOutlined);
  return (
    <G testID={`number-${number}`} transform={`translate(${x} ${y}) rotate(${rotation * 60})`}>
      <Path d={POINTED_DISC} fill={fill} stroke={ink} strokeWidth={1.2} strokeLinejoin="round" />
      {letters(number, { x: 0, y: 0 }, 13, ink)}
    </G>
  );
});

/** Upright, since a deep space tile's planets already show how it lies. */
export const DeepSpaceNumber = memo(function DeepSpaceNumber({
  x,
  y,
  number,
  isOutlined,
}: NumberProps): ReactNode {
  const [fill, ink] = numberColors(isOutlined);
  return (
    <>
      <Rect
        x={x - 7.5}
        y={y - 6}
        width={15}
        height={12}
        rx={6}
        fill={fill}
        stroke={ink}
        strokeWidth={0.9}
      />
      {letters(number, { x, y }, 10.5, ink)}
    </>
  );
});

/** Square, so that a ship is never taken for a planet. */
export const ShipMark = memo(function ShipMark({
  x,
  y,
  shipId,
}: Point & { shipId: string }): ReactNode {
  const marker = shipMarkers[shipId];
  return (
    marker && (
      <>
        <Rect
          testID={`ship-${shipId}`}
          x={x - 8.5}
          y={y - 7.5}
          width={17}
          height={15}
          rx={2.5}
          fill={marker.fill}
          stroke={space.number}
          strokeWidth={1.2}
        />
        {letters(marker.letters, { x, y }, 10.5, marker.ink)}
      </>
    )
  );
});

export function ClashMark({ x, y }: Point): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={10} fill="none" stroke={space.number} strokeWidth={4.4} />
      <Circle
        testID="clash"
        cx={x}
        cy={y}
        r={10}
        fill="none"
        stroke={space.clash}
        strokeWidth={2.6}
      />
    </>
  );
}

function letters(text: string, { x, y }: Point, size: number, color: string): ReactNode {
  return (
    <Text
      x={x}
      y={y + size * 0.35}
      fontSize={size}
      fontFamily={NUMBER_FONT}
      textAnchor="middle"
      fill={color}
    >
      {text}
    </Text>
  );
}

function numberColors(isOutlined: boolean): [fill: string, ink: string] {
  return isOutlined ? [space.void, space.number] : [space.number, space.void];
}
