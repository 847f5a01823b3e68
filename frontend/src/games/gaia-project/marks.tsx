import type { ReactNode } from "react";
import { Circle, Path, Text } from "react-native-svg";
import { NUMBER_FONT } from "../../theme/typography";
import { shipMarkers, space } from "./colors";
import type { Point } from "./geometry";

// Everything here is sized for one hex of radius 10.

const LETTER_SIZE = 12;
const NUMBER_PLATE = "m-9 0l4.2 -7.6h9.6l4.2 7.6l-4.2 7.6h-9.6z";
const ARROW = "M0 -6.8L5.6 0.4H2.1V6H-2.1V0.4H-5.6Z";

interface NumberProps extends Point {
  number: string;
  isOutlined: boolean;
}

/** Always upright, so that 06 never reads as 90. */
export function TileNumber({ x, y, number, isOutlined }: NumberProps): ReactNode {
  const [fill, ink] = isOutlined ? [space.void, space.number] : [space.number, space.void];
  return (
    <>
      <Path
        d={`M${x} ${y}${NUMBER_PLATE}`}
        fill={fill}
        stroke={space.number}
        strokeLinejoin="round"
      />
      <Letters x={x} y={y} text={number} color={ink} />
    </>
  );
}

/** Points the way that the top of a sector's printed number points. */
export function TopMark({
  x,
  y,
  rotation,
  testID,
}: Point & { rotation: number; testID?: string }): ReactNode {
  return (
    <Path
      testID={testID}
      d={ARROW}
      fill={space.top}
      transform={`translate(${x} ${y}) rotate(${rotation * 60})`}
    />
  );
}

/** Square, so that a ship is never taken for a planet or a number. */
export function ShipMark({ x, y, shipId }: Point & { shipId: string }): ReactNode {
  const marker = shipMarkers[shipId];
  return (
    marker && (
      <>
        <Path
          d={`M${x - 8} ${y - 6}h16v12h-16z`}
          fill={marker.fill}
          stroke={marker.fill}
          strokeLinejoin="round"
        />
        <Letters x={x} y={y} text={marker.letters} color={marker.ink} />
      </>
    )
  );
}

export function ClashMark({ x, y }: Point): ReactNode {
  return (
    <>
      <Circle cx={x} cy={y} r={9.5} fill="none" stroke={space.number} strokeWidth={4.4} />
      <Circle
        testID="clash"
        cx={x}
        cy={y}
        r={9.5}
        fill="none"
        stroke={space.clash}
        strokeWidth={2.6}
      />
    </>
  );
}

function Letters({ x, y, text, color }: Point & { text: string; color: string }): ReactNode {
  return (
    <Text
      x={x}
      y={y + LETTER_SIZE * 0.35}
      fontSize={LETTER_SIZE}
      fontFamily={NUMBER_FONT}
      letterSpacing={-0.4}
      textAnchor="middle"
      fill={color}
    >
      {text}
    </Text>
  );
}
