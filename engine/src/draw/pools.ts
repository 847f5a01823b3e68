import { byId } from "../lists";
import type { Situation } from "../model/condition";
import type { Component, Game } from "../model/game";

/** The pieces of one type that the open boxes offer at this player count, in id order. */
export type Pools = (type: string) => readonly Component[];

/** One physical piece, with the attributes that decide whether it is in play. */
interface Piece {
  component: Component;
  boxes: (string | number | null)[];
  minPlayers: number;
  maxPlayers: number;
  replaces: string | number | undefined;
}

// Sorting is most of the cost of a draw, and a game's data never changes once it is read.
const shelves = new WeakMap<readonly Component[], Map<string, Piece[]>>();

function shelfOf(components: readonly Component[]): Map<string, Piece[]> {
  const known = shelves.get(components);
  if (known) return known;

  const shelf = new Map<string, Piece[]>();
  for (const component of [...components].sort(byId)) {
    const { copies = 1, minPlayers = 1, maxPlayers = Infinity, replaces } = component.attrs;
    const { alsoInExpansionId = component.expansionId } = component.attrs;
    const pieces = shelf.get(component.type) ?? [];
    for (let copy = 0; copy < Number(copies); copy++) {
      pieces.push({
        // The dealer tells pieces apart by identity, so each copy is an object of its own.
        component: copy === 0 ? component : { ...component },
        boxes: [component.expansionId, alsoInExpansionId],
        minPlayers: Number(minPlayers),
        maxPlayers: Number(maxPlayers),
        replaces,
      });
    }
    shelf.set(component.type, pieces);
  }
  shelves.set(components, shelf);
  return shelf;
}

export function poolsFor(game: Game, { boxIds, playerCount }: Situation): Pools {
  const isOpen = (box: unknown): boolean => box === null || boxIds.includes(box as string);
  const isInPlay = ({ boxes, minPlayers, maxPlayers }: Piece): boolean =>
    minPlayers <= playerCount && playerCount <= maxPlayers && boxes.some(isOpen);
  const shelf = shelfOf(game.components);
  const pools = new Map<string, Component[]>();

  function gather(type: string): Component[] {
    const pieces = (shelf.get(type) ?? []).filter(isInPlay);
    const replaced = new Set(
      pieces.filter(({ replaces }) => replaces).map(({ replaces }) => replaces)
    );
    const pool = pieces.map(({ component }) => component);
    return replaced.size === 0 ? pool : pool.filter(({ id }) => !replaced.has(id));
  }

  return (type) => {
    const pool = pools.get(type) ?? gather(type);
    pools.set(type, pool);
    return pool;
  };
}
