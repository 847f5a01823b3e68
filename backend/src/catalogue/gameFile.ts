import type { Game } from "@randomizer/engine";
import { type Fault, faultsOfIssues, withEdition } from "@randomizer/engine/forServer";
import * as v from "valibot";
import { type Kit, kitSchema } from "../art/kit";
import { conflictIn, type Cover, coverSchema, type Emblem, emblemSchema } from "../art/schema";
import { artVersion } from "../art/version";
import { vetGame } from "./vetGame";

/** A game as the app receives it, with the artwork that its URLs stand for. */
export interface CatalogueEntry {
  game: Game;
  cover: Cover;
  /** By component id. */
  emblems: Map<string, Emblem>;
}

export type GameFileReading = { ok: true; entry: CatalogueEntry } | { ok: false; faults: Fault[] };

/** What a data file has besides a `Game`. The engine checks the rest. */
interface ArtFields {
  id: string;
  cover: Cover;
  /** By component type: what a component's own emblem does not say. */
  emblems: Record<string, Emblem>;
  expansions: object[];
  components: { id: string; type: string; emblem?: Emblem }[];
}

const ART_KEYS = ["cover", "emblems", "symbols", "silhouettes"];

function artSchema(kit: Kit): v.GenericSchema<unknown, ArtFields> {
  const emblem = emblemSchema(kit);
  return v.looseObject({
    id: v.string(),
    cover: coverSchema,
    emblems: v.optional(v.record(v.string(), emblem), {}),
    expansions: v.optional(v.array(v.looseObject({})), []),
    components: v.array(
      v.looseObject({ id: v.string(), type: v.string(), emblem: v.optional(emblem) })
    ),
  });
}

export function readGameFile(content: unknown): GameFileReading {
  const kit = v.safeParse(kitSchema, content);
  if (!kit.success) return { ok: false, faults: faultsOfIssues(kit.issues) };
  const parsed = v.safeParse(artSchema(kit.output), content);
  if (!parsed.success) return { ok: false, faults: faultsOfIssues(parsed.issues) };
  const { id: gameId, cover, emblems, expansions, components } = parsed.output;

  const merged = components.map(
    ({ id, type, emblem }) => [id, { ...emblems[type], ...emblem }] as const
  );
  const conflicts = merged.flatMap(([, emblem], index) => {
    const message = conflictIn(emblem);
    return message ? { field: `components.${index}.emblem`, message } : [];
  });
  const strays = Object.keys(emblems)
    .filter((type) => !components.some((component) => component.type === type))
    .map((type) => ({ field: `emblems.${type}`, message: "No component has this type" }));
  const faults = [...conflicts, ...strays];
  if (faults.length > 0) return { ok: false, faults };
  const emblemsById = new Map(merged);
  const version = artVersion(cover, emblemsById);

  const reading = vetGame({
    ...Object.fromEntries(Object.entries(parsed.output).filter(([key]) => !ART_KEYS.includes(key))),
    coverUrl: `/art/${gameId}.svg?v=${version}`,
    expansions: expansions.map((expansion) => ({ ...expansion, gameId })),
    components: components.map(({ emblem: _, ...component }) => ({
      ...component,
      gameId,
      imageUrl: `/art/${gameId}/${component.id}.webp?v=${version}`,
    })),
  });
  if (!reading.ok) return reading;
  const game = { ...reading.game, ruleset: withEdition(reading.game) };
  return { ok: true, entry: { game, cover, emblems: emblemsById } };
}
