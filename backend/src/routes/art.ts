import type { FastifyInstance } from "fastify";
import { drawCover } from "../art/cover";
import { drawEmblem } from "../art/emblem";
import type { CatalogueEntry } from "../catalogue/gameFile";

/** Draws each picture when asked. No path from a request reaches the disk. */
export function artRoute(app: FastifyInstance, entries: readonly CatalogueEntry[]): void {
  const pictures = new Map<string, () => string>();
  for (const { game, cover, emblems } of entries) {
    pictures.set(`${game.id}.svg`, () => drawCover(cover));
    emblems.forEach((emblem, id) => pictures.set(`${game.id}/${id}.svg`, () => drawEmblem(emblem)));
  }

  app.get<{ Params: { "*": string } }>("/art/*", (request, reply) => {
    const draw = pictures.get(request.params["*"]);
    if (!draw) return reply.code(404).send({ error: "No such picture" });
    return reply
      .type("image/svg+xml")
      .header("cache-control", "public, max-age=86400")
      .send(draw());
  });
}
