// Lists every legal deal of a small recipe the slow way, sharing no code with the engine.

function* handsOf(pool, size) {
  if (size === 0) yield [];
  else {
    for (const piece of pool) {
      const rest = pool.filter((other) => other !== piece);
      for (const hand of handsOf(rest, size - 1)) yield [piece, ...hand];
    }
  }
}

function* dealsOf([step, ...later], pieces, players) {
  if (!step) return yield [];
  const { key, type, to, count, where = {}, distinctBy } = step;
  const pool = pieces.filter(
    (piece) =>
      piece.type === type &&
      Object.entries(where).every(([attr, value]) => piece.attrs[attr] === value)
  );
  for (const hand of handsOf(pool, to === "seats" ? count * players : count)) {
    const values = hand.flatMap(({ attrs }) => attrs[distinctBy] ?? []);
    if (new Set(values).size < values.length) continue;
    const laid = hand.map(({ id }, index) => ({
      key,
      index,
      id,
      seat: to === "seats" ? 1 + Math.floor(index / count) : 0,
    }));
    const left = pieces.filter((piece) => !hand.includes(piece));
    for (const rest of dealsOf(later, left, players)) yield [...laid, ...rest];
  }
}

/** The best deals, each a list of `{ key, index, seat, id }`: with optional steps kept, then advice. */
export function legalDeals({ recipe, components }, settings, { ignoresAdvice = false } = {}) {
  const { playerCount, excludedComponentIds } = settings;
  const pieces = components.filter(({ id }) => !excludedComponentIds.includes(id));
  const pairs = (list) => [
    ...new Set(
      recipe.steps.flatMap((step) => step[list] ?? []).map((pair) => String(pair.toSorted()))
    ),
  ];
  const [banned, avoided] = [pairs("banned"), pairs("avoided")];
  const meetings = (deal, list, canMeet) =>
    list.filter((pair) => {
      const [a, b] = pair.split(",").map((id) => deal.find((laid) => laid.id === id));
      return a && b && canMeet(a, b);
    }).length;
  const shareASeat = (a, b) => a.seat === b.seat || a.seat === 0 || b.seat === 0;
  const legalWith = (kept) =>
    [
      ...dealsOf(
        recipe.steps.filter((step) => kept.includes(step)),
        pieces,
        playerCount
      ),
    ].filter((deal) => meetings(deal, banned, shareASeat) === 0);

  const kept = recipe.steps.filter(({ optional }) => !optional);
  let deals = legalWith(kept);
  for (const step of deals.length > 0 ? recipe.steps.filter(({ optional }) => optional) : []) {
    const withStep = legalWith([...kept, step]);
    if (withStep.length > 0) [deals] = [withStep, kept.push(step)];
  }
  if (ignoresAdvice) return deals;
  const ranks = Map.groupBy(deals, (deal) => meetings(deal, avoided, () => true));
  return ranks.get(Math.min(...ranks.keys())) ?? [];
}
