import { expect, fixtureGames, gameOf, faultTest as test } from "./fixtures";

const withScythe = (change) => ({
  games: fixtureGames().flatMap((game) => (game.id === "scythe" ? change(game) : game)),
});

/** Leaves a cache, a favorite and a result behind, and returns all that is stored. */
async function useOnce(app) {
  await app.page.goto("/");
  await app.press(app.star("Scythe"));
  await app.openGame("scythe");
  await app.randomize();
  return lasting(app);
}

async function lasting(app) {
  return Object.entries(await app.storage())
    .filter(([key]) => !/entitlement|fetchedAt/.test(key))
    .sort();
}

test("a Wi-Fi login page leaves the cache and the user's state alone", async ({
  page,
  app,
  server,
}) => {
  const before = await useOnce(app);
  server.set({ body: "<!doctype html><title>Sign in</title>" });
  await page.reload();
  await expect(app.byId("result")).toBeVisible();
  await app.tap("Randomize");
  await expect(page.getByRole("alert")).toContainText("You're offline");
  expect(await lasting(app)).toEqual(before);

  server.set({});
  await app.randomize();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("with a hanging server Retry shows progress, and Randomize does not wait for the dead request", async ({
  page,
  app,
  server,
}) => {
  await useOnce(app);
  server.set({ status: 500 });
  await page.reload();
  await expect(app.text("No connection")).toBeVisible();
  server.set({ delayMs: 60_000 });
  await app.tap("Retry");
  const spinner = app.button("Retry").locator("[role=progressbar]");
  await expect.soft(spinner).toBeVisible({ timeout: 1000 });
  server.set({});
  await app.randomize();
  await expect(app.text("You're offline")).toHaveCount(0);
});

test("a game of a newer edition asks for an update alone, and its saved result still reads", async ({
  page,
  app,
  server,
}) => {
  await useOnce(app);
  const picture = await app.picture();
  server.set(withScythe((game) => ({ ...game, ruleset: "recipe@99" })));
  await page.reload();
  await expect(app.text("This game needs a newer version of the app.")).toBeVisible();
  expect(await app.picture()).toEqual(picture);
  await app.back();
  await expect(app.text("Update the app")).toHaveCount(1);
});

test("with no cache, Home asks to connect, and Retry loads the games", async ({
  page,
  app,
  server,
}) => {
  server.set({ status: 500 });
  await page.goto("/");
  await expect(app.text("Connect to the internet to load games")).toBeVisible();
  server.set({});
  await app.tap("Retry");
  await expect(app.byId("game-gaia-project")).toBeVisible();
});

test("losing the network shows a strip but still draws, and regaining it refetches", async ({
  page,
  context,
  app,
  server,
}) => {
  // netinfo reads these, and a machine with only a loopback interface would report no network.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "connection", { value: undefined });
    Object.defineProperty(navigator, "onLine", { value: true, writable: true });
  });
  const setOnline = async (isOnline) => {
    await context.setOffline(!isOnline);
    await page.evaluate(
      (value) => dispatchEvent(new Event((navigator.onLine = value) ? "online" : "offline")),
      isOnline
    );
  };
  await useOnce(app);
  await setOnline(false);
  await expect(app.text("No connection")).toBeVisible();
  await app.randomize();
  server.set(withScythe((game) => ({ ...game, title: "Scythe II" })));
  await setOnline(true);
  await expect(page.getByRole("heading", { name: "Scythe II" })).toBeVisible();
  await expect(app.text("No connection")).toHaveCount(0);
});

test("a double tap during the first fetch waits for it, and draws once from the new data", async ({
  page,
  app,
  server,
}) => {
  await useOnce(app);
  server.set(withScythe((game) => ({ ...game, dataVersion: 99 })));
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route("/catalogue", (route) => released.then(() => route.continue()));
  await page.reload();
  await app.button("Randomize").dblclick();
  release();
  await expect.poll(async () => (await app.result("scythe")).dataVersion).toBe(99);
  expect(await app.stored("randomizeCount")).toBe(2);
});

test("a broken game is skipped, or keeps its last good copy", async ({ page, app, server }) => {
  const broken = withScythe((game) => ({ ...game, components: "none" }));
  server.set(broken);
  await page.goto("/game/scythe");
  await expect(app.text("This game isn't in the catalogue")).toBeVisible();

  server.set({});
  const before = await useOnce(app);
  server.set(broken);
  await page.reload();
  await app.randomize();
  expect(await lasting(app)).toEqual(
    expect.arrayContaining(before.filter(([key]) => key.startsWith("catalogue")))
  );
});

test("a game with an unknown ruleset asks for an update", async ({ page, app, server }) => {
  server.set(withScythe((game) => ({ ...game, ruleset: "future", components: 7 })));
  await page.goto("/");
  await expect(app.byId("game-scythe")).toContainText("Update the app");
  await app.openGame("scythe");
  await expect(app.text("This game needs a newer version of the app.")).toBeVisible();
});

