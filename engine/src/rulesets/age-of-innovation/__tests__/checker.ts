// Judges an Age of Innovation setup from its ids alone, sharing no code or data with the engine.

const DRAFT = (players) => ({
  terrain: 6,
  faction: players + 1,
  roundBonus: players + 3,
  palace: players + 1,
});
const STANDARD = (players) => ({ terrain: 7, faction: 7, roundBonus: 10, palace: players + 2 });
const SOLO = { terrain: 3, faction: 6, roundBonus: 5, palace: 3, automaFaction: 1 };

export function isLegalOrder(rounds) {
  const disciplines = rounds.slice(0, 5).map((id) => id.split("-").pop());
  const hasThreeAlike = disciplines.some(
    (one) => disciplines.filter((other) => other === one).length > 2
  );
  return !hasThreeAlike && !rounds.slice(4).includes("scoring-spade-engineering");
}

/** The names of the rules that `setup` breaks. */
export function innovationViolations({
  settings: { playerCount: players, options = {} },
  sections,
}) {
  const ofType = (type) =>
    sections.flatMap((dealt) => (dealt.type === type ? dealt.componentIds : []));
  const ids = sections.flatMap(({ componentIds }) => componentIds);
  const counts = {
    map: 1,
    roundScoring: 6,
    finalScoring: 1,
    bookAction: 3,
    competency: 12,
    innovation: [6, 6, 8, 10, 12][players - 1],
    ...(players === 1 ? SOLO : (options.procedure ? STANDARD : DRAFT)(players)),
  };
  const finalBuilding = ofType("finalScoring")[0].split("-").pop();
  const rules = {
    counts:
      Object.entries(counts).every(([type, count]) => ofType(type).length === count) &&
      sections.every(({ type }) => type in counts),
    repeats: new Set(ids).size === ids.length,
    map: ids.includes(players < 3 || options.mapSide ? "map-1-3" : "map-3-5"),
    order: isLegalOrder(ofType("roundScoring")),
    finalTile: !ofType("roundScoring")[5].includes(finalBuilding),
    palace17: ids.includes("palace-17") === (players === 1 || options.procedure === "standard"),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}
