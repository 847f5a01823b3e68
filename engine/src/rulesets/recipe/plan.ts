import { unique } from "../../lists";
import type { Plan, PlanInput, Step } from "../../model/plan";
import { matchesWhere, type RecipeStep, stepsInPlay } from "../../model/recipe";
import { limitsOfPairs } from "./pairs";
import { turnOrdersOf, valuesAtSeat } from "./turnOrders";

/** Reads the plan from the game's catalogue entry, so a new game needs no app release. */
export function planRecipe(input: PlanInput): Plan {
  const { game, playerCount } = input;
  const sources = stepsInPlay(game.recipe, input);
  const steps: Step[] = [];
  for (const source of sources) steps.push(stepFrom(source, input, steps.slice()));
  return {
    steps,
    limits: limitsOfPairs(sources, steps, playerCount),
    turnOrders: turnOrdersOf(input, steps),
  };
}

function stepFrom(source: RecipeStep, input: PlanInput, earlier: Step[]): Step {
  const { pools, playerCount } = input;
  const { key, type, where, optional, bundledBy, distinctBy, ownSet, supplies } = source;
  const step: Step = {
    key,
    type,
    pool: where ? pools(type).filter(({ attrs }) => matchesWhere(source, attrs)) : pools(type),
    count: source.count + (source.plusPlayers ? playerCount : 0),
    toSeats: source.to === "seats",
    method: ownSet || supplies ? "shuffle" : "pick",
    ownSet,
    optional,
    bundledBy,
    distinctBy,
  };
  if (supplies) {
    step.follows = {
      leastPool: leastSupply(step, supplies, earlier, input),
      isNeeded: ({ seat }, deal) => valuesAtSeat(earlier, deal, supplies, seat).length === 0,
      apartBy: supplies,
    };
  }
  return step;
}

/** In the worst deal, as many seats as possible need one, and the other seats use values up. */
function leastSupply(supply: Step, attr: string, earlier: Step[], input: PlanInput): number {
  const { playerCount, excludedIds } = input;
  const holder = earlier.find(({ pool }) => pool.some(({ attrs }) => attr in attrs));
  if (!holder || holder.optional) return playerCount;
  const values = holder.pool
    .filter(({ id }) => !excludedIds.has(id))
    .map(({ attrs }) => attrs[attr]);
  const needing = Math.min(playerCount, values.filter((value) => value === undefined).length);
  const usable = unique(values).filter((value) =>
    supply.pool.some(({ attrs }) => attrs[attr] === value)
  );
  return needing === 0 ? 0 : Math.min(playerCount, needing + usable.length);
}
