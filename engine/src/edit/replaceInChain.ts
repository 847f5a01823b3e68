import { groupedBy, idsOf, itemAt, unique } from "../lists";
import type { Component } from "../model/game";
import type { Problem } from "../model/problem";
import { fillPlaces, unlessTangled } from "../draw/chains";
import { listed } from "../draw/sections";
import type { Limit, Place, Deal } from "../model/plan";
import type { Random } from "../random";
import { Dealer, type Laid, fewestBreaks, type Opening } from "../draw/solver/dealer";
import { Effort, MAX_EFFORT } from "../draw/solver/effort";
import { puzzleOf } from "../draw/solver/puzzle";
import type { Chain } from "../draw/task";

/** Where the same components must return, a shuffle leaves them as they were at most half the time. */
const MAX_SHUFFLES = 32;

export interface Replacement {
  open: ReadonlySet<Place>;
  /** What the open places hold now, as the result lists it. */
  thrownBackIds: readonly string[];
  /** What earlier redraws threw back. */
  rejectedIds: readonly string[];
  random: Random;
}

interface OpenPlaces extends Replacement {
  chain: Chain;
  places: Place[];
  laid: Laid;
  /** The candidates for the open places that are not in the others. */
  free: Component[];
}

/** Deals a chain's open places anew, on `deal`. Returns why not, if they cannot change. */
export function replaceInChain(chain: Chain, deal: Deal, replacement: Replacement): Problem[] {
  const { open, thrownBackIds } = replacement;
  const openPlaces = openPlacesOf(chain, deal, replacement);
  const before = arrangementOf(chain, deal, open);
  const isPlain = chain.tasks.length === 1 && chain.limits.length === 0;

  return unlessTangled(chain, (): Problem[] => {
    const dealHand = isPlain ? () => dealPlain(openPlaces) : dealUnderRules(openPlaces);
    for (let tries = before.length > 1 ? MAX_SHUFFLES : 1; tries > 0; tries--) {
      const hand = dealHand?.();
      if (!hand) break;
      fillPlaces(deal, openPlaces.places, hand);
      const after = arrangementOf(chain, deal, open);
      const hasNewComponent = String(after.flat().sort()) !== String(thrownBackIds.slice().sort());
      if (hasNewComponent || after.join("/") !== before.join("/")) return [];
    }
    const hasSpares = openPlaces.free.some(({ id }) => !thrownBackIds.includes(id));
    const { key } = itemAt(openPlaces.places, 0);
    const type = chain.tasks.find(({ step }) => step.key === key)?.step.type ?? key;
    return [{ kind: hasSpares ? "noOtherFits" : "noOtherLeft", type }];
  });
}

function openPlacesOf(chain: Chain, deal: Deal, replacement: Replacement): OpenPlaces {
  const places: Place[] = [];
  const laid: [Place, Component][] = [];
  const pools = new Set<readonly Component[]>();
  for (const task of chain.tasks) {
    for (const place of task.places) {
      const component = deal.get(place.key)?.[place.index];
      if (replacement.open.has(place)) {
        places.push(place);
        pools.add(task.candidates);
      } else if (component) laid.push([place, component]);
    }
  }
  const staying = new Set(laid.map(([, component]) => component));
  const free = unique([...pools].flat()).filter((component) => !staying.has(component));
  return { ...replacement, chain, places, laid, free };
}

/** Unseen components first, then those thrown back before, and only then those thrown back now. */
function dealPlain(openPlaces: OpenPlaces): Component[] | undefined {
  const { places, free, thrownBackIds, rejectedIds, random } = openPlaces;
  if (free.length < places.length) return undefined;
  const rankOf = ({ id }: Component): number =>
    thrownBackIds.includes(id) ? 2 : Number(rejectedIds.includes(id));
  const hand: Component[] = [];
  for (let rank = 0; hand.length < places.length; rank++) {
    const ofRank = free.filter((component) => rankOf(component) === rank);
    hand.push(...random.sample(ofRank, places.length - hand.length));
  }
  return random.shuffled(hand);
}

/** The same preference, as advice for the dealer. Undefined if the places cannot be filled. */
function dealUnderRules(openPlaces: OpenPlaces): (() => Component[]) | undefined {
  const { chain, open, laid, free, thrownBackIds, rejectedIds, random } = openPlaces;
  const effort = new Effort(MAX_EFFORT);
  const wasSeen = ({ id }: Component): boolean =>
    rejectedIds.includes(id) && !thrownBackIds.includes(id);
  const rejected = free.some(wasSeen)
    ? [thrownBackIds, [...thrownBackIds, ...rejectedIds]]
    : [thrownBackIds];
  const limits = [...chain.limits, ...rejected.flatMap((ids) => fewOf(ids, openPlaces))];
  const puzzle = puzzleOf(
    { ...chain, limits },
    effort,
    laid.map(([, component]) => component)
  );
  const allowedBreaks = fewestBreaks(puzzle, effort, laid);
  if (!allowedBreaks) return undefined;

  return () => {
    const dealer = new Dealer(puzzle, allowedBreaks, effort, laid);
    const openings = chain.tasks.flatMap((task): Opening[] => {
      const places = task.places.filter((place) => open.has(place));
      // A component that fits nowhere would only make the dealer discard hands.
      const candidates = task.candidates.filter((component) =>
        places.some((place) => dealer.fits(place, component))
      );
      return places.map((place) => ({ place, candidates }));
    });
    return dealer.deal(openings, random);
  };
}

function fewOf(ids: readonly string[], { chain, places, free, open }: OpenPlaces): Limit[] {
  const others = free.filter(({ id }) => !ids.includes(id));
  if (others.length === 0) return [];
  return [
    {
      name: "other",
      keys: chain.tasks.map(({ step }) => step.key),
      most: Math.max(0, places.length - others.length),
      isAdvice: true,
      groupsOf: ({ id }) => (ids.includes(id) ? ["rejected"] : []),
      zonesOf: (place) => (open.has(place) ? [0] : []),
    },
  ];
}

/** What the open places hold, with one entry for each run of places whose order means nothing. */
function arrangementOf({ tasks }: Chain, deal: Deal, open: ReadonlySet<Place>): string[][] {
  return tasks.flatMap((task) => {
    const { listedBy, ownSet, toSeats } = task.step;
    const isOrdered = ownSet || (!toSeats && !listedBy);
    const places = task.places.filter((place) => open.has(place));
    return groupedBy(places, ({ seat, index }) => (isOrdered ? index : seat)).map((run) =>
      idsOf(listed(task, run, deal)).sort()
    );
  });
}
