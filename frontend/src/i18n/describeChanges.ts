import {
  ALL_HANDS,
  type Change,
  type Game,
  MAP_KEY,
  type Setup,
  TURN_ORDER,
} from "@randomizer/engine";
import type { SeatNames } from "./seatNames";
import type { Words } from "./words";

/** Past this many, a message names the pile and leaves its components to their marks. */
const MAX_NAMED = 3;

/** Says what an edit brought and everything else that it moved, with the people first. */
export function describeChanges(
  changes: readonly Change[],
  game: Game,
  after: Setup,
  seatNames: SeatNames,
  words: Words
): string {
  const { t } = words;
  const namesOf = (some: readonly Change[]): string[] =>
    some.map(({ id = "" }) => words.nameOfId(game, id));
  const hasSeatsHand = ({ key, seat }: Change): boolean =>
    after.seats.some((one) => one.seat === seat && one.hands.some((hand) => hand.key === key));

  function describeGroup([first, ...rest]: [Change, ...Change[]]): string {
    const { key, seat, id, hasLeft } = first;
    const all = [first, ...rest];
    if (key === ALL_HANDS) return t("setup.playerCount", { count: after.seats.length });
    if (key === TURN_ORDER)
      return t("result.starts", { name: seatNames.of(after.turnOrder?.[0] ?? 1) });
    if (key === MAP_KEY)
      return id ? t("changes.mapTile", { names: namesOf(all).join(", ") }) : t("changes.map");
    const piles = [...new Set(all.map((change) => words.heading(game, change.key)))];
    if (hasLeft)
      return t("changes.left", {
        names: (all.length > MAX_NAMED ? piles : namesOf(all)).join(", "),
      });
    const owner = seat ? seatNames.of(seat) : "";
    const where =
      seat && hasSeatsHand(first) ? owner : [owner, ...piles].filter(Boolean).join(", ");
    const what =
      all.length > MAX_NAMED ? t("changes.many", { number: all.length }) : namesOf(all).join(", ");
    return `${where}: ${what}`;
  }

  const groups = new Map<string, [Change, ...Change[]]>();
  const isPersonal = (change: Change): boolean =>
    [ALL_HANDS, TURN_ORDER].includes(change.key) || hasSeatsHand(change);
  for (const change of [
    ...changes.filter(isPersonal),
    ...changes.filter((one) => !isPersonal(one)),
  ]) {
    const { key, seat, hasLeft } = change;
    const name = hasLeft ? "left" : hasSeatsHand(change) ? `seat ${seat}` : `${key} ${seat}`;
    groups.set(name, [...(groups.get(name) ?? []), change] as [Change, ...Change[]]);
  }
  return [...groups.values()].map(describeGroup).join(" · ") || t("changes.none");
}
