import type { Game } from "@randomizer/engine";
import type { FastifyInstance } from "fastify";
import { ASK_EACH_TIME } from "./caching";
import { encode, sendEncoded } from "./encodings";

/** The reply never changes while the server runs, so it is encoded and hashed once. */
export function catalogueRoute(app: FastifyInstance, games: readonly Game[]): void {
  const body = encode(JSON.stringify({ games }));
  app.get("/catalogue", (_, reply) => {
    reply.type("application/json; charset=utf-8").header("cache-control", ASK_EACH_TIME);
    return sendEncoded(reply, body);
  });
}
