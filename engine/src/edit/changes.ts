import { without } from "../lists";
import type { Change } from "../model/edit";
import type { Game } from "../model/game";
import type { Step } from "../model/plan";
import { ALL_HANDS, type Hand, type Setup, TURN_ORDER } from "../model/setup";
import { EXTRAS, shownHandsOf } from "../rulesets";
import { planOf } from "../settings/plan";

/** A hand's ids, each under a name for its place that means the same in any setup. */
interface NamedHand extends Hand {
  placeNames: string[];
}

/** Everything that differs between two setups of a game, but for sectors turned by hand. */
export function changesBetween(game: Game, before: Setup, after: Setup): Change[] {
  const [handsBefore, handsAfter] = [namedHandsOf(game, before), namedHandsOf(game, after)];
  const counterpart = (hands: NamedHand[], { key, seat }: Hand): NamedHand | undefined =>
    hands.find((hand) => hand.key === key && hand.seat === seat);
  return [
    ...(before.seats.length === after.seats.length ? [] : [{ key: ALL_HANDS }]),
    ...handsAfter.flatMap((hand) => arrivals(hand, counterpart(handsBefore, hand))),
    ...handsBefore.flatMap((hand) => departures(hand, counterpart(handsAfter, hand))),
    ...(String(before.turnOrder) === String(after.turnOrder) ? [] : [{ key: TURN_ORDER }]),
    ...EXTRAS.flatMap((extras) => extras.changesBetween(before, after)),
  ];
}

function namedHandsOf(game: Game, setup: Setup): NamedHand[] {
  const steps = planOf(game, setup.settings)?.plan.steps ?? [];
  return shownHandsOf(setup).map((hand) => {
    const step: Partial<Step> = steps.find(({ key }) => key === hand.key) ?? {};
    const ids = hand.componentIds;
    // In a sorted or bundled hand, one arrival shifts the others, which have not changed.
    const placeNames =
      step.listedBy || step.bundledBy
        ? ids.map((id, index) => `${id} ${index - ids.indexOf(id)}`)
        : ids.map((_, index) => step.placeNames?.[index] ?? String(index));
    return { ...hand, placeNames };
  });
}

function arrivals(
  { key, seat, componentIds, placeNames }: NamedHand,
  before?: NamedHand
): Change[] {
  return componentIds.flatMap((id, index) => {
    const was = before?.componentIds[before.placeNames.indexOf(placeNames[index] ?? "")];
    return was === id ? [] : [{ key, seat, index, id }];
  });
}

/** Only of a hand that has shrunk. Otherwise what came says it all. */
function departures({ key, seat, componentIds }: Hand, after?: Hand): Change[] {
  const idsAfter = after?.componentIds ?? [];
  const surplus = componentIds.length - idsAfter.length;
  if (surplus <= 0) return [];
  const gone = without(componentIds, idsAfter);
  const left = gone.length > 0 ? gone : componentIds.slice(-surplus);
  return left.map((id) => ({ key, seat, id, hasLeft: true }));
}
