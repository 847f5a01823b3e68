import { itemAt } from "../../lists";
import type { Component } from "../../model/game";
import type { Place } from "../plan";
import type { Effort } from "./effort";
import type { Cell, Kind, Puzzle, Quota } from "./puzzle";

export type Move = readonly [cell: Cell, kind: Kind];

/** A deal under way: how many places, pieces and quotas are left. */
export class Position {
  private readonly openPlaces: number[];
  private readonly freePieces: number[];
  private readonly quotaUse: number[];
  /** By limit: how many more times it may be broken. */
  private readonly leeway: number[];

  constructor(
    readonly puzzle: Puzzle,
    leeway: readonly number[],
    readonly effort: Effort
  ) {
    this.openPlaces = puzzle.cells.map(({ size }) => size);
    this.freePieces = puzzle.kinds.map(({ pieces }) => pieces.length);
    this.quotaUse = new Array<number>(puzzle.quotaCount).fill(0);
    this.leeway = leeway.slice();
  }

  openIn({ id }: Cell): number {
    return itemAt(this.openPlaces, id);
  }

  freeOf({ id }: Kind): number {
    return itemAt(this.freePieces, id);
  }

  /** At most this many more pieces can count toward a quota. */
  roomIn({ id, most, limit }: Quota): number {
    return Math.max(0, most - itemAt(this.quotaUse, id)) + itemAt(this.leeway, limit);
  }

  cellOf(place: Place): Cell {
    const cell = this.puzzle.cellOf.get(place);
    if (!cell) throw new RangeError(`No place ${place.index} in ${place.key}`);
    return cell;
  }

  moveOf(place: Place, piece: Component): Move {
    const kind = this.puzzle.kindOf.get(piece);
    if (!kind) throw new RangeError(`No piece ${piece.id} for ${place.key}`);
    return [this.cellOf(place), kind];
  }

  allows(cell: Cell, kind: Kind): boolean {
    if (this.freeOf(kind) === 0) return false;
    const quotas = itemAt(cell.quotas, kind.id);
    this.effort.spend(1 + quotas.length);
    return quotas.every((quota) => !this.isFull(quota) || this.canBreak(quota.limit, quotas));
  }

  play([cell, kind]: Move): void {
    this.count(cell, kind, 1);
  }

  takeBack([cell, kind]: Move): void {
    this.count(cell, kind, -1);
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

  /** One piece may break a limit several times over. */
  private canBreak(limit: number, quotas: readonly Quota[]): boolean {
    this.effort.spend(quotas.length);
    const broken = quotas.filter((quota) => quota.limit === limit && this.isFull(quota));
    return broken.length <= itemAt(this.leeway, limit);
  }

  private count(cell: Cell, kind: Kind, change: 1 | -1): void {
    this.openPlaces[cell.id] = this.openIn(cell) - change;
    this.freePieces[kind.id] = this.freeOf(kind) - change;
    for (const { id, most, limit } of itemAt(cell.quotas, kind.id)) {
      const before = itemAt(this.quotaUse, id);
      this.quotaUse[id] = before + change;
      if (Math.max(before, before + change) > most) {
        this.leeway[limit] = itemAt(this.leeway, limit) - change;
      }
    }
  }
}
