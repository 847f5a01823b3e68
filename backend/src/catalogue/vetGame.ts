import {
  canDraw,
  checkSettings,
  type Game,
  settingsFor,
  type SetupSettings,
} from "@randomizer/engine";
import {
  type Fault,
  FIGURE,
  type GameReading,
  parseGame,
  planTasks,
  POOL_ATTRS,
  range,
  rulesetOf,
  SEAT_FIGURES,
  sum,
} from "@randomizer/engine/forServer";
import { idleRules } from "./idleRules";

const MAX_PER_SETUP = 200;

/** Validates a game for the server, which forgives nothing that might be a slip. */
export function vetGame(entry: unknown): GameReading {
  const reading = parseGame(entry);
  if (!reading.ok) return reading;
  const { game } = reading;
  const faults = canDraw(game)
    ? [
        ...unknownFields(entry, game),
        ...strayAttrs(game),
        ...missingWords(game),
        ...idleRules(game),
        ...variantsOf(game).flatMap((settings) => drawFaults(game, settings)),
      ]
    : [{ field: "ruleset", message: `Unknown ruleset "${game.ruleset}"` }];
  return faults.length > 0 ? { ok: false, faults } : reading;
}

/** Whatever the schema dropped. */
function unknownFields(given: unknown, kept: unknown, path = ""): Fault[] {
  if (typeof given !== "object" || !given || typeof kept !== "object" || !kept) return [];
  const known = new Map(Object.entries(kept));
  return Object.entries(given).flatMap(([key, value]) =>
    known.has(key)
      ? unknownFields(value, known.get(key), `${path}${key}.`)
      : [{ field: path + key, message: "Unknown field" }]
  );
}

/** A recipe may have attributes of its own, but none so like a pool's that it must be a slip. */
function strayAttrs(game: Game): Fault[] {
  const reads = rulesetOf(game)?.reads;
  const stem = (name: string): string => name.toLowerCase().replace(/-|(s|ies|y)$/g, "");
  const poolAttrs = Object.keys(POOL_ATTRS);
  const isStray = (type: string, attr: string): boolean =>
    !poolAttrs.includes(attr) &&
    (reads
      ? !Object.keys(reads.attrs[type] ?? {}).includes(attr)
      : ["expansionId", ...poolAttrs].some((name) => stem(name) === stem(attr)));

  return game.components.flatMap(({ type, attrs }, index) =>
    Object.keys(attrs)
      .filter((attr) => isStray(type, attr))
      .map((attr) => ({ field: `components.${index}.attrs.${attr}`, message: "Unknown attribute" }))
  );
}

/** The app has no words of its own for a recipe's steps and types, or for a note's figures. */
function missingWords(game: Game): Fault[] {
  const { recipe, headings, terms, notes } = game;
  const faults: Fault[] = [];
  recipe?.steps.forEach(({ key, type, bundledBy = type, distinctBy = type }, index) => {
    const field = `recipe.steps.${index}`;
    for (const term of new Set([type, bundledBy, distinctBy])) {
      if (Object.keys(terms).includes(term)) continue;
      faults.push({ field, message: `"terms" has no entry for "${term}"` });
    }
    if (!headings.some((heading) => heading.key === key)) {
      faults.push({ field, message: `"headings" has no entry for "${key}"` });
    }
  });
  const figures: string[] = [...SEAT_FIGURES, ...(rulesetOf(game)?.figures?.names ?? [])];
  notes.forEach(({ text, textKo }, index) => {
    for (const figure of `${text} ${textKo}`.match(FIGURE) ?? []) {
      if (figures.includes(figure.slice(1, -1))) continue;
      faults.push({ field: `notes.${index}`, message: `Unknown figure ${figure}` });
    }
  });
  return faults;
}

/** Every player count with every expansion on, by default and with each other value of each option. */
function variantsOf(game: Game): SetupSettings[] {
  const choices = game.options.flatMap(({ id, values }) =>
    values.slice(1).map((value) => ({ [id]: value.id }))
  );
  return range(game.maxPlayers - game.minPlayers + 1, game.minPlayers).flatMap((playerCount) =>
    [undefined, ...choices].map((options) => ({ ...settingsFor(game), playerCount, options }))
  );
}

function drawFaults(game: Game, settings: SetupSettings): Fault[] {
  const { playerCount, options } = settings;
  const when = `for ${playerCount} with every expansion on${options ? ` and ${JSON.stringify(options)}` : ""}`;
  const size = sum(planTasks(game, settings)?.tasks.map(({ places }) => places.length) ?? []);
  if (size > MAX_PER_SETUP) {
    return [
      { field: "recipe.steps", message: `Deals more than ${MAX_PER_SETUP} components ${when}` },
    ];
  }
  return checkSettings(game, settings).map((problem) =>
    problem.kind === "tooTangled"
      ? {
          field: "recipe.steps",
          message: `The "${problem.type}" steps are too tangled to deal quickly ${when}`,
        }
      : { field: "components", message: `Cannot draw ${when}: ${JSON.stringify(problem)}` }
  );
}
