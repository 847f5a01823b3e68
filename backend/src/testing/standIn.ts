import { setTimeout as sleep } from "node:timers/promises";
import type { Game } from "@randomizer/engine";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../paths";
import { createServer } from "../server";

/** How the stand-in answers `GET /catalogue`. With none set, it answers as the real server does. */
export interface Switches {
  delayMs?: number;
  /** Drops the connection without a reply. */
  fail?: boolean;
  status?: number;
  games?: readonly unknown[];
  /** Sent as it is, in place of the games. */
  body?: string;
}

export interface StandIn {
  url: string;
  /** Applies to each request that arrives from now on. */
  set(switches: Switches): void;
  close(): Promise<void>;
}

const entries = loadCatalogue(BUILT_IN_CATALOGUE);

/** A copy of the built-in games that a test may change. */
export function fixtureGames(): Game[] {
  return structuredClone(entries.map(({ game }) => game));
}

/** The real server on a free loopback port, with faults on demand. */
export async function startStandIn(webRoot?: string): Promise<StandIn> {
  let switches: Switches = {};
  const server = createServer(entries, webRoot);

  server.addHook("preHandler", async (request, reply) => {
    if (request.routeOptions.url !== "/catalogue") return;
    const { delayMs, fail, status, games, body = games && JSON.stringify({ games }) } = switches;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (fail) return reply.hijack().raw.destroy();
    if (status) return reply.code(status).send({ error: "Switched to fail" });
    if (body !== undefined) return reply.header("cache-control", "no-store").send(body);
  });

  return {
    url: await server.listen({ host: "127.0.0.1", port: 0 }),
    set: (next) => {
      switches = next;
    },
    close: () => server.close(),
  };
}
