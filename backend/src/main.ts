import { existsSync } from "node:fs";
import { join } from "node:path";
import { loadCatalogue } from "./catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE, WEB_EXPORT } from "./paths";
import { createServer } from "./server";

const { HOST, PORT, CATALOGUE_DIR } = process.env;

try {
  const entries = loadCatalogue(CATALOGUE_DIR || BUILT_IN_CATALOGUE);
  const hasWebApp = existsSync(join(WEB_EXPORT, "index.html"));
  const server = createServer(entries, hasWebApp ? WEB_EXPORT : undefined);
  const address = await server.listen({ host: HOST || "127.0.0.1", port: Number(PORT || 3000) });
  console.log(`Serving ${entries.length} games at ${address}/catalogue`);
  console.log(hasWebApp ? `Open ${address}` : "There is no web app yet: npm start builds one.");
} catch (error) {
  console.error(`The server cannot start.\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
