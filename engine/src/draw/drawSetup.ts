import type { Game } from "../model/game";
import { isSeed } from "../model/primitives";
import type { Problem } from "../model/problem";
import type { SetupSettings } from "../model/setup";
import { dealChain } from "./chains";
import { type Draw, finish } from "./finish";
import type { Deal } from "../model/plan";
import { blockedBy, prepare, type Prepared } from "./prepare";

/** Every reason why these settings cannot be drawn. If there is none, every seed succeeds. */
export function checkSettings(game: Game, settings: SetupSettings): Problem[] {
  const prepared = prepare(game, settings);
  return prepared.ok ? [] : prepared.problems;
}

export function drawSetup(game: Game, settings: SetupSettings, seed: number): Draw {
  const prepared = prepare(game, settings);
  return prepared.ok ? drawPrepared(prepared, seed) : prepared;
}

export function drawPrepared(prepared: Prepared, seed: number): Draw {
  if (!isSeed(seed)) return blockedBy({ kind: "badSeed" });
  const deal: Deal = new Map();
  for (const chain of prepared.chains) dealChain(chain, deal, seed);
  return finish(prepared, deal, { seed: seed >>> 0, edits: [] });
}
