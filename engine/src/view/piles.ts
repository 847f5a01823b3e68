import { unique } from "../lists";
import type { Component, Game } from "../model/game";
import type { Label } from "../model/primitives";
import { handsOf, type Setup } from "../model/setup";
import { shownHandsOf } from "../rulesets";
import type { ShownComponent } from "./shown";

const catalogues = new WeakMap<Game, ReadonlyMap<string, Component>>();

export function componentsById(game: Game): ReadonlyMap<string, Component> {
  const byId = catalogues.get(game) ?? new Map(game.components.map((one) => [one.id, one]));
  catalogues.set(game, byId);
  return byId;
}

/** The heading of what a step deals. */
export function pileTitleOf({ headings, terms }: Game, key: string, type = key): Label {
  return headings.find((one) => one.key === key) ?? terms[type] ?? { name: key, nameKo: "" };
}

/** A setup's components by step. Views take them off in turn, so each is shown exactly once. */
export class Piles {
  private readonly left = new Map<string, ShownComponent[]>();
  private readonly types = new Map<string, string>();

  constructor(
    readonly game: Game,
    setup: Setup,
    seatOrder: readonly number[]
  ) {
    const byId = componentsById(game);
    const dealtKeys = handsOf(setup).map(({ key }) => key);
    const hands = shownHandsOf(setup).sort(
      (a, b) => seatOrder.indexOf(a.seat ?? 0) - seatOrder.indexOf(b.seat ?? 0)
    );
    for (const { key, type, seat, componentIds } of hands) {
      const places = game.headings.find((heading) => heading.key === key)?.places;
      const components = componentIds.map((id, index) => ({
        id,
        key,
        seat,
        index,
        component: byId.get(id),
        target: dealtKeys.includes(key) ? { key, seat, index } : undefined,
        place: places?.[index],
      }));
      this.left.set(key, [...(this.left.get(key) ?? []), ...components]);
      this.types.set(key, type);
    }
  }

  /** Every key that was dealt, in the order of the game's headings. */
  keys(): string[] {
    const keys = unique([...this.game.headings.map(({ key }) => key), ...this.left.keys()]);
    return keys.filter((key) => this.left.has(key));
  }

  has(key: string): boolean {
    return Boolean(this.left.get(key)?.length);
  }

  take(key: string, count = Infinity): ShownComponent[] {
    return this.left.get(key)?.splice(0, count) ?? [];
  }

  typeOf(key: string): string | undefined {
    return this.types.get(key);
  }

  titleOf(key: string): Label {
    return pileTitleOf(this.game, key, this.typeOf(key));
  }
}
