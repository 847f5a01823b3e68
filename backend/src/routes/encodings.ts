import { createHash } from "node:crypto";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import type { FastifyReply } from "fastify";
import fresh from "fresh";

/** Best first. */
const COMPRESSIONS = ["br", "gzip"] as const;

/** The top level saves an eighth and takes over 20 times as long, which suits only a build. */
const BROTLI_QUALITY = 6;

type Copies = Partial<Record<(typeof COMPRESSIONS)[number], Buffer>>;

/** A body that is made once and sent many times. */
export interface Encoded extends Copies {
  plain: Buffer;
  etag: string;
}

export function withCopies(plain: Buffer, copies: Copies): Encoded {
  // Weak, since it stands for the content in any encoding.
  const etag = `W/"${createHash("sha256").update(plain).digest("base64url")}"`;
  return { ...copies, plain, etag };
}

export function encode(text: string): Encoded {
  const plain = Buffer.from(text);
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY,
    [constants.BROTLI_PARAM_SIZE_HINT]: plain.length,
  };
  // Copied, because even a tiny result of zlib's holds on to a 16 KB buffer.
  return withCopies(plain, {
    br: Buffer.from(brotliCompressSync(plain, { params })),
    gzip: Buffer.from(gzipSync(plain, { level: constants.Z_BEST_COMPRESSION })),
  });
}

/** Sends the smallest form that the client accepts, or 304 if the client has it already. */
export function sendEncoded(reply: FastifyReply, body: Encoded): FastifyReply {
  const offered = COMPRESSIONS.filter((compression) => body[compression]);
  const chosen = negotiate(reply.request.headers["accept-encoding"] ?? "", offered);
  reply.headers({ etag: body.etag, vary: "Accept-Encoding" });
  // Some clients add "no-cache" to every conditional request, which is meant for proxies.
  const condition = { "if-none-match": reply.request.headers["if-none-match"] };
  if (fresh(condition, { etag: body.etag })) return reply.code(304).send();
  return chosen
    ? reply.header("content-encoding", chosen).send(body[chosen])
    : reply.send(body.plain);
}
