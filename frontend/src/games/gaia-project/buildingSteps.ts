import type { MapDescription } from "@randomizer/engine";
import type { TFunction } from "i18next";
import { NO_TILES } from "./StarMap";

export interface BuildingStep {
  /** A map of this one tile. */
  tile: MapDescription;
  name: string;
  /** Its side and turn. */
  facts: string[];
}

/** Sectors row by row, then the holes between them, then deep space clockwise round the edge. */
export function buildingSteps(
  map: MapDescription,
  nameOf: (id: string) => string,
  t: TFunction
): BuildingStep[] {
  const sideOf = (isOutlined: boolean): string => t(isOutlined ? "map.outlined" : "map.solid");

  const sectors = map.sectors.map((sector) => ({
    tile: { ...NO_TILES, sectors: [sector] },
    name: `${t("map.kind.sector")} ${sector.number}`,
    facts: [
      sideOf(sector.isOutlined),
      sector.rotation === 0 ? t("map.upright") : t("map.turned", { degrees: sector.rotation * 60 }),
    ],
  }));

  const interspaces = map.interspaces.map((interspace) => {
    const {
      shipId,
      planets: [planet],
    } = interspace;
    const content = shipId ? nameOf(shipId) : t(planet ? `map.planet.${planet.type}` : "map.blank");
    return {
      tile: { ...NO_TILES, interspaces: [interspace] },
      name: t("map.kind.interspace"),
      facts: [content],
    };
  });

  const deepSpace = map.deepSpace.map((tile) => {
    const inner = tile.planets.find(({ hex }) => hex === tile.hexes[0]);
    const content = t(inner ? `map.planet.${inner.type}` : "map.blank");
    return {
      tile: { ...NO_TILES, deepSpace: [tile] },
      name: `${t("map.kind.deepSpace")} ${tile.number}`,
      facts: [sideOf(tile.isOutlined), t("map.inNotch", { content })],
    };
  });

  return [...sectors, ...interspaces, ...deepSpace];
}
