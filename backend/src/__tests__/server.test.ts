import assert from "node:assert/strict";
import { after, test } from "node:test";
import { brotliDecompressSync, gunzipSync } from "node:zlib";
import { readGame } from "@randomizer/engine";
import sharp from "sharp";
import { loadCatalogue } from "../catalogue/loadCatalogue";
import { BUILT_IN_CATALOGUE } from "../paths";
import { createServer } from "../server";

const entries = loadCatalogue(BUILT_IN_CATALOGUE);
const server = createServer(entries);
after(() => server.close());

const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync };

for (const [accepted, encoding] of [
  ["gzip, deflate, br, zstd", "br"],
  ["gzip, deflate", "gzip"],
]) {
  const get = (url) => server.inject({ url, headers: { "accept-encoding": accepted } });

  test(`the catalogue comes in ${encoding}, under 50 KB, and is read back unchanged`, async () => {
    const { headers, rawPayload } = await get("/catalogue");
    assert.equal(headers["content-encoding"], encoding);
    assert.match(headers.vary, /Accept-Encoding/);
    assert.ok(rawPayload.length < 50_000);
    const { games } = JSON.parse(String(DECODERS[encoding](rawPayload)));
    assert.equal(
      JSON.stringify(games.map((game) => readGame(game).game)),
      JSON.stringify(entries.map(({ game }) => game))
    );
  });

  test(`a picture comes in ${encoding}`, async () => {
    const { coverUrl } = entries[0].game;
    const { headers, rawPayload } = await get(coverUrl);
    assert.equal(headers["content-encoding"], encoding);
    assert.equal(String(DECODERS[encoding](rawPayload)), (await server.inject(coverUrl)).body);
  });
}

test("the catalogue is open to any origin, and cannot be written", async () => {
  const { headers } = await server.inject({
    url: "/catalogue",
    headers: { origin: "https://example.org" },
  });
  assert.equal(headers["access-control-allow-origin"], "*");
  assert.equal((await server.inject({ method: "POST", url: "/catalogue" })).statusCode, 404);
});

test("a client that refuses gzip gets plain JSON, and one with the ETag gets 304", async () => {
  const first = await server.inject({
    url: "/catalogue",
    headers: { "accept-encoding": "gzip;q=0" },
  });
  assert.equal(first.json().games.length, entries.length);
  const { etag } = first.headers;
  for (const known of [etag, `"other", ${etag}`, "*"]) {
    const headers = { "if-none-match": known, "cache-control": "no-cache" };
    const again = await server.inject({ url: "/catalogue", headers });
    assert.deepEqual(
      [again.statusCode, again.body, again.headers["content-length"]],
      [304, "", undefined]
    );
  }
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
  const emblemUrls = entries.flatMap(({ game }) => game.components.map(({ imageUrl }) => imageUrl));
  await Promise.all(emblemUrls.map((url) => picture(url.replace(".webp", ".svg"))));
});

test("an emblem is a bitmap of 256 pixels, transparent outside its outline", async () => {
  const { headers, rawPayload } = await server.inject(entries[0].game.components[0].imageUrl);
  const { format, width, hasAlpha } = await sharp(rawPayload).metadata();
  assert.deepEqual(
    [headers["content-type"], format, width, hasAlpha],
    ["image/webp", "webp", 256, true]
  );
});

test("a picture is kept for good only under its current version", async () => {
  const { coverUrl, components } = entries[0].game;
  const caching = async (url) => (await server.inject(url)).headers["cache-control"];
  for (const url of [coverUrl, components[0].imageUrl]) {
    const [path] = url.split("?");
    assert.match(await caching(url), /max-age=31536000, immutable/);
    assert.equal(await caching(`${path}?v=other`), "no-cache");
    assert.equal(await caching(path), "no-cache");
  }
});

test("without a web app there is no page", async () => {
  assert.equal((await server.inject("/")).statusCode, 404);
});
