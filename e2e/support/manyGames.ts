import type { Game } from "@randomizer/engine";
import { fixtureGames } from "../../backend/src/testing/standIn";

/** The built-in games, then renamed copies of them, up to `count`. */
export function manyGames(count: number): Game[] {
  const games = fixtureGames();
  const rounds = Array.from({ length: Math.ceil(count / games.length) }, (_, round) => round);
  return rounds
    .flatMap((round) => (round === 0 ? games : games.map((game) => copyOf(game, round))))
    .slice(0, count);
}

function copyOf(game: Game, round: number): Game {
  const gameId = `${game.id}-${round}`;
  return {
    ...game,
    id: gameId,
    title: `Volume ${round}: ${game.title}`,
    titleKo: `${game.titleKo} ${round}`,
    expansions: game.expansions.map((expansion) => ({ ...expansion, gameId })),
    components: game.components.map((component) => ({ ...component, gameId })),
  };
}
