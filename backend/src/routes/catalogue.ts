import type { Game } from "@randomizer/engine";
import type { FastifyInstance } from "fastify";
import { ASK_EACH_TIME, etagOf } from "./caching";
import { compress, sendEncoded } from "./encodings";

/** The reply never changes while the server runs, so it is encoded and hashed once. */
export function catalogueRoute(app: FastifyInstance, games: readonly Game[]): void {
  const plain = Buffer.from(JSON.stringify({ games }));
  const compressed = { br: compress(plain, "br"), gzip: compress(plain, "gzip") };
  const headers = { etag: etagOf(plain), "cache-control": ASK_EACH_TIME };

  app.get("/catalogue", (_, reply) => {
    reply.type("application/json; charset=utf-8").headers(headers);
    return sendEncoded(reply, plain, (compression) => compressed[compression]);
  });
}
