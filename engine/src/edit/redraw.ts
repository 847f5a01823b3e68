import { fillPlaces, tooTangled } from "../draw/chains";
import { type Draw, finish } from "../draw/finish";
import { playedIn } from "../draw/preferences";
import { blockedBy } from "../draw/prepare";
import { without } from "../lists";
import type { RedrawEdit, Target } from "../model/edit";
import type { Game } from "../model/game";
import type { Deal, Place } from "../model/plan";
import type { Problem } from "../model/problem";
import type { Setup } from "../model/setup";
import type { Random } from "../random";
import { adapt, excludedIdsIn } from "./adapt";
import { randomForNextEdit, rejectedIdsOf, targetKeysOf } from "./edits";
import { arrangementOf, nothingElse, type OpenChain, openTarget } from "./openTarget";
import { refill, type Unwanted } from "./refill";
import { tidyTarget } from "./target";

/** Where the same components must return, a shuffle leaves them as they were at most half the time. */
const MAX_SHUFFLES = 32;

/** Changes the target and what follows from it. Whatever `alsoExcluded` names goes too. */
export function redraw(
  game: Game,
  setup: Setup,
  target: Target,
  alsoExcluded: readonly string[] = []
): Draw {
  const draw = redrawTarget(game, setup, target, alsoExcluded);
  const isFinal = !draw.ok || excludedIdsIn(draw.setup, draw.setup.settings).length === 0;
  return isFinal ? draw : adapt(game, draw.setup, draw.setup.settings);
}

/** The one edit that a link records for a redraw. It leaves excluded components elsewhere alone. */
export function redrawTarget(
  game: Game,
  setup: Setup,
  target: Target,
  alsoExcluded: readonly string[]
): Draw {
  const opened = openTarget(game, setup, target, alsoExcluded);
  if (!opened.ok) return opened;
  const { planned, deal, chains } = opened;
  const { excludedComponentIds, playedComponentIds = [] } = planned.settings;

  const random = randomForNextEdit(setup, target.key);
  const rejectedIds = rejectedIdsOf(setup);
  const problems = chains.flatMap((chain) =>
    replace(chain, deal, unwantedIn(chain, playedComponentIds, rejectedIds), random)
  );
  // A seat's hands are redrawn as far as they can be, but none may keep an excluded component.
  const isExcluded = ({ key, index }: Place): boolean =>
    excludedComponentIds.includes(deal.get(key)?.[index]?.id ?? "");
  const hasFailed =
    problems.length === chains.length || chains.some(({ open }) => open.some(isExcluded));
  if (problems.length > 0 && hasFailed) return blockedBy(...problems.slice(0, 1));

  const edit: RedrawEdit = {
    kind: "redraw",
    ...tidyTarget(target),
    keyNumber: targetKeysOf(planned.plan).indexOf(target.key),
    excludedIds: without(excludedComponentIds, setup.settings.excludedComponentIds),
    thrownBackIds: chains.flatMap(({ thrownBackIds }) => thrownBackIds),
  };
  const { seed, edits = [] } = setup;
  return finish(planned, deal, { seed, edits: [...edits, edit], before: setup });
}

/** First what is thrown back now, then what was played, then all that was ever thrown back. */
function unwantedIn(
  { chain, free, thrownBackIds }: OpenChain,
  playedIds: readonly string[],
  rejectedIds: readonly string[]
): Unwanted {
  const played = playedIn(chain, playedIds);
  const earlier = without(rejectedIds, thrownBackIds);
  return [
    thrownBackIds,
    ...(played.length > 0 ? [played] : []),
    ...(free.some(({ id }) => earlier.includes(id)) ? [[...thrownBackIds, ...earlier]] : []),
  ];
}

/** Deals the open places into `deal` until they differ. Says why not, if they cannot. */
function replace(opened: OpenChain, deal: Deal, unwanted: Unwanted, random: Random): Problem[] {
  const before = arrangementOf(opened, deal);
  const idsBefore = String(opened.thrownBackIds.slice().sort());
  const hasChanged = refill(opened, unwanted, random, (dealHand) => {
    for (let tries = before.length > 1 ? MAX_SHUFFLES : 1; tries > 0; tries--) {
      const hand = dealHand();
      if (!hand) break;
      fillPlaces(deal, opened.open, hand);
      const after = arrangementOf(opened, deal);
      if (String(after.flat().sort()) !== idsBefore || after.join("/") !== before.join("/")) {
        return true;
      }
    }
    return false;
  });
  if (hasChanged === undefined) return [tooTangled(opened.chain)];
  return hasChanged ? [] : [nothingElse(opened)];
}
