import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { Game } from "@randomizer/engine";
import type { FastifyInstance } from "fastify";

/** The reply never changes while the server runs, so it is encoded and hashed once. */
export function catalogueRoute(app: FastifyInstance, games: readonly Game[]): void {
  const plain = Buffer.from(JSON.stringify({ games }));
  const gzipped = gzipSync(plain, { level: 9 });
  const etag = `W/"${createHash("sha256").update(plain).digest("base64url")}"`;

  app.get("/catalogue", (request, reply) => {
    reply.type("application/json; charset=utf-8");
    reply.headers({ etag, "cache-control": "no-cache", vary: "Accept-Encoding" });
    const takesGzip = negotiate(request.headers["accept-encoding"] ?? "", ["gzip"]) === "gzip";
    return takesGzip ? reply.header("content-encoding", "gzip").send(gzipped) : reply.send(plain);
  });
}
