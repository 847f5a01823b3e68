import type { Plan, PlanInput, Step } from "../../model/plan";
import { holds } from "../../model/condition";
import { matchesWhere, type RecipeStep } from "../../model/recipe";
import { limitsOfPairs } from "./pairs";
import { turnOrdersOf, valuesAtSeat } from "./turnOrders";

/** Reads the plan from the game's catalogue entry, so a new game needs no app release. */
export function planRecipe(input: PlanInput): Plan {
  const { game, playerCount } = input;
  const sources: RecipeStep[] = [];
  for (const source of game.recipe?.steps ?? []) {
    const isTaken = sources.some(({ key }) => key === source.key);
    if (!isTaken && holds(source.when, input)) sources.push(source);
  }
  const steps: Step[] = [];
  for (const source of sources) steps.push(stepFrom(source, input, steps.slice()));
  return {
    steps,
    limits: limitsOfPairs(sources, steps, playerCount),
    turnOrders: turnOrdersOf(input, steps),
  };
}

function stepFrom(source: RecipeStep, { pools, playerCount }: PlanInput, earlier: Step[]): Step {
  const { key, type, where, optional, bundledBy, ownSet, supplies } = source;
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
  };
  if (supplies) {
    step.follows = {
      isNeeded: ({ seat }, deal) => valuesAtSeat(earlier, deal, supplies, seat).length === 0,
      apartBy: supplies,
    };
  }
  return step;
}
