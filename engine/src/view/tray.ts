import { unique } from "../lists";
import type { Component, Game } from "../model/game";
import type { Label } from "../model/primitives";
import { handsOf, type Setup } from "../model/setup";
import { extraHandsOf } from "../rulesets/extras";
import type { ShownPiece } from "./rows";

export interface HeldPiece extends ShownPiece {
  seat?: number;
}

/** A setup's pieces, which views take out in turn. So each is shown once, and none is left out. */
export class Tray {
  readonly components: ReadonlyMap<string, Component>;
  private readonly left = new Map<string, HeldPiece[]>();
  private readonly types = new Map<string, string>();

  constructor(
    private readonly game: Game,
    setup: Setup,
    seatOrder: readonly number[]
  ) {
    this.components = new Map(game.components.map((component) => [component.id, component]));
    const dealt = handsOf(setup);
    const hands = [...dealt, ...extraHandsOf(setup)].sort(
      (a, b) => seatOrder.indexOf(a.seat ?? 0) - seatOrder.indexOf(b.seat ?? 0)
    );
    for (const hand of hands) {
      const { key, type, seat, componentIds } = hand;
      const places = game.headings.find((heading) => heading.key === key)?.places;
      const pieces = componentIds.map((id, index) => ({
        id,
        seat,
        component: this.components.get(id),
        target: dealt.includes(hand) ? { key, seat, index } : undefined,
        place: places?.[index],
      }));
      this.left.set(key, [...(this.left.get(key) ?? []), ...pieces]);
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

  take(key: string, count = Infinity): HeldPiece[] {
    return this.left.get(key)?.splice(0, count) ?? [];
  }

  titleOf(key: string): Label {
    const { headings, terms } = this.game;
    const heading = headings.find((one) => one.key === key);
    return heading ?? terms[this.types.get(key) ?? key] ?? { name: key, nameKo: "" };
  }
}
