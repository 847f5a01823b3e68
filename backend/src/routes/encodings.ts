import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";

/** Best first. */
const COMPRESSIONS = ["br", "gzip"] as const;
export type Compression = (typeof COMPRESSIONS)[number];

/** The top level saves an eighth and takes about 20 times as long, which suits only a build. */
const BROTLI_QUALITY = 6;

export function compress(plain: Buffer, compression: Compression): Buffer {
  if (compression === "gzip") return gzipSync(plain, { level: constants.Z_BEST_COMPRESSION });
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY,
    [constants.BROTLI_PARAM_SIZE_HINT]: plain.length,
  };
  return brotliCompressSync(plain, { params });
}

/** Sends the smallest form that the client accepts, or `plain` if `compressed` has none. */
export function sendEncoded(
  reply: FastifyReply,
  plain: Buffer,
  compressed: (compression: Compression) => Buffer | undefined
): FastifyReply {
  const accepted = negotiate(reply.request.headers["accept-encoding"] ?? "", [...COMPRESSIONS]);
  const body = accepted && compressed(accepted);
  reply.header("vary", "Accept-Encoding");
  return body ? reply.header("content-encoding", accepted).send(body) : reply.send(plain);
}
