/** Thrown when a search has cost more effort than it was given. */
class GaveUp extends Error {}

/** Counts work rather than time, so that every phone gives up at the same point. */
export class Effort {
  constructor(private left = Infinity) {}

  spend(work: number): void {
    this.left -= work;
    if (this.left < 0) throw new GaveUp();
  }
}

/** Undefined if the work ran out of effort. */
export function unlessGivenUp<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    if (error instanceof GaveUp) return undefined;
    throw error;
  }
}

/** What checking one setup, or one try at an edit, may take. */
export const MAX_EFFORT = 250_000;
