import type { Socket } from "node:net";
import { loadCatalogue } from "../../backend/src/catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE, RELEASE_WEB_EXPORT } from "../../backend/src/paths";
import { createServer } from "../../backend/src/server";

export interface WatchedServer {
  url: string;
  /** The addresses asked for since the last call. */
  takeRequests(): string[];
  /** Headers included. */
  bytesSent(): number;
  close(): Promise<void>;
}

/** The release app on the real server, which sees only what gets past the browser's cache. */
export async function startWatchedServer(acceptEncoding?: string): Promise<WatchedServer> {
  const app = createServer(loadCatalogue(BUILT_IN_CATALOGUE), RELEASE_WEB_EXPORT);
  const requests: string[] = [];
  const sockets: Socket[] = [];
  app.server.on("connection", (socket) => sockets.push(socket));
  app.addHook("onRequest", async ({ url, headers }) => {
    requests.push(url);
    if (acceptEncoding) headers["accept-encoding"] = acceptEncoding;
  });
  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    takeRequests: () => requests.splice(0),
    bytesSent: () => sockets.reduce((sum, { bytesWritten }) => sum + bytesWritten, 0),
    close: () => app.close(),
  };
}
