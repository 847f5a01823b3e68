import type { ComponentType } from "react";
import { ResearchBoard, RoundTrack, ScoringExtension } from "./gaiaBlocks";
import { InnovationBoard, ScoringTiles, SoloTerrains } from "./innovationBlocks";
import type { BlockProps, ResultReader } from "./resultReader";
import { SeatsBlock } from "./SeatsBlock";
import { SectionBlock } from "./SectionBlock";

/** Null for a section that another block shows. */
type BlockView = ComponentType<BlockProps> | null;

/** Sections that have a shape of their own on the table, by ruleset and key. */
const SHAPED_BLOCKS: Record<string, BlockView> = {
  "gaia-project/standardTech": ResearchBoard,
  "gaia-project/advancedTech": null,
  "gaia-project/roundScoring": RoundTrack,
  "gaia-project/scoringExtension": ScoringExtension,
  "age-of-innovation/roundScoring": ScoringTiles,
  "age-of-innovation/innovation": InnovationBoard,
  "age-of-innovation/competency": null,
  "age-of-innovation/soloTerrain": SoloTerrains,
  "age-of-innovation/soloFaction": null,
};

export function blockFor(ruleset: string, key: string, { setup }: ResultReader): BlockView {
  // All of a seat's hands stand together, where the first of them belongs.
  const hand = setup.seats[0]?.hands.findIndex((other) => other.key === key) ?? -1;
  if (hand >= 0) return hand === 0 ? SeatsBlock : null;
  const shaped = SHAPED_BLOCKS[`${ruleset}/${key}`];
  return shaped === undefined ? SectionBlock : shaped;
}
