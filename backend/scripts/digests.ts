import {
  drawSetup,
  encodeShare,
  findClashes,
  type Game,
  hashText,
  openShare,
  rotateSector,
  settingsFor,
  type SetupSettings,
} from "@randomizer/engine";

// This file also runs on Hermes, so it keeps to what the engine may use.

/** Goes through every player count, with boxes switched off and pieces excluded as the index says. */
function variedSettings(game: Game, index: number): SetupSettings {
  const oneIn = (chance: number, items: { id: string }[]): string[] =>
    items.map(({ id }) => id).filter((id) => (hashText(`${id} ${index}`) >>> 8) % chance === 0);
  return settingsFor(game, {
    playerCount: game.minPlayers + (index % (game.maxPlayers - game.minPlayers + 1)),
    disabledExpansionIds: oneIn(3, game.expansions),
    excludedComponentIds: oneIn(12, game.components),
  });
}

/** One number for everything that the engine makes of a game over many seeds and settings. */
export function drawDigest(game: Game, seedCount: number): number {
  let digest = 0;
  for (let index = 0; index < seedCount; index++) {
    const draw = drawSetup(game, variedSettings(game, index), hashText(`seed ${index}`));
    const turned = draw.ok && rotateSector(draw.setup, index % 7);
    const shared = turned && [
      encodeShare(turned),
      findClashes(turned),
      openShare(encodeShare(turned), [game]),
    ];
    digest = hashText(JSON.stringify([digest, draw, shared]));
  }
  return digest;
}
