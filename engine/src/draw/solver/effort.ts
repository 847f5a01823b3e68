/** Thrown when a search has cost more effort than it was given. */
export class GaveUp extends Error {}

/** Counts work rather than time, so that every phone gives up at the same point. */
export class Effort {
  constructor(private left = Infinity) {}

  spend(work: number): void {
    this.left -= work;
    if (this.left < 0) throw new GaveUp();
  }
}

/** What checking one setup, or one redraw, may take. */
export const MAX_EFFORT = 250_000;
