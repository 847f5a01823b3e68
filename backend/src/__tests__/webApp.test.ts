import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { createServer } from "../server";

const HASH = "0123456789abcdef0123456789abcdef";
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const FONT = `/generated/Manrope.${HASH}.woff2`;

const folder = mkdtempSync(join(tmpdir(), "web-"));
for (const [path, content] of Object.entries({
  "secret.txt": "the secret",
  "web/index.html": "the app",
  "web/.well-known/apple-app-site-association": "{}",
  "web/favicon.ico": "the icon",
  [`web${BUNDLE}`]: "plain code",
  [`web${BUNDLE}.br`]: "brotli code",
  [`web${BUNDLE}.gz`]: "gzip code",
  [`web${FONT}`]: "the font",
})) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}

const server = createServer([], join(folder, "web"));
after(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test("a file comes in the best encoding that the client accepts and the build made", async () => {
  for (const [url, accepted, encoding, body] of [
    [BUNDLE, "gzip, deflate, br, zstd", "br", "brotli code"],
    [BUNDLE, "gzip, deflate", "gzip", "gzip code"],
    [BUNDLE, "br;q=0, gzip", "gzip", "gzip code"],
    [BUNDLE, "identity", undefined, "plain code"],
    [FONT, "gzip, br", undefined, "the font"],
  ]) {
    const reply = await server.inject({ url, headers: { "accept-encoding": accepted } });
    assert.deepEqual([reply.headers["content-encoding"], reply.body], [encoding, body], accepted);
    assert.match(reply.headers.vary, /Accept-Encoding/);
  }
});

test("hashed files are kept for good, and the others are checked on every visit", async () => {
  const forGood = "public, max-age=31536000, immutable";
  for (const [url, type, caching] of [
    [BUNDLE, "text/javascript; charset=utf-8", forGood],
    [FONT, "font/woff2", forGood],
    ["/", "text/html; charset=utf-8", "no-cache"],
    [`/game/x-${HASH}.y`, "text/html; charset=utf-8", "no-cache"],
    ["/favicon.ico", "image/vnd.microsoft.icon", "no-cache"],
  ]) {
    const { headers } = await server.inject(url);
    assert.deepEqual([headers["content-type"], headers["cache-control"]], [type, caching], url);
    const again = await server.inject({ url, headers: { "if-none-match": headers.etag } });
    assert.deepEqual([again.statusCode, again.body], [304, ""], url);
  }
});

test("any address that a person could mean gets the app", async () => {
  for (const url of [
    "/",
    "/game",
    "/game/scythe/exclusions",
    "/game/scythe.",
    "/settings/",
    "/Settings?from=chat.png",
    "/S/1_SCYTHE_1_2A_1KB",
    "/s/abc.",
    "/s/abc%20see%20map.png",
    "/s/abc%E0%",
    `/s/${"a".repeat(9000)}`,
    "/no/such/page.html",
    "/%",
    "/game/%E0%A4?%",
    "/%EA%B2%8C%EC%9E%84",
  ]) {
    const { statusCode, body } = await server.inject(url);
    assert.deepEqual([statusCode, body], [200, "the app"], url);
  }
});

test("a missing asset or picture is a 404 that no cache keeps", async () => {
  for (const url of [
    BUNDLE.replace("0123", "3210"),
    `${BUNDLE}.br`,
    "/assets/missing",
    "/assets/%E0%",
    "/apple-touch-icon.png",
    "/robots.txt",
    "/art/missing.svg?v=1",
    "/art/constructor",
    "/art/%E0%",
  ]) {
    const { statusCode, headers } = await server.inject(url);
    assert.deepEqual([statusCode, headers["cache-control"]], [404, undefined], url);
  }
});

test("nothing outside the web folder is served", async () => {
  const { hostname, port } = new URL(await server.listen({ host: "127.0.0.1", port: 0 }));
  for (const path of [
    "/../secret.txt",
    "/%2e%2e/secret.txt",
    "/..%2fsecret.txt",
    "/..%5csecret.txt",
    "/art/../../secret.txt",
    "/s/../../secret.txt",
    "/../secret.txt%00",
  ]) {
    // A raw request, since URL parsers would tidy these paths before sending them.
    const reply = await new Promise((resolve) => get({ hostname, port, path }, resolve));
    assert.ok(reply.statusCode < 500, path);
    assert.doesNotMatch(await text(reply), /the secret/, path);
  }
});

test("the files for app links are JSON where the build has them, and never the app's page", async () => {
  const { headers, body } = await server.inject("/.well-known/apple-app-site-association");
  assert.deepEqual([headers["content-type"], body], ["application/json", "{}"]);
  assert.equal((await server.inject("/.well-known/other")).statusCode, 404);
});
