import type { Clash, MapDescription, MapTile } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { Platform } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { space } from "../../theme/boardColors";
import { centerOf, type Frame, pathsOf } from "./geometry";
import { ClashMark, DeepSpaceNumber, SectorNumber, ShipMark } from "./marks";
import { PLANET_TYPES, PlanetLayer } from "./PlanetLayer";

type OnTurn = ((position: number) => void) | undefined;

interface Props {
  map: MapDescription;
  frame: Frame;
  clashes: readonly Clash[];
  onTurn: OnTurn;
}

export function StarMap({ map, frame, clashes, onTurn }: Props): ReactNode {
  const { sectors, deepSpace, interspaces } = map;
  const planets = [...sectors, ...deepSpace, ...interspaces].flatMap((tile) => tile.planets);
  const paths = (tiles: MapTile[], part: "cells" | "outline"): string =>
    tiles.map(({ hexes }) => pathsOf(hexes)[part]).join("");

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${frame.x} ${frame.y} ${frame.width} ${frame.height}`}
    >
      <Path
        d={paths(deepSpace, "cells")}
        fill={space.deepSpace}
        stroke={space.grid}
        strokeWidth={0.5}
      />
      {sectors.map(({ position, hexes }) => (
        <SectorGround
          key={position}
          position={position}
          cells={pathsOf(hexes).cells}
          onTurn={onTurn}
        />
      ))}
      <G pointerEvents="none">
        <Path
          d={paths([...sectors, ...deepSpace], "outline")}
          fill="none"
          stroke={space.border}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
        {PLANET_TYPES.map((type) => (
          <PlanetLayer
            key={type}
            type={type}
            centers={planets
              .filter((planet) => planet.type === type)
              .map(({ hex }) => centerOf(hex))}
          />
        ))}
        {sectors.map(({ position, numberHex, number, isOutlined, rotation }) => (
          <SectorNumber
            key={position}
            {...centerOf(numberHex)}
            number={number}
            isOutlined={isOutlined}
            rotation={rotation}
          />
        ))}
        {deepSpace.map(({ numberHex, number, isOutlined }, slot) => (
          <DeepSpaceNumber
            key={slot}
            {...centerOf(numberHex)}
            number={number}
            isOutlined={isOutlined}
          />
        ))}
        {interspaces.map(
          ({ shipId, hex }) =>
            shipId && <ShipMark key={shipId} {...centerOf(hex)} shipId={shipId} />
        )}
        {clashes
          .flatMap(({ hexes }) => hexes)
          .map((hex, index) => (
            <ClashMark key={index} {...centerOf(hex)} />
          ))}
      </G>
    </Svg>
  );
}

interface GroundProps {
  position: number;
  cells: string;
  onTurn: OnTurn;
}

/** Takes taps right up to the sector's outline. */
const SectorGround = memo(function SectorGround({
  position,
  cells,
  onTurn,
}: GroundProps): ReactNode {
  return (
    <Path
      d={cells}
      fill={space.sector}
      stroke={space.grid}
      strokeWidth={0.5}
      {...(onTurn && tapHandler(() => onTurn(position)))}
    />
  );
});

/** On the web, `onPress` would hand responder props to a DOM node that does not know them. */
function tapHandler(onTap: () => void): object {
  return Platform.OS === "web" ? { onClick: onTap, onPress: null } : { onPress: onTap };
}
