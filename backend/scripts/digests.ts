import {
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

/** Goes through every player count, with boxes, exclusions and options as the index says. */
function variedSettings(game: Game, index: number): SetupSettings {
  const oneIn = (chance: number, items: { id: string }[]): string[] =>
    items.map(({ id }) => id).filter((id) => (hashText(`${id} ${index}`) >>> 8) % chance === 0);
  return settingsFor(game, {
    playerCount: game.minPlayers + (index % (game.maxPlayers - game.minPlayers + 1)),
    disabledExpansionIds: oneIn(3, game.expansions),
    excludedComponentIds: oneIn(12, game.components),
    options: Object.fromEntries(
      game.options.map(({ id, values }) => [id, pick(values, `${id} ${index}`)?.id ?? ""])
    ),
  });
}

function pick<T>(items: readonly T[], salt: string): T | undefined {
  return items[(hashText(salt) >>> 8) % items.length];
}

/** Redraws a piece, a whole step and something else, where each can be. */
function redrawn(game: Game, drawn: Setup, index: number): Setup {
  const hands = handsOf(drawn).sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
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
