import assert from "node:assert/strict";

/** Fails past 4.5 standard deviations, by the Wilson-Hilferty approximation of chi-square. */
export function assertFits(cells, freedom, what) {
  if (freedom === 0) return;
  const chiSquare = cells.reduce(
    (sum, [seen, expected]) => sum + (seen - expected) ** 2 / expected,
    0
  );
  const variance = 2 / (9 * freedom);
  const deviations = (Math.cbrt(chiSquare / freedom) - 1 + variance) / Math.sqrt(variance);
  assert.ok(deviations < 4.5, `${what}: chi-square ${chiSquare} on ${freedom} degrees of freedom`);
}

/** `outcomes` is all that may come, each as often as it is listed. One that never comes counts. */
export function assertEven(values, outcomes, what = "outcomes") {
  const seen = Map.groupBy(values, String);
  const weights = Map.groupBy(outcomes, String);
  assert.deepEqual(
    [...seen.keys()].filter((value) => !weights.has(value)),
    [],
    `${what}: illegal`
  );
  const cells = [...weights].map(([outcome, { length }]) => [
    seen.get(outcome)?.length ?? 0,
    (values.length * length) / outcomes.length,
  ]);
  assertFits(cells, cells.length - 1, what);
}
