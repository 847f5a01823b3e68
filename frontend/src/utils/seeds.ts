import { isSeed, MAX_SEED } from "@randomizer/engine";

export function newSeed(): number {
  return Math.floor(Math.random() * (MAX_SEED + 1));
}

const LABEL = /^(?:seed|시드)?[\s:#]*/i;
const DIGITS = /^(?:\d+|\d{1,3}(?:[\s,.']\d{3})+|\d[\d ]+)$/;

/** Reads a seed as people type or paste one: "Seed 1,234,567", "１２３", "#42". */
export function parseSeed(text: string): number | undefined {
  const digits = text.normalize("NFKC").trim().replace(LABEL, "").replace(/\.$/, "");
  const seed = Number(digits.replace(/\D/g, ""));
  return DIGITS.test(digits) && isSeed(seed) ? seed : undefined;
}
