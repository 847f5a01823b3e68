import { checkSettings } from "../draw/drawSetup";
import { unlessGivenUp } from "../draw/solver/effort";
import { unique } from "../lists";
import type { Target } from "../model/edit";
import type { Game } from "../model/game";
import type { Deal } from "../model/plan";
import type { Problem } from "../model/problem";
import type { Setup } from "../model/setup";
import { excludableComponents } from "../settings/plan";
import { refusalToEdit } from "./edits";
import { arrangementOf, nothingElse, type OpenChain, openTarget } from "./openTarget";
import { dealersFor } from "./refill";

// What can be done at a place, worked out from the rules and without dealing anything.

/** Why a target cannot be redrawn. Undefined if it can. */
export function checkRedraw(game: Game, setup: Setup, target: Target): Problem | undefined {
  const opened = openTarget(game, setup, target);
  if (!opened.ok) return opened.problems[0];
  const { chains, deal } = opened;
  const [first] = chains;
  return !first || chains.some((chain) => canChange(chain, deal)) ? undefined : nothingElse(first);
}

/** It can if its components can trade places, or if a spare one fits. */
function canChange(opened: OpenChain, deal: Deal): boolean {
  const { chain, open, free, thrownBackIds } = opened;
  if (unique(arrangementOf(opened, deal).map(String)).length > 1) return true;
  const spares = free.filter(({ id }) => !thrownBackIds.includes(id));
  if (spares.length === 0 || chain.limits.length === 0) return spares.length > 0;

  const hasFittingSpare = unlessGivenUp(() => {
    const dealer = dealersFor(opened)?.();
    return chain.tasks.some(({ places, candidates }) =>
      places.some(
        (place) =>
          open.includes(place) &&
          spares.some((spare) => candidates.includes(spare) && dealer?.fits(place, spare))
      )
    );
  });
  return hasFittingSpare ?? true;
}

/** Whether the setup could be adapted to do without a component. */
export function canExclude(game: Game, setup: Setup, id: string): boolean {
  const { settings } = setup;
  const excludedComponentIds = [...settings.excludedComponentIds, id];
  return (
    !refusalToEdit(game, setup) &&
    excludableComponents(game, settings).some((component) => component.id === id) &&
    checkSettings(game, { ...settings, excludedComponentIds }).length === 0
  );
}
