import cors from "@fastify/cors";
import etag from "@fastify/etag";
import Fastify, { type FastifyInstance } from "fastify";
import type { CatalogueEntry } from "./catalogue/gameFile";
import { artRoute } from "./routes/art";
import { catalogueRoute } from "./routes/catalogue";
import { webAppRoutes } from "./routes/webApp";

/** Without `webRoot` the server offers only the catalogue and its artwork. */
export function createServer(
  entries: readonly CatalogueEntry[],
  webRoot?: string
): FastifyInstance {
  const app = Fastify({
    forceCloseConnections: true,
    // The app reads a link's token itself, so stray text after it must not fail the request.
    rewriteUrl: ({ url = "/" }) => (url.startsWith("/s/") ? "/s" : url),
  });
  app.register(cors, { methods: ["GET", "HEAD"] });
  app.register(etag);
  app.addHook("onRequest", async (_, reply) => {
    reply.header("x-content-type-options", "nosniff");
  });

  catalogueRoute(
    app,
    entries.map(({ game }) => game)
  );
  artRoute(app, entries);
  if (webRoot) app.register(webAppRoutes, { root: webRoot });
  return app;
}
