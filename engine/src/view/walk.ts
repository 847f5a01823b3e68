import { unique } from "../lists";
import type { Game } from "../model/game";
import type { Label } from "../model/primitives";
import type { Setup } from "../model/setup";
import { layOutResult } from "./layOutResult";
import type { FillSeats } from "./notes";
import { pileTitleOf } from "./piles";
import {
  componentsIn,
  type ShownBlock,
  type ShownComponent,
  type ShownNote,
  type ShownSeat,
  type ShownSection,
} from "./shown";

type StepBody =
  | { kind: "map" }
  | { kind: "pile"; key: string; title: Label; blocks: ShownBlock[] }
  /** The order of play, and the notes for the whole table. */
  | { kind: "table"; seats: ShownSeat[] }
  | { kind: "seat"; seat: ShownSeat; blocks: ShownBlock[] };

export type WalkStep = StepBody & { notes: ShownNote[] };

/** The steps of laying a setup out: any map, each pile, the whole table, and then each player. */
export function walkOf(game: Game, setup: Setup, fillSeats?: FillSeats): WalkStep[] {
  const result = layOutResult(game, setup, fillSeats);
  const sections = [...result.leading, ...result.sections];
  const cards = result.seats.map((seat) => seatStep(game, seat, sections));
  const table: StepBody = { kind: "table", seats: result.seats.filter(({ turn }) => turn) };
  const steps: StepBody[] = [
    ...(setup.mapLayout ? [{ kind: "map" } as const] : []),
    ...pileSteps(game, sections),
    table,
    ...(cards.some(({ blocks }) => blocks.length > 0) ? cards : []),
  ];

  const notes = [...result.notes, ...sections.flatMap((section) => section.notes)];
  const homes = notes.map((note) => {
    const own = stepsFor(note, steps);
    return own.length > 0 ? own : [table];
  });
  return steps
    .map((step) => ({ ...step, notes: notes.filter((_, index) => homes[index]?.includes(step)) }))
    .filter((step) => step.kind !== "table" || step.seats.length + step.notes.length > 0);
}

/** One step a pile, wherever views put its components. Piles that make up sets stay together. */
function pileSteps(game: Game, sections: readonly ShownSection[]): StepBody[] {
  const keys = unique([
    ...game.headings.map(({ key }) => key),
    ...sections.flatMap(({ keys }) => keys),
  ]);
  return keys.flatMap((key): StepBody[] => {
    let title = pileTitleOf(game, key);
    const blocks = sections.flatMap((section) =>
      section.blocks.flatMap((block) => {
        if (block.shape !== "sets") return only(block, (one) => one.key === key && !one.seat);
        if (componentsIn(block)[0]?.key !== key) return [];
        title = section.title;
        return block;
      })
    );
    // A step's title names its pile, so a block need not say the same.
    const plain = blocks.map((block) =>
      block.title?.name === title.name ? { ...block, title: undefined } : block
    );
    return blocks.length > 0 ? [{ kind: "pile", key, title, blocks: plain }] : [];
  });
}

function seatStep(
  game: Game,
  seat: ShownSeat,
  sections: readonly ShownSection[]
): Extract<StepBody, { kind: "seat" }> {
  const hands = seat.hands.map(({ title, components }): ShownBlock => ({
    shape: "list",
    title,
    components,
    isOneColumn: false,
  }));
  const viewed = sections
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => only(block, (one) => one.seat === seat.seat))
    .map((block) => ({
      ...block,
      title: block.title ?? pileTitleOf(game, componentsIn(block)[0]?.key ?? ""),
    }));
  return { kind: "seat", seat, blocks: [...hands, ...viewed] };
}

/** The part of a block that a step shows. The step names the pile and the seat itself. */
function only(block: ShownBlock, isShown: (component: ShownComponent) => boolean): ShownBlock[] {
  const kept = (components: ShownComponent[]): ShownComponent[] =>
    components.filter(isShown).map((one) => ({ ...one, pile: undefined }));
  if (!componentsIn(block).some(isShown)) return [];
  if (block.shape === "list") return [{ ...block, components: kept(block.components) }];
  if (block.shape === "sets")
    return [{ ...block, sets: block.sets.map(kept).filter(({ length }) => length > 0) }];
  const lines = block.lines.map(({ components, span }) => ({ components: kept(components), span }));
  return [{ ...block, lines: lines.filter(({ components }) => components.length > 0) }];
}

const STEP_ABOUT = { map: "map", players: "seat", order: "table" };

/** A note goes to the players whom it concerns, else to the pile that it is about. */
function stepsFor({ about, section, subjects }: ShownNote, steps: readonly StepBody[]): StepBody[] {
  if (about) return steps.filter(({ kind }) => kind === STEP_ABOUT[about]);
  const showing = (key?: string): StepBody[] =>
    steps.filter(
      (step) => "blocks" in step && step.blocks.flatMap(componentsIn).some((one) => one.key === key)
    );
  const ofSection = showing(section);
  const piles = ofSection.filter(({ kind }) => kind === "pile");
  if (piles.length > 0) return piles.slice(0, 1);

  const holders = steps.filter(
    (step) => step.kind === "seat" && subjects.some(({ seat }) => seat === step.seat.seat)
  );
  if (holders.length > 0) return holders;
  return section ? ofSection : showing(subjects[0]?.key).slice(0, 1);
}
