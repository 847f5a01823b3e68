import cors from "@fastify/cors";
import Fastify, { type FastifyInstance } from "fastify";
import type { CatalogueEntry } from "./catalogue/gameFile";
import { artRoute } from "./routes/art";
import { catalogueRoute } from "./routes/catalogue";
import { webAppRoute } from "./routes/webApp";

/** Without `webRoot` the server offers only the catalogue and its artwork. */
export function createServer(
  entries: readonly CatalogueEntry[],
  webRoot?: string
): FastifyInstance {
  const app = Fastify({
    forceCloseConnections: true,
    rewriteUrl: ({ url = "/" }) => decodable(url),
  });
  app.register(cors, { methods: ["GET", "HEAD"] });
  app.addHook("onRequest", async (_, reply) => {
    reply.header("x-content-type-options", "nosniff");
  });

  catalogueRoute(
    app,
    entries.map(({ game }) => game)
  );
  artRoute(app, entries);
  if (webRoot) webAppRoute(app, webRoot);
  return app;
}

/** The router refuses a broken escape, as in a link that was cut short. The app can explain it. */
function decodable(url: string): string {
  try {
    decodeURIComponent(url);
    return url;
  } catch {
    return url.replaceAll("%", "%25");
  }
}
