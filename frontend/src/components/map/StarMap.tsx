import type { Clash, MapDescription, MapTile, PlacedSector } from "@randomizer/engine";
import { Fragment, memo, type ReactNode } from "react";
import { Platform } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { planetMarkers, shipMarkers, space } from "../../theme/boardColors";
import { centerOf, type Frame, pathsOf } from "./geometry";
import { ClashMark, DeepSpaceNumber, PlanetMark, SectorNumber, ShipMark } from "./marks";

type OnTurn = ((position: number) => void) | undefined;

interface Props {
  map: MapDescription;
  frame: Frame;
  clashes: readonly Clash[];
  onTurn: OnTurn;
}

export function StarMap({ map, frame, clashes, onTurn }: Props): ReactNode {
  const { sectors, deepSpace, interspaces, ships } = map;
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
      {sectors.map((sector) => (
        <Sector key={sector.position} sector={sector} onTurn={onTurn} />
      ))}
      <G pointerEvents="none">
        <Path
          d={paths([...sectors, ...deepSpace], "outline")}
          fill="none"
          stroke={space.border}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
        {planetsOf([...interspaces, ...deepSpace])}
        {deepSpace.map(({ numberHex, number, isOutlined }, slot) => (
          <DeepSpaceNumber
            key={slot}
            at={centerOf(numberHex)}
            number={number}
            isOutlined={isOutlined}
          />
        ))}
        {ships.map(({ id, hex }) => {
          const marker = shipMarkers[id];
          return (
            marker && <ShipMark key={id} testID={`ship-${id}`} at={centerOf(hex)} marker={marker} />
          );
        })}
        {clashes.map(({ hexes: [first, second] }, index) => (
          <Fragment key={index}>
            <ClashMark at={centerOf(first)} />
            <ClashMark at={centerOf(second)} />
          </Fragment>
        ))}
      </G>
    </Svg>
  );
}

const Sector = memo(
  function Sector({ sector, onTurn }: { sector: PlacedSector; onTurn: OnTurn }): ReactNode {
    const { hexes, numberHex, number, isOutlined, position, rotation } = sector;
    return (
      <G testID={`map-${sector.id}`} {...(onTurn && tapHandler(() => onTurn(position)))}>
        <Path d={pathsOf(hexes).cells} fill={space.sector} stroke={space.grid} strokeWidth={0.5} />
        {planetsOf([sector])}
        <SectorNumber
          at={centerOf(numberHex)}
          number={number}
          isOutlined={isOutlined}
          rotation={rotation}
        />
      </G>
    );
  },
  (before, after) =>
    before.onTurn === after.onTurn && placeOf(before.sector) === placeOf(after.sector)
);

function placeOf({ id, numberHex, rotation }: PlacedSector): string {
  return `${id} ${numberHex} ${rotation}`;
}

function planetsOf(tiles: MapTile[]): ReactNode {
  return tiles
    .flatMap(({ planets }) => planets)
    .map(({ hex, type }, index) => (
      <PlanetMark
        key={index}
        testID={`planet-${type}`}
        at={centerOf(hex)}
        marker={planetMarkers[type]}
      />
    ));
}

/** On the web, `onPress` would hand responder props to a DOM node that does not know them. */
function tapHandler(onTap: () => void): object {
  return Platform.OS === "web" ? { onClick: onTap, onPress: null } : { onPress: onTap };
}
