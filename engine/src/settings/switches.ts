import { idsOf, without } from "../lists";
import type { Edit } from "../model/edit";
import type { Game } from "../model/game";
import type { Setup, SetupSettings } from "../model/setup";

// But for the player count, settings are a row of switches. An edit records the numbers of those
// that it flipped, which is short enough for a link and can be undone. The numbers hold for one
// `dataVersion`.

type Switch = string;

const switchesByGame = new WeakMap<Game, Switch[]>();

function switchesOf(game: Game): Switch[] {
  const known = switchesByGame.get(game);
  if (known) return known;
  const componentIds = idsOf(game.components).sort();
  const options = game.options.flatMap(({ id, values }) =>
    values.map((value) => `option ${id} ${value.id}`)
  );
  const switches = [
    ...named("expansion", idsOf(game.expansions).sort()),
    ...options.sort(),
    ...named("excluded", componentIds),
    ...named("played", componentIds),
  ];
  switchesByGame.set(game, switches);
  return switches;
}

function named(kind: string, ids: readonly string[] = []): Switch[] {
  return ids.map((id) => `${kind} ${id}`);
}

function switchesOnIn(settings: SetupSettings): Switch[] {
  return [
    ...named("expansion", settings.enabledExpansionIds),
    ...Object.entries(settings.options ?? {}).map(([id, value]) => `option ${id} ${value}`),
    ...named("excluded", settings.excludedComponentIds),
    ...named("played", settings.playedComponentIds),
  ];
}

function inOneOnly(a: Switch[], b: Switch[]): Switch[] {
  return [...without(a, b), ...without(b, a)];
}

/** The numbers of the switches that differ, in rising order. */
export function switchedBetween(game: Game, a: SetupSettings, b: SetupSettings): number[] {
  return inOneOnly(switchesOnIn(a), switchesOnIn(b))
    .map((name) => switchesOf(game).indexOf(name))
    .sort((x, y) => x - y);
}

/** What an edit says about the settings that it changed. */
export type SettingsEdit =
  | Extract<Edit, { kind: "adapt" }>
  | { kind: "redraw"; excludedIds: readonly string[] }
  | { kind: "choose" };

export function settingsBefore(
  game: Game,
  after: SetupSettings,
  edit: SettingsEdit
): SetupSettings {
  if (edit.kind === "choose") return after;
  if (edit.kind === "redraw") {
    return {
      ...after,
      excludedComponentIds: without(after.excludedComponentIds, edit.excludedIds),
    };
  }
  const switched = edit.switched.flatMap((number) => switchesOf(game)[number] ?? []);
  const on = inOneOnly(switchesOnIn(after), switched).map((name) => name.split(" "));
  const ofKind = (kind: string): string[][] =>
    on.filter(([first]) => first === kind).map((words) => words.slice(1));
  return {
    gameId: after.gameId,
    playerCount: edit.playerCountBefore,
    enabledExpansionIds: ofKind("expansion").flat(),
    excludedComponentIds: ofKind("excluded").flat(),
    options: Object.fromEntries(ofKind("option")),
    playedComponentIds: ofKind("played").flat(),
  };
}

/** The settings that a setup was first drawn under. */
export function drawnSettingsOf(game: Game, { settings, edits = [] }: Setup): SetupSettings {
  return edits.reduceRight((after, edit) => settingsBefore(game, after, edit), settings);
}
