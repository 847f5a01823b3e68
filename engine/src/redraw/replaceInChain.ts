import { groupedBy, idsOf, itemAt, unique } from "../lists";
import type { Component } from "../model/game";
import type { Problem } from "../model/problem";
import { lay, unlessTangled } from "../draw/chains";
import { listed } from "../draw/layOut";
import type { Limit, Place, Table } from "../draw/plan";
import type { Random } from "../draw/random";
import { Dealer, type Laid, leastLeeway, type Opening } from "../draw/solver/dealer";
import { Effort, MAX_EFFORT } from "../draw/solver/effort";
import { puzzleOf } from "../draw/solver/puzzle";
import type { Chain } from "../draw/task";

/** Where the same pieces must return, a shuffle leaves them as they were at most half the time. */
const MAX_SHUFFLES = 32;

export interface Replacement {
  open: ReadonlySet<Place>;
  /** What the open places hold now, as the result lists it. */
  thrownBackIds: readonly string[];
  /** What earlier redraws threw back. */
  shunnedIds: readonly string[];
  random: Random;
}

interface Vacancy extends Replacement {
  chain: Chain;
  places: Place[];
  laid: Laid;
  /** The candidates for the open places that are not in the others. */
  free: Component[];
}

/** Deals a chain's open places anew, on `table`. Returns why not, if they cannot change. */
export function replaceInChain(chain: Chain, table: Table, replacement: Replacement): Problem[] {
  const { open, thrownBackIds } = replacement;
  const vacancy = vacancyOf(chain, table, replacement);
  const before = arrangementOf(chain, table, open);
  const isPlain = chain.tasks.length === 1 && chain.limits.length === 0;

  return unlessTangled(chain, (): Problem[] => {
    const deal = isPlain ? () => dealPlain(vacancy) : dealUnderRules(vacancy);
    for (let tries = before.length > 1 ? MAX_SHUFFLES : 1; tries > 0; tries--) {
      const hand = deal?.();
      if (!hand) break;
      lay(table, vacancy.places, hand);
      const after = arrangementOf(chain, table, open);
      const hasNewPiece = String(after.flat().sort()) !== String(thrownBackIds.slice().sort());
      if (hasNewPiece || after.join("/") !== before.join("/")) return [];
    }
    const hasSpares = vacancy.free.some(({ id }) => !thrownBackIds.includes(id));
    const { key } = itemAt(vacancy.places, 0);
    const type = chain.tasks.find(({ step }) => step.key === key)?.step.type ?? key;
    return [{ kind: hasSpares ? "noOtherFits" : "noOtherLeft", type }];
  });
}

function vacancyOf(chain: Chain, table: Table, replacement: Replacement): Vacancy {
  const places: Place[] = [];
  const laid: [Place, Component][] = [];
  const pools = new Set<readonly Component[]>();
  for (const task of chain.tasks) {
    for (const place of task.places) {
      const piece = table.get(place.key)?.[place.index];
      if (replacement.open.has(place)) {
        places.push(place);
        pools.add(task.candidates);
      } else if (piece) laid.push([place, piece]);
    }
  }
  const staying = new Set(laid.map(([, piece]) => piece));
  const free = unique([...pools].flat()).filter((piece) => !staying.has(piece));
  return { ...replacement, chain, places, laid, free };
}

/** Unseen pieces first, then those thrown back before, and only then those thrown back now. */
function dealPlain(vacancy: Vacancy): Component[] | undefined {
  const { places, free, thrownBackIds, shunnedIds, random } = vacancy;
  if (free.length < places.length) return undefined;
  const rankOf = ({ id }: Component): number =>
    thrownBackIds.includes(id) ? 2 : Number(shunnedIds.includes(id));
  const hand: Component[] = [];
  for (let rank = 0; hand.length < places.length; rank++) {
    const ofRank = free.filter((piece) => rankOf(piece) === rank);
    hand.push(...random.sample(ofRank, places.length - hand.length));
  }
  return random.shuffled(hand);
}

/** The same preference, as advice for the dealer. Undefined if the places cannot be filled. */
function dealUnderRules(vacancy: Vacancy): (() => Component[]) | undefined {
  const { chain, open, laid, free, thrownBackIds, shunnedIds, random } = vacancy;
  const effort = new Effort(MAX_EFFORT);
  const wasSeen = ({ id }: Component): boolean =>
    shunnedIds.includes(id) && !thrownBackIds.includes(id);
  const shunned = free.some(wasSeen)
    ? [thrownBackIds, [...thrownBackIds, ...shunnedIds]]
    : [thrownBackIds];
  const limits = [...chain.limits, ...shunned.flatMap((ids) => fewOf(ids, vacancy))];
  const puzzle = puzzleOf(
    { ...chain, limits },
    effort,
    laid.map(([, piece]) => piece)
  );
  const leeway = leastLeeway(puzzle, effort, laid);
  if (!leeway) return undefined;

  return () => {
    const dealer = new Dealer(puzzle, leeway, effort, laid);
    const openings = chain.tasks.flatMap((task): Opening[] => {
      const places = task.places.filter((place) => open.has(place));
      // A piece that fits nowhere would only make the dealer discard hands.
      const candidates = task.candidates.filter((piece) =>
        places.some((place) => dealer.fits(place, piece))
      );
      return places.map((place) => ({ place, candidates }));
    });
    return dealer.deal(openings, random);
  };
}

function fewOf(ids: readonly string[], { chain, places, free, open }: Vacancy): Limit[] {
  const others = free.filter(({ id }) => !ids.includes(id));
  if (others.length === 0) return [];
  return [
    {
      name: "other",
      keys: chain.tasks.map(({ step }) => step.key),
      most: Math.max(0, places.length - others.length),
      isAdvice: true,
      groupsOf: ({ id }) => (ids.includes(id) ? ["shunned"] : []),
      zonesOf: (place) => (open.has(place) ? [0] : []),
    },
  ];
}

/** What the open places hold, with one entry for each run of places whose order means nothing. */
function arrangementOf({ tasks }: Chain, table: Table, open: ReadonlySet<Place>): string[][] {
  return tasks.flatMap((task) => {
    const { listedBy, ownSet, toSeats } = task.step;
    const isOrdered = ownSet || (!toSeats && !listedBy);
    const places = task.places.filter((place) => open.has(place));
    return groupedBy(places, ({ seat, index }) => (isOrdered ? index : seat)).map((run) =>
      idsOf(listed(task, run, table)).sort()
    );
  });
}
