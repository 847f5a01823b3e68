import { range } from "../lists";
import type { Component } from "../model/game";
import { matchesWhere, type Recipe, type RecipeStep } from "../model/recipe";
import { ALL_HANDS, MAP_KEY, TURN_ORDER } from "../model/setup";
import type { Audit } from "./audit";

/** The dealer counts a step's hands in floating point, which holds 2,000 to the power of this. */
const MAX_PER_STEP = 80;

export function auditRecipe(audit: Audit, recipe: Recipe): void {
  const { steps } = recipe;
  steps.forEach((step, index) => {
    const field = `recipe.steps.${index}`;
    auditStep(audit, field, step, steps);
    auditPairs(audit, field, index, steps);
    if (step.ownSet || step.supplies) auditSpecialStep(audit, field, index, steps);
  });
  auditTurnOrder(audit, recipe);
}

function poolOf({ game }: Audit, step: RecipeStep): Component[] {
  return game.components.filter(
    ({ type, attrs }) => type === step.type && matchesWhere(step, attrs)
  );
}

function auditStep(audit: Audit, field: string, step: RecipeStep, steps: RecipeStep[]): void {
  const { key, type, count, plusPlayers, to, when, bundledBy } = step;
  const pool = poolOf(audit, step);
  if (pool.length === 0) audit.report(`${field}.type`, `No "${type}" component to draw`);
  if (count === 0 && !plusPlayers) audit.report(`${field}.count`, "Deals nothing");
  if ([ALL_HANDS, TURN_ORDER, MAP_KEY].includes(key)) audit.report(`${field}.key`, "Is reserved");
  audit.condition(`${field}.when`, when);

  const players = Math.min(audit.game.maxPlayers, Math.max(...(when?.players ?? [Infinity])));
  if ((count + (plusPlayers ? players : 0)) * (to === "seats" ? players : 1) > MAX_PER_STEP) {
    audit.report(
      `${field}.count`,
      `Deals more than ${MAX_PER_STEP} components to ${players} players`
    );
  }
  if (bundledBy && pool.some(({ attrs }) => attrs[bundledBy] === undefined)) {
    audit.report(`${field}.bundledBy`, `Every component in the pool needs "${bundledBy}"`);
  }
  if (bundledBy && step.distinctBy) audit.report(`${field}.distinctBy`, "Cannot be bundled");
  if (bundledBy && steps.some((other) => other.type === type && other.key !== key)) {
    audit.report(`${field}.bundledBy`, "No other step may deal a bundled type");
  }
}

function auditPairs(audit: Audit, field: string, index: number, steps: RecipeStep[]): void {
  const step = steps[index];
  if (!step?.banned && !step?.avoided) return;
  const typeOf = new Map(audit.game.components.map(({ id, type }) => [id, type]));
  const isOutOfReach = (type: string): boolean =>
    steps.some(
      (other, place) =>
        other.type === type &&
        (other.bundledBy ||
          other.ownSet ||
          other.supplies ||
          (place > index && other.key !== step.key))
    );
  for (const list of ["banned", "avoided"] as const) {
    for (const pair of step[list] ?? []) {
      audit.known("component", `${field}.${list}`, pair);
      const types = pair.map((id) => typeOf.get(id) ?? step.type);
      if (!types.includes(step.type) || types.some(isOutOfReach)) {
        audit.report(`${field}.${list}`, "A pair belongs on its last step, and cannot be bundled");
      }
    }
  }
}

/** A step with `ownSet` or `supplies` deals a type of its own to seats, under no other rule. */
function auditSpecialStep(audit: Audit, field: string, index: number, steps: RecipeStep[]): void {
  const step = steps[index];
  if (!step) return;
  const { key, type, to, supplies, count, plusPlayers, ownSet, optional, bundledBy, distinctBy } =
    step;
  const isShared = steps.some((other) => other.type === type && other.key !== key);
  if (to !== "seats" || optional || bundledBy || distinctBy || isShared || (ownSet && supplies)) {
    audit.report(field, "ownSet and supplies each need a plain step to seats, with its own type");
  }
  if (!supplies) return;

  const values = poolOf(audit, step).map(({ attrs }) => attrs[supplies]);
  const holders = steps.filter(
    (other) => other.key !== key && poolOf(audit, other).some(({ attrs }) => supplies in attrs)
  );
  const isSingle = (other: RecipeStep): boolean =>
    other.to === "seats" && other.count === 1 && !other.plusPlayers && steps.indexOf(other) < index;
  if (
    count !== 1 ||
    plusPlayers ||
    values.includes(undefined) ||
    new Set(values).size < values.length
  ) {
    audit.report(`${field}.supplies`, `Deals one component, each with its own "${supplies}"`);
  }
  if (new Set(holders.map((other) => other.key)).size !== 1 || !holders.every(isSingle)) {
    audit.report(
      `${field}.supplies`,
      `One earlier step, of one component a seat, needs "${supplies}"`
    );
  }
}

function auditTurnOrder(audit: Audit, { steps, firstPlayer, playOrder = [] }: Recipe): void {
  const ranksEverySeat = (field: string, attr: string): void => {
    const isRanked = (step: RecipeStep): boolean =>
      step.to === "seats" &&
      !step.optional &&
      poolOf(audit, step).every(({ attrs }) => typeof attrs[attr] === "number");
    if (!steps.some(isRanked)) {
      audit.report(field, `No step to seats has a number for "${attr}" on every component`);
    }
  };
  if (typeof firstPlayer === "object")
    ranksEverySeat("recipe.firstPlayer.lowest", firstPlayer.lowest);

  playOrder.forEach((order, index) => {
    const field = `recipe.playOrder.${index}`;
    audit.condition(`${field}.when`, order.when);
    if (!firstPlayer) audit.report(field, "Needs firstPlayer");
    if ("by" in order) return ranksEverySeat(`${field}.by`, order.by);
    const { seats, when } = order;
    const isWhole = range(seats.length, 1).every((seat) => seats.includes(seat));
    if (!isWhole || String(when?.players) !== String(seats.length)) {
      audit.report(`${field}.seats`, "Lists each seat once, and when.players is their number");
    }
  });
}
