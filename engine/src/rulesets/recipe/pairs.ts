import type { Limit, Step } from "../../model/plan";
import { range, unique } from "../../lists";
import type { Component } from "../../model/game";
import type { RecipeStep } from "../../model/recipe";

type Partners = Map<Component, Set<Component>>;

/** A banned pair never shares a seat, and every seat shares the table. An avoided pair, a game. */
export function limitsOfPairs(
  sources: readonly RecipeStep[],
  steps: readonly Step[],
  playerCount: number
): Limit[] {
  const limits: Limit[] = [];
  const tied = (partners: Partners): Step[] =>
    steps.filter(({ pool }) => pool.some((component) => partners.has(component)));

  for (const { banned } of sources) {
    const partners = partnersIn(banned ?? [], steps);
    if (partners.size === 0) continue;
    const everySeat = range(tied(partners).some(({ toSeats }) => toSeats) ? playerCount : 1, 1);
    limits.push({
      ...oneOfEachGroup(cliquesOf(partners), tied(partners)),
      zonesOf: ({ seat }) => (seat === 0 ? everySeat : [seat]),
    });
  }

  const avoided = partnersIn(
    sources.flatMap((source) => source.avoided ?? []),
    steps
  );
  if (avoided.size > 0) {
    limits.push({ ...oneOfEachGroup(pairsOf(avoided), tied(avoided)), isAdvice: true });
  }
  return limits;
}

function partnersIn(pairs: readonly (readonly string[])[], steps: readonly Step[]): Partners {
  const partners: Partners = new Map();
  if (pairs.length === 0) return partners;
  const named = new Set(pairs.flat());
  const pools = unique(steps.map(({ pool }) => pool));
  const components = unique(pools.flatMap((pool) => pool.filter(({ id }) => named.has(id))));
  const link = (from: Component, to: Component): void => {
    partners.set(from, (partners.get(from) ?? new Set<Component>()).add(to));
  };
  for (const [first, second] of pairs) {
    for (const a of components.filter(({ id }) => id === first)) {
      for (const b of components.filter(
        (component) => component.id === second && component !== a
      )) {
        link(a, b);
        link(b, a);
      }
    }
  }
  return partners;
}

function pairsOf(partners: Partners): Component[][] {
  const seen = new Set<Component>();
  return [...partners].flatMap(([component, others]) => {
    seen.add(component);
    return [...others].filter((other) => !seen.has(other)).map((other) => [component, other]);
  });
}

/** Components that all shut each other out, such as one tile's faces, make one group. */
function cliquesOf(partners: Partners): Component[][] {
  const cliques: Component[][] = [];
  for (const pair of pairsOf(partners)) {
    if (cliques.some((clique) => pair.every((component) => clique.includes(component)))) continue;
    const clique = pair.slice();
    partners.forEach((others, component) => {
      if (clique.every((member) => others.has(member))) clique.push(component);
    });
    cliques.push(clique);
  }
  return cliques;
}

function oneOfEachGroup(groups: readonly Component[][], steps: readonly Step[]): Limit {
  const groupsOf = new Map<Component, number[]>();
  groups.forEach((group, number) => {
    for (const component of group)
      groupsOf.set(component, [...(groupsOf.get(component) ?? []), number]);
  });
  return {
    name: "bannedPair",
    keys: steps.map(({ key }) => key),
    most: 1,
    groupsOf: (component) => groupsOf.get(component) ?? [],
  };
}
