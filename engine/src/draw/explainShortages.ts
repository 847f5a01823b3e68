import type { Game } from "../model/game";
import type { Step } from "../model/plan";
import type { Problem } from "../model/problem";
import type { SetupSettings } from "../model/setup";
import { planOf } from "../settings/plan";
import { situationOf } from "../settings/situation";
import { checkSettings } from "./drawSetup";

export interface Shortage {
  problem: Problem;
  /** What the host must change. */
  cause: "exclusions" | "options" | "expansions";
  /** How many each seat is offered, where that is several. */
  perSeat?: number;
  /** How many more the expansions hold for smaller games, and the most players that any of them takes. */
  tooSmall?: { count: number; maxPlayers: number };
}

/** What blocks a draw, with the facts that a bare count leaves out. */
export function explainShortages(game: Game, settings: SetupSettings): Shortage[] {
  const problems = checkSettings(game, settings);
  if (problems.length === 0) return [];
  const withAllComponents = { ...settings, excludedComponentIds: [] };
  const unexcluded = checkSettings(game, withAllComponents);
  const byDefault = checkSettings(game, { ...withAllComponents, options: undefined });
  const steps = planOf(game, settings)?.plan.steps ?? [];

  return problems.map((problem): Shortage => {
    if (!("type" in problem)) return { problem, cause: "expansions" };
    const { type } = problem;
    const staysIn = (others: Problem[]): boolean =>
      others.some((other) => "type" in other && other.type === type);
    const isOffered = (step: Step): boolean =>
      step.type === type && step.toSeats === true && step.count > 1;
    return {
      problem,
      cause: !staysIn(unexcluded) ? "exclusions" : staysIn(byDefault) ? "expansions" : "options",
      perSeat: steps.find(isOffered)?.count,
      tooSmall: tooSmallOf(game, settings, type),
    };
  });
}

function tooSmallOf(game: Game, settings: SetupSettings, type: string): Shortage["tooSmall"] {
  const { expansionIds, playerCount } = situationOf(game, settings);
  const sizes = game.components
    .filter(
      (component) =>
        component.type === type &&
        (!component.expansionId || expansionIds.includes(component.expansionId))
    )
    .map(({ attrs }) => Number(attrs.maxPlayers ?? playerCount))
    .filter((maxPlayers) => maxPlayers < playerCount);
  return sizes.length > 0 ? { count: sizes.length, maxPlayers: Math.max(...sizes) } : undefined;
}
