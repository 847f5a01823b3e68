import * as v from "valibot";
import type { Condition } from "../model/condition";
import type { Game } from "../model/game";

/** A mistake in a game's data, at a dotted path such as `components.3.id`. */
export interface Fault {
  field: string;
  message: string;
}

export function faultsOfIssues(issues: readonly v.BaseIssue<unknown>[], prefix = ""): Fault[] {
  return issues.map((issue) => ({
    field: prefix + (v.getDotPath(issue) ?? "(top level)"),
    message: issue.expected === "never" ? "Unknown field" : issue.message,
  }));
}

type Referent = "component" | "expansion" | "heading";

/** Collects a game's faults, and knows the names that its data may refer to. */
export class Audit {
  readonly faults: Fault[] = [];
  private readonly names: Record<Referent, Set<unknown>>;

  constructor(readonly game: Game) {
    this.names = {
      component: new Set(game.components.map(({ id }) => id)),
      expansion: new Set(game.expansions.map(({ id }) => id)),
      heading: new Set(game.headings.map(({ key }) => key)),
    };
  }

  report(field: string, message: string): void {
    this.faults.push({ field, message });
  }

  conforms(field: string, schema: v.GenericSchema, value: unknown): void {
    this.faults.push(...faultsOfIssues(v.safeParse(schema, value).issues ?? [], `${field}.`));
  }

  unique(list: string, items: readonly { id: string }[]): void {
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

  condition(field: string, condition: Condition = {}): void {
    const { withAny = [], withAll = [], without = [], options = {} } = condition;
    this.known("expansion", field, [...withAny, ...withAll, ...without]);
    for (const [id, value] of Object.entries(options)) {
      const values = this.game.options.find((option) => option.id === id)?.values;
      if (!values?.some((one) => one.id === value)) {
        this.report(field, `Unknown option value "${id}: ${value}"`);
      }
    }
  }
}
