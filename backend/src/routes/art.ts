import type { FastifyInstance } from "fastify";
import { toWebp } from "../art/bitmap";
import { drawCover } from "../art/cover";
import { drawEmblem } from "../art/emblem";
import type { CatalogueEntry } from "../catalogue/gameFile";
import { ASK_EACH_TIME, KEEP_FOR_GOOD } from "./caching";
import { encode, type Encoded, sendEncoded, withCopies } from "./encodings";

interface Picture {
  type: string;
  body(): Promise<Encoded>;
}

/** Draws each picture when it is first asked for. No path from a request reaches the disk. */
export function artRoute(app: FastifyInstance, entries: readonly CatalogueEntry[]): void {
  const pictures = new Map<string, Picture>();
  const offer = (name: string, draw: () => string): void => {
    const asBitmap = async (): Promise<Encoded> => withCopies(await toWebp(draw()), {});
    pictures.set(`${name}.svg`, { type: "image/svg+xml", body: once(async () => encode(draw())) });
    pictures.set(`${name}.webp`, { type: "image/webp", body: once(asBitmap) });
  };
  for (const { game, cover, emblems } of entries) {
    offer(game.id, () => drawCover(cover));
    emblems.forEach((emblem, id) => offer(`${game.id}/${id}`, () => drawEmblem(emblem)));
  }
  const currentUrls = new Set(
    entries.flatMap(({ game }) => [
      game.coverUrl,
      ...game.components.map(({ imageUrl }) => imageUrl),
    ])
  );

  app.get<{ Params: { "*": string } }>("/art/*", async (request, reply) => {
    const picture = pictures.get(request.params["*"]);
    if (!picture) return reply.callNotFound();
    // Any other version gets today's picture too, which must not be kept under that address.
    const caching = currentUrls.has(request.url) ? KEEP_FOR_GOOD : ASK_EACH_TIME;
    reply.type(picture.type).header("cache-control", caching);
    return sendEncoded(reply, await picture.body());
  });
}

function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}
