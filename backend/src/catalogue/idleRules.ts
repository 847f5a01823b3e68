import type { Component, Game } from "@randomizer/engine";
import {
  type Condition,
  type Fault,
  holds,
  matchesWhere,
  type RecipeStep,
  stepsInPlay,
} from "@randomizer/engine/forServer";
import { situationsFor } from "./situations";

/** A rule that can never apply is a slip, and its author believes that it holds. */
export function idleRules(game: Game): Fault[] {
  return [...idleConditions(game), ...idleInRecipe(game), ...idleMainType(game)];
}

function idleConditions(game: Game): Fault[] {
  const lists: [string, readonly { when?: Condition }[]][] = [
    ["options", game.options],
    ["notes", game.notes],
    ["turnLabels", game.turnLabels],
    ["recipe.playOrder", game.recipe?.playOrder ?? []],
    ...game.views.map(({ blocks }, view): (typeof lists)[number] => [
      `views.${view}.blocks`,
      blocks,
    ]),
  ];
  const neverHolds = (when?: Condition): boolean =>
    situationsFor(game, [when])?.every((situation) => !holds(when, situation)) ?? false;
  return lists.flatMap(([list, items]) =>
    items.flatMap(({ when }, index) =>
      when && neverHolds(when) ? { field: `${list}.${index}.when`, message: "Never holds" } : []
    )
  );
}

function idleMainType({ mainType, components }: Game): Fault[] {
  const isIdle = mainType && !components.some(({ type }) => type === mainType);
  return isIdle ? [{ field: "mainType", message: "No component has this type" }] : [];
}

/** The steps that are dealt together at some player count. */
interface Lineup {
  steps: RecipeStep[];
  playerCount: number;
}

function idleInRecipe(game: Game): Fault[] {
  const { steps = [] } = game.recipe ?? {};
  const situations = situationsFor(
    game,
    steps.map(({ when }) => when)
  );
  if (!situations) return [];
  const lineups = new Map<string, Lineup>();
  for (const situation of situations) {
    const inPlay = stepsInPlay(game.recipe, situation);
    const { playerCount } = situation;
    lineups.set(String([playerCount, inPlay.map((step) => steps.indexOf(step))]), {
      steps: inPlay,
      playerCount,
    });
  }

  return steps.flatMap((step, index) => {
    const own = [...lineups.values()].filter((lineup) => lineup.steps.includes(step));
    const faults =
      own.length === 0
        ? [{ field: "when", message: "Never holds, or an earlier step with this key always does" }]
        : [...idlePairs(game, step, own), ...idleAttrs(game, step, own)];
    return faults.map(({ field, message }) => ({
      field: `recipe.steps.${index}.${field}`,
      message,
    }));
  });
}

function canDeal(step: RecipeStep, { type, attrs }: Component, playerCount: number): boolean {
  const { minPlayers = 1, maxPlayers = Infinity } = attrs;
  const suitsCount = Number(minPlayers) <= playerCount && playerCount <= Number(maxPlayers);
  return type === step.type && matchesWhere(step, attrs) && suitsCount;
}

function handSize({ count, plusPlayers }: RecipeStep, playerCount: number): number {
  return count + (plusPlayers ? playerCount : 0);
}

function stepSize(step: RecipeStep, playerCount: number): number {
  return handSize(step, playerCount) * (step.to === "seats" ? playerCount : 1);
}

const PAIR_RULES = [
  {
    list: "banned",
    sizeOf: handSize,
    never: "never share a seat. To keep them out of one game, use distinctBy",
  },
  { list: "avoided", sizeOf: stepSize, never: "are never dealt in one game" },
] as const;

function idlePairs({ components }: Game, step: RecipeStep, lineups: Lineup[]): Fault[] {
  return PAIR_RULES.flatMap(({ list, sizeOf, never }) =>
    (step[list] ?? []).flatMap((pair, index) => {
      const [a, b] = pair.map((id) => components.find((component) => component.id === id));
      const canMeet = ({ steps, playerCount }: Lineup): boolean => {
        const dealing = (one?: Component): RecipeStep[] =>
          steps.filter((other) => one && canDeal(other, one, playerCount));
        const others = dealing(b);
        return dealing(a).some((first) =>
          others.some((second) => first !== second || sizeOf(first, playerCount) > 1)
        );
      };
      const areTwo = a !== b || Number(a?.attrs.copies) > 1;
      const message = `"${pair.join('" and "')}" ${never}`;
      return areTwo && lineups.some(canMeet) ? [] : { field: `${list}.${index}`, message };
    })
  );
}

function idleAttrs({ components }: Game, step: RecipeStep, lineups: Lineup[]): Fault[] {
  const { distinctBy, bundledBy, supplies } = step;
  const poolOf = (one: RecipeStep, playerCount: number): Component[] =>
    components.filter((component) => canDeal(one, component, playerCount));
  const isShared = (attr: string, { playerCount }: Lineup): boolean => {
    const values = poolOf(step, playerCount).flatMap(({ attrs }) =>
      attr in attrs ? Array<unknown>(Number(attrs.copies ?? 1)).fill(attrs[attr]) : []
    );
    return new Set(values).size < values.length;
  };
  const isLacked = (attr: string, { steps, playerCount }: Lineup): boolean =>
    steps.every(
      (other) =>
        other === step ||
        other.optional ||
        poolOf(other, playerCount).some(({ attrs }) => !(attr in attrs))
    );

  const faults: Fault[] = [];
  if (
    distinctBy &&
    !lineups.some((one) => stepSize(step, one.playerCount) > 1 && isShared(distinctBy, one))
  ) {
    faults.push({ field: "distinctBy", message: `It never deals two that share "${distinctBy}"` });
  }
  if (bundledBy && !lineups.some((one) => isShared(bundledBy, one))) {
    faults.push({ field: "bundledBy", message: `No two components share "${bundledBy}"` });
  }
  if (supplies && !lineups.some((one) => isLacked(supplies, one))) {
    faults.push({ field: "supplies", message: `No seat ever lacks "${supplies}"` });
  }
  return faults;
}
