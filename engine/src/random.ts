import { itemAt } from "./lists";

// Every stored seed and shared link depends on the exact arithmetic in this file.

const UINT32_RANGE = 0x100000000;
const GOLDEN_GAMMA = 0x9e3779b9;

/** FNV-1a. Changing any one character always changes the hash. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** A one-to-one mix in which each input bit flips about half of the output bits. */
function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 17), 0xed5ad4bb);
  bits = Math.imul(bits ^ (bits >>> 11), 0xac4c1b51);
  bits = Math.imul(bits ^ (bits >>> 15), 0x31848bab);
  return bits ^ (bits >>> 14);
}

/** A stream of random choices: a scrambled counter that starts where the seed and key say. */
export class Random {
  private counter: number;

  constructor(seed: number, key: string) {
    this.counter = scramble(scramble(seed | 0) ^ hashText(key));
  }

  /** A whole number from 0 to `bound` - 1, each equally likely. */
  below(bound: number): number {
    const fairRange = UINT32_RANGE - (UINT32_RANGE % bound);
    for (;;) {
      this.counter = (this.counter + GOLDEN_GAMMA) | 0;
      const value = scramble(this.counter) >>> 0;
      if (value < fairRange) return value % bound;
    }
  }

  /** From 0 up to 1, with 53 random bits. */
  fraction(): number {
    return (this.below(0x200000) * UINT32_RANGE + this.below(UINT32_RANGE)) / 0x20000000000000;
  }

  /** Removes one item from `bag` and returns it. */
  takeFrom<T>(bag: T[]): T {
    const index = this.below(bag.length);
    const taken = itemAt(bag, index);
    bag[index] = itemAt(bag, bag.length - 1);
    bag.pop();
    return taken;
  }

  /** `count` different items, in the order drawn. */
  sample<T>(items: readonly T[], count: number): T[] {
    const bag = items.slice();
    return items.slice(0, count).map(() => this.takeFrom(bag));
  }

  shuffled<T>(items: readonly T[]): T[] {
    return this.sample(items, items.length);
  }
}
