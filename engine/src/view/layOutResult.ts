import { groupedBy, itemAt, range, unique } from "../lists";
import { holds, type Situation } from "../model/condition";
import type { Target } from "../model/edit";
import type { Game } from "../model/game";
import type { Setup } from "../model/setup";
import type { View } from "../model/view";
import { mainTypeOf } from "../settings/played";
import { situationOf } from "../settings/situation";
import { takeBlock } from "./blocks";
import { type FillSeats, notesFor } from "./notes";
import { Piles } from "./piles";
import {
  componentsIn,
  type ShownBlock,
  type ShownResult,
  type ShownSeat,
  type ShownSection,
} from "./shown";

type BareSection = Omit<ShownSection, "notes" | "targets">;

/** Arranges a setup by its game's views. What no view takes goes to its seat, or into a list. */
export function layOutResult(game: Game, setup: Setup, fillSeats?: FillSeats): ShownResult {
  const situation = situationOf(game, setup.settings);
  const seatOrder = setup.turnOrder ?? range(setup.seats.length, 1);
  const piles = new Piles(game, setup, seatOrder);
  const keys = piles.keys();

  const viewed = game.views.flatMap((view) => sectionOf(view, piles, situation) ?? []);
  const rest = keys.map((key) => ({ key, title: piles.titleOf(key), components: piles.take(key) }));
  const listed = rest.flatMap(({ key, title, components: all }): BareSection[] => {
    const components = all.filter(({ seat }) => !seat);
    const blocks = [{ shape: "list" as const, components, isOneColumn: false }];
    const id = viewed.some((section) => section.id === key) ? `${key}-rest` : key;
    return components.length > 0 ? [{ id, title, keys: [key], blocks }] : [];
  });
  const rankOf = (section: BareSection): number => keys.indexOf(itemAt(section.keys, 0));
  const bare = [...viewed, ...listed].sort((a, b) => rankOf(a) - rankOf(b));

  const labels = game.turnLabels.find(({ when }) => holds(when, situation))?.labels;
  const seats = seatOrder.map((seat, index): ShownSeat => ({
    seat,
    turn: setup.turnOrder ? index + 1 : seat === setup.startingSeat ? 1 : undefined,
    label: setup.turnOrder && labels?.[index],
    hands: rest
      .map((hand) => ({ ...hand, components: hand.components.filter((one) => one.seat === seat) }))
      .filter(({ components }) => components.length > 0),
  }));

  const notes = notesFor(game, setup, fillSeats);
  const homeOf = (key = ""): BareSection | undefined =>
    bare.find((section) => section.keys.includes(key));
  const sections = bare.map((section) => ({
    ...section,
    targets: targetsOf(section, bare),
    notes: notes.filter((note) => homeOf(note.section) === section),
  }));
  const mainType = mainTypeOf(game, setup);
  const leads = (section: ShownSection): boolean =>
    section.keys.some((key) => piles.typeOf(key) === mainType);
  return {
    seats: seats.some(({ turn, hands }) => turn || hands.length > 0) ? seats : [],
    leading: sections.filter(leads),
    notes: notes.filter(({ section }) => !homeOf(section)),
    sections: sections.filter((section) => !leads(section)),
  };
}

function sectionOf(view: View, piles: Piles, situation: Situation): BareSection | undefined {
  const applying = view.blocks.filter(({ when }) => holds(when, situation));
  const first = applying.flatMap(({ take }) => take).find(({ key }) => piles.has(key))?.key;
  if (first === undefined) return undefined;
  const title = view.name ? view : piles.titleOf(first);
  const blocks = applying.flatMap((block): ShownBlock | [] => takeBlock(block, piles, title) ?? []);
  const keys = unique([first, ...blocks.flatMap(componentsIn).map(({ key }) => key)]);
  return { id: first, title, keys, blocks };
}

/** A pile that another section shares is narrowed to the places that this one shows. */
function targetsOf(section: BareSection, all: readonly BareSection[]): Target[] {
  const dealt = section.blocks.flatMap(componentsIn).flatMap(({ target }) => target ?? []);
  return groupedBy(dealt, ({ key }) => key).map((places) => {
    const { key, seat } = itemAt(places, 0);
    const isShared = all.some((other) => other !== section && other.keys.includes(key));
    const index = Math.min(...places.map((place) => place.index ?? 0));
    return isShared && !seat ? { key, index, count: places.length } : { key };
  });
}
