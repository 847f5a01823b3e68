import type { FastifyInstance } from "fastify";
import { drawCover } from "../art/cover";
import { drawEmblem } from "../art/emblem";
import type { CatalogueEntry } from "../catalogue/gameFile";
import { ASK_EACH_TIME, KEEP_FOR_GOOD } from "./caching";
import { encode, type Encoded, sendEncoded } from "./encodings";

/** Draws each picture when it is first asked for. No path from a request reaches the disk. */
export function artRoute(app: FastifyInstance, entries: readonly CatalogueEntry[]): void {
  const pictures = new Map<string, () => Encoded>();
  for (const { game, cover, emblems } of entries) {
    pictures.set(
      `${game.id}.svg`,
      drawnOnce(() => drawCover(cover))
    );
    emblems.forEach((emblem, id) =>
      pictures.set(
        `${game.id}/${id}.svg`,
        drawnOnce(() => drawEmblem(emblem))
      )
    );
  }
  const currentUrls = new Set(
    entries.flatMap(({ game }) => [
      game.coverUrl,
      ...game.components.map(({ imageUrl }) => imageUrl),
    ])
  );

  app.get<{ Params: { "*": string } }>("/art/*", (request, reply) => {
    const picture = pictures.get(request.params["*"]);
    if (!picture) return reply.callNotFound();
    // Any other version gets today's picture too, which must not be kept under that address.
    const caching = currentUrls.has(request.url) ? KEEP_FOR_GOOD : ASK_EACH_TIME;
    reply.type("image/svg+xml").header("cache-control", caching);
    return sendEncoded(reply, picture());
  });
}

function drawnOnce(draw: () => string): () => Encoded {
  let picture: Encoded | undefined;
  return () => (picture ??= encode(draw()));
}
