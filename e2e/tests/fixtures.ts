import { cpSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test as base, expect } from "@playwright/test";
import { drawSetup, encodeShare, settingsFor } from "@randomizer/engine";
import { BUILT_IN_CATALOGUE, WEB_EXPORT } from "../../backend/src/paths";
import { fixtureGames, startStandIn } from "../../backend/src/testing/standIn";
import { startRealServer } from "../support/realServer";
import { App } from "./app";

export { expect, fixtureGames };

export const gameOf = (id) => fixtureGames().find((game) => game.id === id);
/** A link to a setup of this game, with its default settings but for those given. */
export const pathFor = (game, settings = {}, seed = 4242) =>
  `/s/${encodeShare(drawSetup(game, { ...settingsFor(game), ...settings }, seed).setup)}`;
export const topOf = async (locator) => Math.round((await locator.boundingBox()).y);
export const idsOfType = (gameId, type) =>
  gameOf(gameId).components.flatMap((piece) => (piece.type === type ? [piece.id] : []));

/** Tests against the real backend. Any uncaught error in the page fails the test. */
export const test = base.extend({
  backend: [
    async ({}, use) => {
      const server = await startRealServer();
      await use(server);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
  app: async ({ page }, use) => {
    const errors = [];
    page.on("pageerror", ({ message }) => errors.push(message));
    await use(new App(page));
    expect(errors).toEqual([]);
  },

  /** Starts another real backend, on the built-in data files plus this one. */
  serveWithFile: async ({}, use, { outputDir }) => {
    let server;
    await use(async (file) => {
      cpSync(BUILT_IN_CATALOGUE, outputDir, {
        recursive: true,
        filter: (path) => !path.includes("__tests__"),
      });
      writeFileSync(join(outputDir, `${file.id}.json`), JSON.stringify(file));
      server = await startRealServer(outputDir);
      return server.url;
    });
    server?.close();
  },
});

/** Tests against a stand-in of their own, whose faults they can switch on. */
export const faultTest = test.extend({
  webRoot: [WEB_EXPORT, { option: true }],
  server: async ({ webRoot }, use) => {
    const server = await startStandIn(webRoot);
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
});
