import { existsSync } from "node:fs";
import { join } from "node:path";
import type { FastifyInstance } from "fastify";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { createServer } from "../server";
import type { Settings } from "./settings";

/** Starts the server, and prints where it is. */
export async function serve(
  { host, port, catalogueDir }: Settings,
  webRoot: string
): Promise<FastifyInstance> {
  const entries = loadCatalogue(catalogueDir);
  const hasWebApp = existsSync(join(webRoot, "index.html"));
  const server = createServer(entries, hasWebApp ? webRoot : undefined);
  const address = await server.listen({ host, port });
  console.log(`Serving ${entries.length} games at ${address}/catalogue`);
  console.log(hasWebApp ? `Open ${address}` : "There is no web app yet: npm start builds one.");
  return server;
}
