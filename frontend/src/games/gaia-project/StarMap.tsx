import type { MapDescription, MapTile } from "@randomizer/engine";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { space, tileColors, type TileKind } from "./colors";
import { centerOf, type Frame, pathsOf, type TilePaths } from "./geometry";
import { ShipMark, TileNumber, TopMark } from "./marks";
import { PLANET_TYPES, PlanetLayer } from "./PlanetLayer";

export const NO_TILES: MapDescription = { sectors: [], deepSpace: [], interspaces: [] };

export function tilesOf({ sectors, interspaces, deepSpace }: MapDescription): MapTile[] {
  return [...sectors, ...interspaces, ...deepSpace];
}

export function pathOf(
  tiles: readonly MapTile[],
  part: Exclude<keyof TilePaths, "extent">
): string {
  return tiles.map(({ hexes }) => pathsOf(hexes)[part]).join("");
}

interface Props {
  map: MapDescription;
  frame: Frame;
  /** Drawn on top. */
  children?: ReactNode;
}

/** Draws any of a map's tiles, as large as its parent allows. */
export function StarMap({ map, frame, children }: Props): ReactNode {
  const { sectors, deepSpace, interspaces } = map;
  const planets = tilesOf(map).flatMap((tile) => tile.planets);
  const ground = (kind: TileKind, tiles: MapTile[]): ReactNode =>
    tiles.length > 0 && (
      <Ground
        kind={kind}
        cells={pathOf(tiles, "cells")}
        edge={pathOf(tiles, "edge")}
        rim={pathOf(tiles, "rim")}
      />
    );

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${frame.x} ${frame.y} ${frame.width} ${frame.height}`}
    >
      {ground("sector", sectors)}
      {ground("deepSpace", deepSpace)}
      {ground("interspace", interspaces)}
      {PLANET_TYPES.map((type) => {
        const centers = planets
          .filter((planet) => planet.type === type)
          .map(({ hex }) => centerOf(hex));
        return centers.length > 0 && <PlanetLayer key={type} type={type} centers={centers} />;
      })}
      {[...sectors, ...deepSpace].map(({ numberHex, number, isOutlined }, place) => (
        <TileNumber key={place} {...centerOf(numberHex)} number={number} isOutlined={isOutlined} />
      ))}
      {sectors.map(({ position, number, topHex, rotation }) => (
        <TopMark
          key={position}
          testID={`top-${number}`}
          {...centerOf(topHex)}
          rotation={rotation}
        />
      ))}
      {interspaces.map(
        ({ hex, shipId }) => shipId && <ShipMark key={shipId} {...centerOf(hex)} shipId={shipId} />
      )}
      {children}
    </Svg>
  );
}

/** All the tiles of one kind, each with a gap around it as on the table. */
function Ground({
  kind,
  cells,
  edge,
  rim,
}: Omit<TilePaths, "extent"> & { kind: TileKind }): ReactNode {
  const colors = tileColors[kind];
  return (
    <>
      <Path d={cells} fill={colors.fill} stroke={space.grid} strokeWidth={0.4} />
      <Path d={edge} fill="none" stroke={space.void} strokeWidth={2} strokeLinecap="square" />
      <Path d={rim} fill="none" stroke={colors.rim} strokeWidth={0.9} strokeLinecap="square" />
    </>
  );
}
