import type { FastifyInstance } from "fastify";
import { sendEncoded } from "./encodings";
import { readWebFiles } from "./webFiles";

const ASSET_FOLDER = /^\/(?:_expo|assets|generated|\.well-known)\//;
const FILE_EXTENSION = /\.(?:css|gif|ico|jpe?g|js|json|map|png|svg|ttf|txt|webp|woff2?|xml)$/i;
const SHARE_LINK = /^\/s\//i;

/** Every address that names no file gets the app's one page, which then reads the path. */
export function webAppRoute(app: FastifyInstance, root: string): void {
  const files = readWebFiles(root);
  const page = files.get("/index.html");

  app.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const path = `/${request.params["*"]}`;
    const file = files.get(path) ?? (namesAFile(path) ? undefined : page);
    if (!file) return reply.callNotFound();
    return sendEncoded(reply.headers(file.headers), file.body);
  });
}

function namesAFile(path: string): boolean {
  // A share link may arrive with any text after its token.
  return ASSET_FOLDER.test(path) || (FILE_EXTENSION.test(path) && !SHARE_LINK.test(path));
}
