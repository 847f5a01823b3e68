import {
  adapt,
  choosableIds,
  choose,
  drawSetup,
  encodeShare,
  findClashes,
  type Game,
  handsOf,
  hashText,
  openShare,
  redraw,
  rotateSector,
  type Setup,
  settingsFor,
  type SetupSettings,
} from "@randomizer/engine";

// This file also runs on Hermes, so it keeps to what the engine may use.

/** Goes through every player count, with expansions, exclusions and options as the index says. */
function variedSettings(game: Game, index: number): SetupSettings {
  return settingsFor(game, {
    playerCount: game.minPlayers + (index % (game.maxPlayers - game.minPlayers + 1)),
    disabledExpansionIds: oneIn(3, game.expansions, index),
    excludedComponentIds: oneIn(12, game.components, index),
    options: Object.fromEntries(
      game.options.map(({ id, values }) => [id, pick(values, `${id} ${index}`)?.id ?? ""])
    ),
  });
}

function oneIn(chance: number, items: { id: string }[], salt: number): string[] {
  return items.map(({ id }) => id).filter((id) => (hashText(`${id} ${salt}`) >>> 8) % chance === 0);
}

function pick<T>(items: readonly T[], salt: string): T | undefined {
  return items[(hashText(salt) >>> 8) % items.length];
}

function sortedHandsOf(setup: Setup): ReturnType<typeof handsOf> {
  return handsOf(setup).sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
}

/** Redraws a component, a whole step and something else, where each can be. */
function redrawn(game: Game, drawn: Setup, index: number): Setup {
  const hands = sortedHandsOf(drawn);
  const { key = "", seat } = pick(hands, `piece ${index}`) ?? {};
  const targets = [
    { key, seat, index: 0 },
    { key: pick(hands, `step ${index}`)?.key ?? "" },
    { key: pick(["sectors", "turnOrder", "seats"], `other ${index}`) ?? "" },
  ];
  return targets.reduce((setup, target) => {
    const draw = redraw(game, setup, target);
    return draw.ok ? draw.setup : setup;
  }, drawn);
}

/** All that a player sees of a setup, however it is stored. Its link ends in a check of the result. */
function shown(game: Game, setup: Setup): unknown[] {
  const token = encodeShare(setup);
  return [token, setup.sections, setup.seats, findClashes(setup), openShare(token, [game]).ok];
}

/** One number for a game's draws and redraws over many seeds and settings. */
export function drawDigest(game: Game, seedCount: number): number {
  let digest = 0;
  for (let index = 0; index < seedCount; index++) {
    const draw = drawSetup(game, variedSettings(game, index), hashText(`seed ${index}`));
    const outcome = draw.ok
      ? [draw.setup, rotateSector(redrawn(game, draw.setup, index), index % 7)].map((setup) =>
          shown(game, setup)
        )
      : draw.problems;
    digest = hashText(JSON.stringify([digest, outcome]));
  }
  return digest;
}

/** The same for choices, new settings and played components. */
export function editDigest(game: Game, seedCount: number): number {
  let digest = 0;
  for (let index = 0; index < seedCount; index++) {
    const playedComponentIds = oneIn(2, game.components, -index);
    const settings = { ...variedSettings(game, index), playedComponentIds };
    let draw = drawSetup(game, settings, hashText(`seed ${index}`));
    for (let round = 1; round <= 2 && draw.ok; round++) {
      const { key = "", seat } = pick(sortedHandsOf(draw.setup), `place ${index} ${round}`) ?? {};
      const target = { key, seat, index: 0 };
      const id = pick(choosableIds(game, draw.setup, target).sort(), `id ${index}`);
      draw = id ? choose(game, draw.setup, target, id) : draw;
      if (draw.ok)
        draw = adapt(game, redrawn(game, draw.setup, index), variedSettings(game, index + round));
    }
    digest = hashText(JSON.stringify([digest, draw.ok ? shown(game, draw.setup) : draw.problems]));
  }
  return digest;
}
