import { itemAt } from "../../lists";
import type { Component } from "../../model/game";
import type { Place } from "../../model/plan";
import type { Effort } from "./effort";
import type { PlaceGroup, Kind, Puzzle, Quota } from "./puzzle";

export type Move = readonly [placeGroup: PlaceGroup, kind: Kind];

/** A deal under way: how many places, components and quotas are left. */
export class Position {
  private readonly openPlaces: number[];
  private readonly freeComponents: number[];
  private readonly quotaUse: number[];
  /** By limit: how many more times it may be broken. */
  private readonly allowedBreaks: number[];

  constructor(
    readonly puzzle: Puzzle,
    allowedBreaks: readonly number[],
    readonly effort: Effort
  ) {
    this.openPlaces = puzzle.placeGroups.map(({ size }) => size);
    this.freeComponents = puzzle.kinds.map(({ components }) => components.length);
    this.quotaUse = new Array<number>(puzzle.quotaCount).fill(0);
    this.allowedBreaks = allowedBreaks.slice();
  }

  openIn({ id }: PlaceGroup): number {
    return itemAt(this.openPlaces, id);
  }

  freeOf({ id }: Kind): number {
    return itemAt(this.freeComponents, id);
  }

  /** At most this many more components can count toward a quota. */
  roomIn({ id, most, limit }: Quota): number {
    return Math.max(0, most - itemAt(this.quotaUse, id)) + itemAt(this.allowedBreaks, limit);
  }

  placeGroupOf(place: Place): PlaceGroup {
    const placeGroup = this.puzzle.placeGroupOf.get(place);
    if (!placeGroup) throw new RangeError(`No place ${place.index} in ${place.key}`);
    return placeGroup;
  }

  moveOf(place: Place, component: Component): Move {
    const kind = this.puzzle.kindOf.get(component);
    if (!kind) throw new RangeError(`No component ${component.id} for ${place.key}`);
    return [this.placeGroupOf(place), kind];
  }

  allows(placeGroup: PlaceGroup, kind: Kind): boolean {
    if (this.freeOf(kind) === 0) return false;
    const quotas = itemAt(placeGroup.quotas, kind.id);
    this.effort.spend(1 + quotas.length);
    return quotas.every((quota) => !this.isFull(quota) || this.canBreak(quota.limit, quotas));
  }

  play([placeGroup, kind]: Move): void {
    this.count(placeGroup, kind, 1);
  }

  takeBack([placeGroup, kind]: Move): void {
    this.count(placeGroup, kind, -1);
  }

  /** What `ask` says once `move` is played. The position is left as it was. */
  after<T>(move: Move, ask: () => T): T {
    this.play(move);
    const answer = ask();
    this.takeBack(move);
    return answer;
  }

  private isFull({ id, most }: Quota): boolean {
    return itemAt(this.quotaUse, id) >= most;
  }

  /** One component may break a limit several times over. */
  private canBreak(limit: number, quotas: readonly Quota[]): boolean {
    this.effort.spend(quotas.length);
    const broken = quotas.filter((quota) => quota.limit === limit && this.isFull(quota));
    return broken.length <= itemAt(this.allowedBreaks, limit);
  }

  private count(placeGroup: PlaceGroup, kind: Kind, change: 1 | -1): void {
    this.openPlaces[placeGroup.id] = this.openIn(placeGroup) - change;
    this.freeComponents[kind.id] = this.freeOf(kind) - change;
    for (const { id, most, limit } of itemAt(placeGroup.quotas, kind.id)) {
      const before = itemAt(this.quotaUse, id);
      this.quotaUse[id] = before + change;
      if (Math.max(before, before + change) > most) {
        this.allowedBreaks[limit] = itemAt(this.allowedBreaks, limit) - change;
      }
    }
  }
}
