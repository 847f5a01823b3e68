import type { ReactNode } from "react";

export interface ListRow {
  key: string;
  /** Stands for its height until it has been laid out. */
  estimate: number;
  render: () => ReactNode;
}

/** The rows to mount, from `first` up to `end`, and the room that the others take. */
export interface RowWindow {
  first: number;
  end: number;
  above: number;
  below: number;
}

/** Keeps the heights of a list's rows and the reader's place among them. */
export class RowLedger {
  offset = 0;
  /** How far beyond the view rows are mounted. */
  private reach = { up: 0, down: 0 };
  private rows: readonly ListRow[] = [];
  private keptCount = 0;
  private bar?: ListRow;
  private target?: string;
  private readonly heights = new Map<string, number>();

  constructor(private viewHeight: number) {}

  resized(viewHeight: number): void {
    this.viewHeight = viewHeight;
  }

  /** The first `keptCount` rows are always mounted. `bar` is the one that stays at the top. */
  setRows(rows: readonly ListRow[], keptCount: number, bar?: ListRow): void {
    Object.assign(this, { rows, keptCount, bar });
    this.follow();
  }

  /** The next `measured` lands on this row. Only what fills the view there is mounted. */
  aimAt(key: string): void {
    this.target = key;
  }

  /** Once the reader scrolls, rows are mounted before they come into view. */
  scrolledTo(offset: number): void {
    if (Math.abs(offset - this.offset) < 1) return;
    this.offset = offset;
    this.reach = { up: this.viewHeight / 2, down: this.viewHeight / 2 };
  }

  /** Returns whether to scroll: for a jump, or to stay put as rows above the view change height. */
  measured(heights: ReadonlyMap<string, number>): boolean {
    let [top, shift] = [0, 0];
    for (const row of this.rows) {
      const before = this.heightOf(row);
      const height = heights.get(row.key) ?? before;
      if (top < this.offset && top + before <= this.offset + 1) shift += height - before;
      top += before;
    }
    heights.forEach((height, key) => this.heights.set(key, height));
    this.offset += shift;
    const hasJumped = this.follow();
    this.target = undefined;
    return hasJumped || Math.abs(shift) >= 1;
  }

  private follow(): boolean {
    if (this.target === undefined) return false;
    const top = this.topOf(this.target);
    const headroom = this.bar && top > this.topOf(this.bar.key) ? this.heightOf(this.bar) : 0;
    this.offset = top - headroom;
    this.reach = { up: -headroom, down: 0 };
    return true;
  }

  private heightOf({ key, estimate }: ListRow): number {
    return this.heights.get(key) ?? estimate;
  }

  window(): RowWindow {
    const total = this.rows.reduce((sum, row) => sum + this.heightOf(row), 0);
    const viewTop = Math.min(this.offset, Math.max(0, total - this.viewHeight));
    const [from, to] = [viewTop - this.reach.up, viewTop + this.viewHeight + this.reach.down];
    const window = { first: this.keptCount, end: this.keptCount, above: 0, below: 0 };
    let top = 0;
    this.rows.forEach((row, index) => {
      const height = this.heightOf(row);
      // One row past the view is always there, for a keyboard or screen reader to move on to.
      const isNext = index === window.end && top - this.heightOf(this.rows[index - 1] ?? row) < to;
      if (index >= this.keptCount) {
        if (top + height <= from)
          Object.assign(window, { first: index + 1, end: index + 1, above: window.above + height });
        else if (isNext) window.end = index + 1;
        else window.below += height;
      }
      top += height;
    });
    return window;
  }

  private topOf(key: string): number {
    const index = this.rows.findIndex((row) => row.key === key);
    return this.rows.slice(0, Math.max(0, index)).reduce((top, row) => top + this.heightOf(row), 0);
  }
}
