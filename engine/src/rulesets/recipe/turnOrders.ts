import {
  type Plan,
  type PlanInput,
  startingAnywhere,
  type Step,
  type Deal,
} from "../../model/plan";
import { itemAt, range } from "../../lists";
import { holds } from "../../model/condition";

export function turnOrdersOf(input: PlanInput, steps: readonly Step[]): Plan["turnOrders"] {
  const { firstPlayer, playOrder = [] } = input.game.recipe ?? {};
  if (!firstPlayer) return undefined;
  const round = playOrder.find(({ when }) => holds(when, input));
  const seats = range(input.playerCount, 1);

  return (deal) => {
    const ranksBy = (attr: string): number[] =>
      seats.map((seat) =>
        Math.min(Number.MAX_VALUE, ...valuesAtSeat(steps, deal, attr, seat).map(Number))
      );
    const cycle =
      round && "by" in round ? sortedBy(seats, ranksBy(round.by)) : (round?.seats ?? seats);
    const orders = startingAnywhere(cycle);
    if (firstPlayer === "random") return orders;
    const ranks = ranksBy(firstPlayer.lowest);
    const lowest = Math.min(...ranks);
    return orders.filter((_, index) => ranks[index] === lowest);
  };
}

function sortedBy(seats: readonly number[], ranks: readonly number[]): number[] {
  return seats.slice().sort((a, b) => itemAt(ranks, a - 1) - itemAt(ranks, b - 1) || a - b);
}

/** An attribute's values among the components that `steps` dealt to a seat. */
export function valuesAtSeat(
  steps: readonly Step[],
  deal: Deal,
  attr: string,
  seat: number
): unknown[] {
  const values: unknown[] = [];
  for (const { key, count, toSeats } of steps) {
    const hand = (toSeats && deal.get(key)?.slice((seat - 1) * count, seat * count)) || [];
    for (const component of hand)
      if (component?.attrs[attr] !== undefined) values.push(component.attrs[attr]);
  }
  return values;
}
