import type { Clash, MapDescription, MapTile, NumberedTile } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, tileColors, type TileKind } from "./colors";
import { centerOf, type Frame, pathOf, tilesOf, type TilePaths } from "./geometry";
import { PLANET_TYPES } from "./lettering";
import { ClashRings, Numbers, Planets, Ship, TopArrows } from "./marks";
import { Path, Svg } from "./svg";

interface Props {
  map: MapDescription;
  frame: Frame;
  clashes?: readonly Clash[];
  /** Drawn on top. */
  children?: ReactNode;
}

/** Draws any of a map's tiles, as large as its parent allows. */
export function StarMap({ map, frame, clashes = [], children }: Props): ReactNode {
  const { x, y, width, height } = frame;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${x} ${y} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Tiles map={map} />
      <ClashRings
        centers={clashes.flatMap(({ hexes }) => hexes.map((hex) => centerOf(hex, map.tilt)))}
      />
      {children}
    </Svg>
  );
}

function Tiles({ map }: { map: MapDescription }): ReactNode {
  const { tilt, sectors, deepSpace, interspaces } = map;
  const planets = tilesOf(map).flatMap((tile) => tile.planets);
  const numbered: NumberedTile[] = [...sectors, ...deepSpace];
  const ground = (kind: TileKind, tiles: MapTile[]): ReactNode =>
    tiles.length > 0 && (
      <Ground
        kind={kind}
        ground={pathOf(tiles, "ground", tilt)}
        edge={pathOf(tiles, "edge", tilt)}
        rim={pathOf(tiles, "rim", tilt)}
      />
    );
  const numbers = (isOutlined: boolean): ReactNode => (
    <Numbers
      isOutlined={isOutlined}
      tiles={numbered
        .filter((tile) => tile.isOutlined === isOutlined)
        .map(({ number, numberHex }) => ({ number, ...centerOf(numberHex, tilt) }))}
    />
  );

  return (
    <>
      {ground("sector", sectors)}
      {ground("deepSpace", deepSpace)}
      {ground("interspace", interspaces)}
      {PLANET_TYPES.map((type) => (
        <Planets
          key={type}
          type={type}
          centers={planets
            .filter((planet) => planet.type === type)
            .map(({ hex }) => centerOf(hex, tilt))}
        />
      ))}
      {numbers(false)}
      {numbers(true)}
      <TopArrows
        arrows={sectors.map(({ topHex, rotation }) => ({
          ...centerOf(topHex, tilt),
          degrees: 60 * rotation + tilt,
        }))}
      />
      {interspaces.map(
        ({ hex, shipId }) =>
          shipId && <Ship key={shipId} shipId={shipId} center={centerOf(hex, tilt)} />
      )}
    </>
  );
}

/** All the tiles of one kind, each with a gap around it as on the table. */
function Ground({ kind, ground, edge, rim }: TilePaths & { kind: TileKind }): ReactNode {
  const colors = tileColors[kind];
  return (
    <>
      <Path d={ground} fill={colors.fill} stroke={space.grid} strokeWidth={0.4} />
      <Path d={edge} fill="none" stroke={space.void} strokeWidth={2} strokeLinecap="square" />
      <Path d={rim} fill="none" stroke={colors.rim} strokeWidth={0.9} strokeLinecap="square" />
    </>
  );
}
