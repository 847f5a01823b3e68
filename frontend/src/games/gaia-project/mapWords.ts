import type { Clash, MapDescription, PlacedSector } from "@randomizer/engine";
import type { Words } from "../../i18n/words";

/** How far clockwise a sector is turned from upright, as someone at the table sees it. */
export function degreesOf({ rotation }: PlacedSector, { tilt }: MapDescription): number {
  return (60 * rotation + tilt + 360) % 360;
}

export function describeClashes(
  clashes: readonly Clash[],
  map: MapDescription,
  { t }: Words
): string {
  const lines = clashes.map(({ planetType, positions }) => {
    const [first, second] = positions.map((position) => map.sectors[position]?.number);
    return t("map.clash", { planet: t(`map.planet.${planetType}`), first, second });
  });
  return lines.join("\n");
}
