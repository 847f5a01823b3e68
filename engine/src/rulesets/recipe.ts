import { handOfSeat, type Plan, type Rule, type Step } from "../draw/plan";
import type { Pools } from "../draw/pools";
import { Random } from "../draw/random";
import { meetsCondition } from "../draw/settings";
import type { Component, Game } from "../model/game";
import { matchesWhere, type Recipe, type RecipeStep } from "../model/recipe";
import type { Setup, SetupSettings } from "../model/setup";

type Pairs = NonNullable<RecipeStep["banned"]>;

/** Reads the plan from the game's catalogue entry, so a new game needs no app release. */
export function planRecipe(pools: Pools, settings: SetupSettings, game: Game): Plan {
  const { steps: recipeSteps = [], firstPlayer } = game.recipe ?? {};
  const steps: Step[] = [];
  for (const recipeStep of recipeSteps) {
    const isTaken = steps.some(({ key }) => key === recipeStep.key);
    if (!isTaken && meetsCondition(settings, recipeStep.when)) {
      steps.push(stepFrom(recipeStep, pools, settings.playerCount, steps));
    }
  }
  if (!firstPlayer || settings.playerCount === 1) return { steps };
  return {
    steps,
    finish: (_, setup) => ({ startingSeat: startingSeat(firstPlayer, setup, game) }),
  };
}

function stepFrom(source: RecipeStep, pools: Pools, playerCount: number, earlier: Step[]): Step {
  const { key, type, optional, bundledBy, banned, avoided } = source;
  const pairedIds = [...(banned ?? []), ...(avoided ?? [])].flat();
  const linked = earlier.filter(({ pool }) => pool.some(({ id }) => pairedIds.includes(id)));
  const step: Step = {
    key,
    type,
    pool: pools(type).filter((piece) => matchesWhere(source, piece.attrs)),
    count: source.count + (source.plusPlayers ? playerCount : 0),
    toSeats: source.to === "seats",
    optional,
    bundledBy,
    follows: linked.map((other) => other.key),
  };
  if (banned) step.rule = { name: "bannedPair", allows: keepsApart(banned, step, linked, "seat") };
  if (avoided) step.advice = keepsApart(avoided, step, linked, "game");
  return step;
}

/** Keeps the two pieces of each pair out of one seat, or out of one game. */
function keepsApart(
  pairs: Pairs,
  step: Step,
  linked: Step[],
  scope: "seat" | "game"
): Rule["allows"] {
  return (piece, hand, table) => {
    const pairsOfPiece = pairs.filter((pair) => pair.includes(piece.id));
    if (pairsOfPiece.length === 0) return true;

    const seatIndex = Math.floor(hand.length / step.count);
    const holdsPartner = (source: Step, dealt: readonly Component[] = []): boolean => {
      const isPerSeat = scope === "seat" && step.toSeats && source.toSeats;
      const nearby = isPerSeat ? handOfSeat(source, dealt, seatIndex) : dealt;
      return nearby.some(({ id }) => pairsOfPiece.some((pair) => pair.includes(id)));
    };
    return (
      !holdsPartner(step, hand) &&
      !linked.some((other) => holdsPartner(other, table.get(other.key)))
    );
  };
}

function startingSeat(
  firstPlayer: NonNullable<Recipe["firstPlayer"]>,
  { seats, seed }: Setup,
  { components }: Game
): number {
  if (firstPlayer === "random") return 1 + new Random(seed, "first player").below(seats.length);
  const ranks = seats.map(({ componentIds }) => {
    const held = components.filter(({ id }) => componentIds.includes(id));
    return Math.min(...held.map(({ attrs }) => Number(attrs[firstPlayer.lowest] ?? Infinity)));
  });
  return 1 + Math.max(0, ranks.indexOf(Math.min(...ranks)));
}
