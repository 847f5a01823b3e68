import { range } from "../lists";

const BITS = 5;

/**
 * Writes a set of numbers as one bit each, five to a digit. "z" and a count stand for a run of
 * zeros, so that a few large numbers are as short as many small ones.
 */
export function packNumbers(numbers: readonly number[]): string {
  const digits: number[] = [];
  for (const number of numbers) {
    const at = Math.floor(number / BITS);
    digits[at] = (digits[at] ?? 0) | (1 << (number % BITS));
  }
  return Array.from(digits, (digit = 0) => digit.toString(2 ** BITS))
    .join("")
    .replace(/0{3,35}/g, (zeros) => `z${zeros.length.toString(36)}`);
}

/** In rising order. */
export function unpackNumbers(text: string): number[] {
  const digits = text.replace(/z(.)/g, (_, count: string) => "0".repeat(parseInt(count, 36) || 0));
  return digits.split("").flatMap((digit, at) => {
    const bits = parseInt(digit, 2 ** BITS);
    return bits ? range(BITS, at * BITS).filter((number) => bits & (1 << (number % BITS))) : [];
  });
}
