import * as v from "valibot";
import { sum } from "../lists";
import { type Game, MAX_COMPONENTS } from "../model/game";
import { idSchema, playerCountSchema, wholeNumber } from "../model/primitives";
import { canDraw, rulesetNameOf, rulesetOf } from "../rulesets";
import { Audit, type Fault } from "./audit";
import { auditRecipe } from "./recipeFaults";

/** The attributes that decide whether a component is in the pool, in every game. */
export const POOL_ATTRS = {
  minPlayers: v.optional(playerCountSchema),
  maxPlayers: v.optional(playerCountSchema),
  copies: v.optional(wholeNumber(1, 20)),
  replaces: v.optional(idSchema),
  alsoInExpansionId: v.optional(idSchema),
};

/** Finds what a schema cannot: repeated ids, and references to things that are not there. */
export function findFaults(game: Game): Fault[] {
  const audit = new Audit(game);
  if (game.minPlayers > game.maxPlayers) audit.report("maxPlayers", "Is below minPlayers");
  auditExpansions(audit);
  auditComponents(audit);
  auditOptions(audit);
  auditDisplay(audit);
  if (game.recipe) auditRecipe(audit, game.recipe);
  else if (canDraw(game) && rulesetNameOf(game) === "recipe") {
    audit.report("recipe", "The recipe ruleset needs a recipe");
  }
  return audit.faults;
}

function auditExpansions(audit: Audit): void {
  const { expansions, minPlayers } = audit.game;
  audit.unique("expansions", expansions);
  expansions.forEach(({ requiresExpansionId, neededFromPlayers = Infinity }, index) => {
    audit.known("expansion", `expansions.${index}.requiresExpansionId`, [requiresExpansionId]);
    if (neededFromPlayers <= minPlayers) {
      audit.report(`expansions.${index}.neededFromPlayers`, "Must be above minPlayers");
    }
  });
}

function auditComponents(audit: Audit): void {
  const { components } = audit.game;
  const ownAttrs = Object.entries(rulesetOf(audit.game)?.reads?.attrs ?? {});
  const schemas = new Map(
    ownAttrs.map(([type, own]) => [type, v.object({ ...POOL_ATTRS, ...own })])
  );
  const poolSchema = v.object(POOL_ATTRS);

  audit.unique("components", components);
  components.forEach(({ type, expansionId, attrs }, index) => {
    const field = `components.${index}`;
    audit.known("expansion", `${field}.expansionId`, [expansionId]);
    audit.known("expansion", `${field}.attrs.alsoInExpansionId`, [attrs.alsoInExpansionId]);
    audit.known("component", `${field}.attrs.replaces`, [attrs.replaces]);
    audit.conforms(`${field}.attrs`, schemas.get(type) ?? poolSchema, attrs);
  });
  if (sum(components.map(({ attrs }) => Number(attrs.copies ?? 1))) > MAX_COMPONENTS) {
    audit.report("components", `More than ${MAX_COMPONENTS} components, counting copies`);
  }
}

function auditOptions(audit: Audit): void {
  const { options } = audit.game;
  const readable = rulesetOf(audit.game)?.reads?.options;
  audit.unique(
    "options",
    options.map(({ id }) => ({ id: id.toLowerCase() }))
  );
  options.forEach(({ id, values, when }, index) => {
    const field = `options.${index}`;
    audit.unique(`${field}.values`, values);
    audit.condition(`${field}.when`, when);
    const expected = readable && Object.entries(readable).find(([name]) => name === id)?.[1];
    if (readable && !expected) audit.report(`${field}.id`, `The ruleset has no option "${id}"`);
    else if (expected && String(values.map((value) => value.id)) !== String(expected)) {
      audit.report(`${field}.values`, `The ruleset reads, in this order: ${expected.join(", ")}`);
    }
  });
}

function auditDisplay(audit: Audit): void {
  const { notes, views, turnLabels } = audit.game;
  notes.forEach(({ section, when = {} }, index) => {
    const { drawnAny = [], drawnAll = [], drawnIn = [], inOneSeat = [] } = when;
    audit.known("heading", `notes.${index}.section`, [section]);
    audit.known("heading", `notes.${index}.when.drawnIn`, drawnIn);
    audit.known("component", `notes.${index}.when`, [...drawnAny, ...drawnAll, ...inOneSeat]);
    audit.condition(`notes.${index}.when`, when);
  });
  views.forEach(({ blocks }, view) => {
    blocks.forEach(({ take, on, when }, index) => {
      const field = `views.${view}.blocks.${index}`;
      audit.known(
        "heading",
        `${field}.take`,
        take.map(({ key }) => key)
      );
      audit.known("component", `${field}.on`, [on]);
      audit.condition(`${field}.when`, when);
    });
  });
  turnLabels.forEach(({ when }, index) => audit.condition(`turnLabels.${index}.when`, when));
}
