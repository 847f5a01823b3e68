import * as v from "valibot";
import type { Component, Game } from "./game";
import { idSchema, playerCountSchema, wholeNumber } from "./primitives";
import { type Condition, matchesWhere, type Recipe } from "./recipe";

/** A mistake in a game's data, at a dotted path such as `components.3.id`. */
export interface Fault {
  field: string;
  message: string;
}

/** The attributes that decide whether a piece is in the pool, in every game. */
const poolAttrsSchema = v.object({
  minPlayers: v.optional(playerCountSchema),
  maxPlayers: v.optional(playerCountSchema),
  copies: v.optional(wholeNumber(1, 20)),
  replaces: v.optional(idSchema),
  alsoInExpansionId: v.optional(idSchema),
});

export function faultsOfIssues(issues: readonly v.BaseIssue<unknown>[], prefix = ""): Fault[] {
  return issues.map((issue) => ({
    field: prefix + (v.getDotPath(issue) ?? "(top level)"),
    message: issue.message,
  }));
}

/** Finds what a schema cannot: repeated ids, and references to things that are not there. */
export function findFaults(game: Game): Fault[] {
  const audit = new Audit(game);
  if (game.minPlayers > game.maxPlayers) audit.report("maxPlayers", "Is below minPlayers");

  audit.unique("expansions", game.expansions);
  game.expansions.forEach(({ requiresExpansionId, neededFromPlayers = Infinity }, index) => {
    audit.known("expansion", `expansions.${index}.requiresExpansionId`, [requiresExpansionId]);
    if (neededFromPlayers <= game.minPlayers) {
      audit.report(`expansions.${index}.neededFromPlayers`, "Must be above minPlayers");
    }
  });

  audit.unique("components", game.components);
  game.components.forEach(({ expansionId, attrs }, index) => {
    const field = `components.${index}`;
    audit.known("expansion", `${field}.expansionId`, [expansionId]);
    audit.known("expansion", `${field}.attrs.alsoInExpansionId`, [attrs.alsoInExpansionId]);
    audit.known("component", `${field}.attrs.replaces`, [attrs.replaces]);
    const { issues = [] } = v.safeParse(poolAttrsSchema, attrs);
    audit.faults.push(...faultsOfIssues(issues, `${field}.attrs.`));
  });

  game.notes.forEach(({ section, when = {} }, index) => {
    const { drawnAny = [], drawnAll = [], inOneSeat = [] } = when;
    audit.known("heading", `notes.${index}.section`, [section]);
    audit.known("component", `notes.${index}.when`, [...drawnAny, ...drawnAll, ...inOneSeat]);
    audit.condition(`notes.${index}.when`, when);
  });

  if (game.recipe) auditRecipe(audit, game.recipe, game.components);
  else if (game.ruleset === "recipe") audit.report("recipe", "The recipe ruleset needs a recipe");
  return audit.faults;
}

function auditRecipe(audit: Audit, { steps }: Recipe, components: Component[]): void {
  const typeOf = new Map(components.map(({ id, type }) => [id, type]));

  steps.forEach((step, index) => {
    const field = `recipe.steps.${index}`;
    const pool = components.filter(
      (piece) => piece.type === step.type && matchesWhere(step, piece.attrs)
    );
    if (pool.length === 0) audit.report(`${field}.type`, `No "${step.type}" component to draw`);
    if (step.count === 0 && !step.plusPlayers) audit.report(`${field}.count`, "Deals nothing");
    audit.condition(`${field}.when`, step.when);

    // A pair is enforced as its second piece is dealt, so that piece must be this step's.
    const laterTypes = steps
      .slice(index)
      .flatMap(({ key, type }) => (key === step.key ? [] : [type]));
    const bundledTypes = steps.flatMap(({ type, bundledBy }) => (bundledBy ? [type] : []));
    for (const list of ["banned", "avoided"] as const) {
      for (const pair of step[list] ?? []) {
        audit.known("component", `${field}.${list}`, pair);
        const types = pair.map((id) => typeOf.get(id) ?? step.type);
        const isOutOfReach = (type: string): boolean =>
          laterTypes.includes(type) || bundledTypes.includes(type);
        if (!types.includes(step.type) || types.some(isOutOfReach)) {
          audit.report(
            `${field}.${list}`,
            "A pair belongs on its last step, and cannot be bundled"
          );
        }
      }
    }

    const { bundledBy } = step;
    if (bundledBy && pool.some(({ attrs }) => attrs[bundledBy] === undefined)) {
      audit.report(`${field}.bundledBy`, `Every piece in the pool needs "${bundledBy}"`);
    }
    if (bundledBy && steps.some(({ key, type }) => type === step.type && key !== step.key)) {
      audit.report(`${field}.bundledBy`, "No other step may deal a bundled type");
    }
  });
}

type Referent = "component" | "expansion" | "heading";

class Audit {
  readonly faults: Fault[] = [];
  private readonly names: Record<Referent, Set<unknown>>;

  constructor(game: Game) {
    this.names = {
      component: new Set(game.components.map(({ id }) => id)),
      expansion: new Set(game.expansions.map(({ id }) => id)),
      heading: new Set(game.headings.map(({ key }) => key)),
    };
  }

  report(field: string, message: string): void {
    this.faults.push({ field, message });
  }

  unique(list: string, items: { id: string }[]): void {
    const seen = new Set<string>();
    items.forEach(({ id }, index) => {
      if (seen.has(id)) this.report(`${list}.${index}.id`, `Repeats the id "${id}"`);
      seen.add(id);
    });
  }

  known(referent: Referent, field: string, names: (string | number | null | undefined)[]): void {
    for (const name of names) {
      if (name && !this.names[referent].has(name))
        this.report(field, `Unknown ${referent} "${name}"`);
    }
  }

  condition(field: string, { withAny = [], withAll = [], without = [] }: Condition = {}): void {
    this.known("expansion", field, [...withAny, ...withAll, ...without]);
  }
}
