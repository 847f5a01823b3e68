import compress from "@fastify/compress";
import serveStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** The app's own addresses. They all get its one page, which then reads the path. */
const SCREEN_PATHS = ["/game/*", "/s", "/settings", "/subscribe"];

export async function webAppRoutes(
  app: FastifyInstance,
  { root }: { root: string }
): Promise<void> {
  await app.register(compress);
  await app.register(serveStatic, { root });
  for (const path of SCREEN_PATHS) app.get(path, (_, reply) => reply.sendFile("index.html"));
}
