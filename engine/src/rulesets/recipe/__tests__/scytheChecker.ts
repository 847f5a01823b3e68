// Judges Scythe's bases and order of play from ids alone, sharing no code or data with the engine.

const CLOCKWISE = ["nordic", "rusviet", "togawa", "crimea", "saxony", "polania", "albion"];
const MATS = "industrial engineering militant patriotic innovative mechanical agricultural".split(
  " "
);

export function scytheViolations({ seats, turnOrder = [1] }) {
  const held = turnOrder.map((seat) => seats[seat - 1].componentIds.join());
  const bases = held.map((ids) => CLOCKWISE.findIndex((base) => ids.includes(base)));
  const mats = held.map((ids) => MATS.findIndex((mat) => ids.includes(mat)));
  const laps = bases.filter((base, turn) => base <= bases.at(turn - 1)).length;
  const rules = {
    bans: !held.some((ids) => /rusviet,mat-industrial|crimea,mat-patriotic/.test(ids)),
    bases: !bases.includes(-1) && new Set(bases).size === bases.length,
    baseOnlyIfNeeded: held.every((ids) => /base-/.test(ids) === /vesna|fenris/.test(ids)),
    lowestStarts: mats[0] === Math.min(...mats),
    oneLap: laps === 1,
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}
