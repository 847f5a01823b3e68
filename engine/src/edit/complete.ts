import { fillPlaces, type SettledChain, tooTangled } from "../draw/chains";
import { type Draw, finish } from "../draw/finish";
import { playedIn } from "../draw/preferences";
import { blockedBy, type Prepared } from "../draw/prepare";
import type { Laid } from "../draw/solver/dealer";
import type { Edit } from "../model/edit";
import type { Deal, Place } from "../model/plan";
import type { Setup } from "../model/setup";
import type { Random } from "../random";
import { randomForNextEdit, rejectedIdsOf } from "./edits";
import { keepMost } from "./keepMost";
import { displacingIds, partlyDealt, refill } from "./refill";

/** What a choice asks of the chain that it is in. */
export interface Request {
  chain: SettledChain;
  chosen: Laid;
  /** The displaced component, in the place that the chosen one left. */
  swapped: Laid;
}

/** Makes a legal setup from what `deal` holds, with as few further changes as the rules allow. */
export function complete(
  prepared: Prepared,
  deal: Deal,
  before: Setup,
  edit: Edit,
  request?: Request
): Draw {
  const random = randomForNextEdit(before, edit.kind);
  for (const chain of prepared.chains) {
    const laid = whatStays(chain, deal, random, request?.chain === chain ? request : undefined);
    if (!laid) return blockedBy(tooTangled(chain));
    for (const [place, component] of laid) fillPlaces(deal, [place], [component]);

    const filled = new Set(laid.map(([place]) => place));
    const isOpen = (place: Place): boolean => !filled.has(place);
    if (!chain.tasks.some(({ places }) => places.some(isOpen))) continue;
    const partly = partlyDealt(chain, deal, isOpen);
    const unwanted = [
      chain.tasks.flatMap((task) => displacingIds(task, prepared.tasks, deal, isOpen)),
      playedIn(chain, prepared.settings.playedComponentIds ?? []),
      rejectedIdsOf(before),
    ].filter((ids) => partly.free.some(({ id }) => ids.includes(id)));
    const hand = refill(partly, unwanted, random, (dealHand) => dealHand());
    if (!hand) return blockedBy(tooTangled(chain));
    fillPlaces(deal, partly.open, hand);
  }
  const { seed, edits = [] } = before;
  return finish(prepared, deal, { seed, edits: [...edits, edit], before });
}

function whatStays(
  chain: SettledChain,
  deal: Deal,
  random: Random,
  { chosen = [], swapped = [] }: Partial<Request> = {}
): Laid | undefined {
  const all = chain.tasks.flatMap(({ places }) =>
    places.flatMap((place) => {
      const component = deal.get(place.key)?.[place.index];
      return component ? [[place, component] as const] : [];
    })
  );
  if (!chain.solved) return [...chosen, ...swapped, ...all];

  // Where one of several must go, each is as likely to.
  const held = random.shuffled(all);
  const withSwap = swapped.length > 0 ? keepMost(chain, [...chosen, ...swapped], held) : undefined;
  const kept = withSwap?.length === held.length ? withSwap : keepMost(chain, chosen, held);
  // The two swap unless that costs another change.
  if (withSwap && withSwap.length >= (kept?.length ?? 0)) {
    return [...chosen, ...swapped, ...withSwap];
  }
  return kept && [...chosen, ...kept];
}
