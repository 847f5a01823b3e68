import { describeMap, type Game, type MapDescription, type Setup } from "@randomizer/engine";
import type { Words } from "../../i18n/words";
import { degreesOf } from "./mapWords";

export interface TileStep {
  /** A map of this one tile. */
  tile: MapDescription;
  title: string;
  /** What tells it from the others of its kind. */
  shortTitle: string;
  /** Its side and turn. */
  facts: string[];
}

/** Sectors row by row, then the holes between them, then deep space clockwise round the edge. */
export function tileStepsOf(game: Game, setup: Setup, words: Words): TileStep[] {
  if (!setup.mapLayout) return [];
  const { t } = words;
  const map = describeMap(setup);
  const noTiles: MapDescription = { tilt: map.tilt, sectors: [], deepSpace: [], interspaces: [] };
  const sideOf = (isOutlined: boolean): string => t(isOutlined ? "map.outlined" : "map.solid");

  const sectors = map.sectors.map((sector) => {
    const degrees = degreesOf(sector, map);
    return {
      tile: { ...noTiles, sectors: [sector] },
      title: `${t("map.kind.sector")} ${sector.number}`,
      shortTitle: sector.number,
      facts: [
        sideOf(sector.isOutlined),
        degrees === 0 ? t("map.upright") : t("map.turned", { degrees }),
      ],
    };
  });

  const interspaces = map.interspaces.map((interspace) => {
    const [planet] = interspace.planets;
    const { shipId } = interspace;
    const content = shipId
      ? words.nameOfId(game, shipId)
      : t(planet ? `map.planet.${planet.type}` : "map.blank");
    return {
      tile: { ...noTiles, interspaces: [interspace] },
      title: t("map.kind.interspace"),
      shortTitle: content,
      facts: [content],
    };
  });

  const deepSpace = map.deepSpace.map((tile) => {
    const inner = tile.planets.find(({ hex }) => hex === tile.hexes[0]);
    const content = t(inner ? `map.planet.${inner.type}` : "map.blank");
    return {
      tile: { ...noTiles, deepSpace: [tile] },
      title: `${t("map.kind.deepSpace")} ${tile.number}`,
      shortTitle: tile.number,
      facts: [sideOf(tile.isOutlined), t("map.inNotch", { content })],
    };
  });

  return [...sectors, ...interspaces, ...deepSpace];
}
