import {
  type Plan,
  type PlanInput,
  startingAnywhere,
  type Step,
  type Table,
} from "../../draw/plan";
import { range } from "../../lists";
import { holds } from "../../model/condition";

export function turnOrdersOf(input: PlanInput, steps: readonly Step[]): Plan["turnOrders"] {
  const { firstPlayer, playOrder = [] } = input.game.recipe ?? {};
  if (!firstPlayer) return undefined;
  const round = playOrder.find(({ when }) => holds(when, input));
  const seats = range(input.playerCount, 1);

  return (table) => {
    const rankBy = (attr: string, seat = 0): number =>
      Math.min(Number.MAX_VALUE, ...valuesAtSeat(steps, table, attr, seat).map(Number));
    const cycle =
      round && "by" in round
        ? seats.slice().sort((a, b) => rankBy(round.by, a) - rankBy(round.by, b) || a - b)
        : (round?.seats ?? seats);
    const orders = startingAnywhere(cycle);
    if (firstPlayer === "random") return orders;
    const lowest = Math.min(...seats.map((seat) => rankBy(firstPlayer.lowest, seat)));
    return orders.filter(([first]) => rankBy(firstPlayer.lowest, first) === lowest);
  };
}

/** An attribute's values among the pieces that `steps` dealt to a seat. */
export function valuesAtSeat(
  steps: readonly Step[],
  table: Table,
  attr: string,
  seat: number
): unknown[] {
  return steps.flatMap(({ key, count, toSeats }) => {
    const dealt = (toSeats && table.get(key)) || [];
    const hand = dealt.slice((seat - 1) * count, seat * count);
    return hand.flatMap((piece) => piece?.attrs[attr] ?? []);
  });
}
