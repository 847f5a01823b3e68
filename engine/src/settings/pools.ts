import { byId } from "../lists";
import type { Situation } from "../model/condition";
import type { Component, Game } from "../model/game";
import type { Pools } from "../model/plan";

/** One physical component, with the attributes that decide whether it is in play. */
interface Copy {
  component: Component;
  expansionIds: (string | number | null)[];
  minPlayers: number;
  maxPlayers: number;
  replaces: string | number | undefined;
}

// Sorting is most of the cost of a draw, and a game's data never changes once it is read.
const indexes = new WeakMap<readonly Component[], Map<string, Copy[]>>();

function copiesByType(components: readonly Component[]): Map<string, Copy[]> {
  const known = indexes.get(components);
  if (known) return known;

  const byType = new Map<string, Copy[]>();
  for (const component of [...components].sort(byId)) {
    const { copies = 1, minPlayers = 1, maxPlayers = Infinity, replaces } = component.attrs;
    const { alsoInExpansionId = component.expansionId } = component.attrs;
    const ofType = byType.get(component.type) ?? [];
    for (let copy = 0; copy < Number(copies); copy++) {
      ofType.push({
        // The dealer tells components apart by identity, so each copy is an object of its own.
        component: copy === 0 ? component : { ...component },
        expansionIds: [component.expansionId, alsoInExpansionId],
        minPlayers: Number(minPlayers),
        maxPlayers: Number(maxPlayers),
        replaces,
      });
    }
    byType.set(component.type, ofType);
  }
  indexes.set(components, byType);
  return byType;
}

export function poolsFor(game: Game, { expansionIds: inPlayIds, playerCount }: Situation): Pools {
  const isAvailable = (id: unknown): boolean => id === null || inPlayIds.includes(id as string);
  const isInPlay = ({ expansionIds, minPlayers, maxPlayers }: Copy): boolean =>
    minPlayers <= playerCount && playerCount <= maxPlayers && expansionIds.some(isAvailable);
  const byType = copiesByType(game.components);
  const pools = new Map<string, Component[]>();

  function gather(type: string): Component[] {
    const inPlay = (byType.get(type) ?? []).filter(isInPlay);
    const replaced = new Set(
      inPlay.filter(({ replaces }) => replaces).map(({ replaces }) => replaces)
    );
    const pool = inPlay.map(({ component }) => component);
    return replaced.size === 0 ? pool : pool.filter(({ id }) => !replaced.has(id));
  }

  return (type) => {
    const pool = pools.get(type) ?? gather(type);
    pools.set(type, pool);
    return pool;
  };
}