test("a removed game's favorite and result are there when it returns", async ({
  page,
  app,
  server,
}) => {
  const before = await useOnce(app);
  server.set(withScythe(() => []));
  await page.reload();
  await app.tap("Go to Home");
  await expect(app.games.first()).toContainText("Age of Innovation");
  server.set({});
  await page.reload();
  await expect(app.games.first()).toContainText("Scythe");
  await expect.poll(() => lasting(app)).toEqual(before);
});

test("a result whose piece was removed is marked, not redrawn, and a new box starts off beside one that is", async ({
  page,
  app,
  server,
}) => {
  await useOnce(app);
  const result = await app.result("scythe");
  const [removedId] = result.sections[0].componentIds;
  await app.press(app.switch("The Wind Gambit"));
  server.set(
    withScythe((game) => ({
      ...game,
      dataVersion: game.dataVersion + 1,
      expansions: [...game.expansions, { id: "new", gameId: "scythe", name: "New Box" }],
      components: game.components.filter(({ id }) => id !== removedId),
    }))
  );
  await page.reload();
  await app.showAll();
  await expect(app.text("Drawn with older game data")).toBeVisible();
  await expect(app.pieces("structureBonus")).toContainText("No longer in the catalogue");
  await expect(app.byId("list")).not.toContainText(removedId);
  await expect(app.switch("New Box")).not.toBeChecked();
  await expect(app.switch("The Wind Gambit")).not.toBeChecked();
  expect(await app.result("scythe")).toEqual(result);
  await app.tap("Share");
  await expect(app.text("No link can show a setup from older game data")).toBeVisible();
});

test("markup and template syntax in the catalogue stay text", async ({ page, app, server }) => {
  const text = '<img src=x onerror="throw 1"> {{title}} $t(app.name) $& (a+)*';
  const game = gameOf("dice-throne");
  server.set({
    games: [
      {
        ...game,
        title: text,
        components: game.components.map((piece) => ({ ...piece, name: text })),
      },
    ],
  });
  await page.goto("/");
  await page.getByRole("textbox").fill("<img src=x");
  await expect(page.getByRole("checkbox")).toHaveAccessibleName(`Favorite: ${text}`);
  await app.openGame(game.id);
  await app.randomize();
  await expect(app.byId("seat-1")).toContainText(text);
});

/** Reloads with the catalogue held back, and returns how to let it through. */
async function reloadSlowly(page) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  await page.route("/catalogue", (route) => released.then(() => route.continue()));
  await page.reload({ waitUntil: "commit" });
  return release;
}

test("Randomize and then Back during a slow fetch replaces nothing", async ({ page, app }) => {
  await useOnce(app);
  const before = await app.history("scythe");
  const release = await reloadSlowly(page);
  await app.tap("Randomize");
  await app.back();
  const reply = page.waitForResponse("/catalogue");
  release();
  await reply;
  await app.openGame("scythe");
  await expect(app.byId("seed")).toBeVisible();
  expect(await app.history("scythe")).toEqual(before);
});

test("a seed typed while a fetch is pending is drawn", async ({ page, app }) => {
  await useOnce(app);
  const release = await reloadSlowly(page);
  await app.tap("Randomize");
  await app.drawSeed(77);
  release();
  await expect(app.byId("seed")).toHaveText("Seed 77");
  expect((await app.history("scythe")).draws).toHaveLength(2);
});

test("offline, the card can be dismissed and Recent draws work; Retry ends the strip and brings the pictures", async ({
  page,
  app,
}) => {
  await useOnce(app);
  const first = await app.result("scythe");
  await app.randomize();
  await page.route(/\/(catalogue|art\/)/, (route) => route.abort("internetdisconnected"));
  await page.reload();
  await app.tap("Randomize");
  await app.tap("Dismiss");
  await expect(page.getByRole("alert")).toHaveCount(0);
  await app.tap("Recent draws");
  await app.press(app.byId("recent-draw").last());
  await expect(app.byId("seed")).toHaveText(`Seed ${first.seed}`);
  await app.press(app.pieces("faction").first());
  await app.tap("Redraw");
  await expect(page.getByRole("dialog")).toContainText("You're offline");
  await app.tap("Close");
  await expect(app.byId("seat-1").locator("img")).toHaveCount(0);

  await page.unrouteAll();
  await app.tap("Retry");
  await expect(app.text("No connection")).toHaveCount(0);
  await expect(app.byId("seat-1").locator("img").first()).toHaveJSProperty("naturalWidth", 256);
});

test("the strip goes by itself once the server is back", async ({ page, app, server }) => {
  await useOnce(app);
  server.set({ status: 500 });
  await page.clock.install();
  await page.reload();
  await expect(app.text("No connection")).toBeVisible();
  server.set({});
  await page.clock.fastForward(15_000);
  await expect(app.text("No connection")).toHaveCount(0);
});

test("an open app learns of a new game when it returns to the foreground", async ({
  page,
  app,
  server,
}) => {
  await page.goto("/");
  await expect(app.games.first()).toBeVisible();
  server.set(withScythe((game) => [game, { ...game, id: "aaa", title: "Aardvarks" }]));
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(app.games.first()).toContainText("Aardvarks");
});
