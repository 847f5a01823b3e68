import type { Conflict, Difference, Game } from "@randomizer/engine";
import type { Words } from "./words";

const MAX_NAMED = 3;

function expansionNames({ expansions }: Game, ids: readonly string[], words: Words): string[] {
  return expansions.filter(({ id }) => ids.includes(id)).map(words.name);
}

/** A line for a question. A few things are named, and more are counted. */
export function describeDifference(difference: Difference, game: Game, words: Words): string {
  const { t } = words;
  if (difference.kind === "players") return t("difference.players", { ...difference });
  if (difference.kind === "option") {
    const { from, to } = difference;
    return `${words.name(to.option)}: ${words.name(from.value)} → ${words.name(to.value)}`;
  }
  const { kind, ids } = difference;
  const names =
    kind === "excluded" || kind === "included"
      ? ids.map((id) => words.nameOfId(game, id))
      : expansionNames(game, ids, words);
  const counted = t(`difference.${kind}`, { count: ids.length });
  return names.length > MAX_NAMED ? counted : `${counted}: ${names.join(", ")}`;
}

/** A line for each way in which a result does not suit the controls. */
export function describeConflict(
  { differences, excludedIds }: Conflict,
  game: Game,
  words: Words
): string[] {
  const { t } = words;
  const lines = differences.flatMap((difference) => {
    if (difference.kind === "players") return t("conflict.players", { count: difference.from });
    if (difference.kind === "option") {
      const { option, value } = difference.from;
      return t("conflict.option", { option: words.name(option), value: words.name(value) });
    }
    if (difference.kind === "excluded" || difference.kind === "included") return [];
    const names = expansionNames(game, difference.ids, words);
    return names.length > MAX_NAMED
      ? t("conflict.expansions")
      : t(`conflict.${difference.kind}`, { names: names.join(", ") });
  });
  if (excludedIds.length > 0) {
    const names = excludedIds.map((id) => words.nameOfId(game, id));
    lines.push(
      names.length > MAX_NAMED
        ? t("conflict.manyExcluded", { number: names.length })
        : t("conflict.excluded", { names: names.join(", ") })
    );
  }
  return lines.length > 0 ? [...new Set(lines)] : [t("conflict.exclusions")];
}
