import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { gunzipSync } from "node:zlib";
import { readGame } from "@randomizer/engine";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../paths";
import { createServer } from "../server";

const folder = mkdtempSync(join(tmpdir(), "web-"));
mkdirSync(join(folder, "web"));
writeFileSync(join(folder, "web", "index.html"), "the app");
writeFileSync(join(folder, "secret.txt"), "the secret");

const entries = loadCatalogue(BUILT_IN_CATALOGUE);
const server = createServer(entries, join(folder, "web"));
after(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test("the catalogue is gzipped under 50 KB, open to any origin, and read back unchanged", async () => {
  const { headers, rawPayload } = await server.inject({
    url: "/catalogue",
    headers: { "accept-encoding": "br, gzip", origin: "https://example.org" },
  });
  assert.equal(headers["access-control-allow-origin"], "*");
  assert.ok(rawPayload.length < 50_000);
  const { games } = JSON.parse(String(gunzipSync(rawPayload)));
  assert.equal(
    JSON.stringify(games.map((game) => readGame(game).game)),
    JSON.stringify(entries.map(({ game }) => game))
  );
});

test("a client that refuses gzip gets plain JSON, and one with the ETag gets 304", async () => {
  const first = await server.inject({
    url: "/catalogue",
    headers: { "accept-encoding": "gzip;q=0" },
  });
  assert.equal(first.json().games.length, entries.length);
  const again = await server.inject({
    url: "/catalogue",
    headers: { "if-none-match": first.headers.etag },
  });
  assert.deepEqual([again.statusCode, again.body], [304, ""]);
});

test("every cover and emblem is drawn, and no two covers are alike", async () => {
  const picture = async (url) => {
    const { headers, body } = await server.inject(url);
    assert.equal(headers["content-type"], "image/svg+xml", url);
    assert.doesNotMatch(body, /NaN|undefined|currentColor/, url);
    return body;
  };
  const covers = await Promise.all(entries.map(({ game }) => picture(game.coverUrl)));
  assert.equal(new Set(covers).size, entries.length);
  await Promise.all(
    entries.flatMap(({ game }) => game.components.map(({ imageUrl }) => picture(imageUrl)))
  );
});

test("deep links get the app, and nothing can be written", async () => {
  for (const url of [
    "/",
    "/game/scythe/exclusions",
    "/settings",
    "/subscribe",
    "/s/abc.",
    "/s/abc%E0%",
    `/s/${"a".repeat(9000)}`,
  ]) {
    assert.equal((await server.inject(url)).body, "the app", url);
  }
  assert.equal((await server.inject({ method: "POST", url: "/catalogue" })).statusCode, 404);
});

test("nothing outside the web folder and the artwork is served", async () => {
  const { hostname, port } = new URL(await server.listen({ host: "127.0.0.1", port: 0 }));
  for (const path of [
    "/../secret.txt",
    "/%2e%2e/secret.txt",
    "/..%2fsecret.txt",
    "/..%5csecret.txt",
    "/art/../../secret.txt",
    "/art/scythe.json",
    "/art/constructor",
    "/index.html%00",
  ]) {
    // A raw request, since URL parsers would tidy these paths before sending them.
    const { statusCode } = await new Promise((resolve) => get({ hostname, port, path }, resolve));
    assert.ok(statusCode >= 400 && statusCode < 500, `${path} gave ${statusCode}`);
  }
});

test("the server starts without a web export", async () => {
  const bare = createServer(entries);
  assert.deepEqual(
    [(await bare.inject("/catalogue")).statusCode, (await bare.inject("/")).statusCode],
    [200, 404]
  );
});
