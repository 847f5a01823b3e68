import { expect, gameOf, pathFor, faultTest as test } from "./fixtures";

const scythe = gameOf("scythe");
const newerScythe = { ...scythe, dataVersion: scythe.dataVersion + 1 };

test("a link opens with stray text after it, and when pasted into search inside a sentence", async ({
  page,
  app,
}) => {
  await page.goto(`${pathFor(scythe)}).%E0?token=other&utm_source=chat`);
  await expect(app.byId("seed")).toHaveText("Seed 4242");
  await app.back();
  await page
    .getByRole("textbox")
    .fill(`Tonight's setup: https://example.org${pathFor(scythe)}, bring snacks!`);
  await expect(app.byId("seed")).toHaveText("Seed 4242");
});

test("Open in setup asks before it overwrites a result", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.randomize();
  const own = await app.result("scythe");
  await page.goto(pathFor(scythe));
  await app.tap("Open in setup");
  await app.tap("Cancel");
  expect(await app.result("scythe")).toEqual(own);
  await app.tap("Open in setup");
  await app.tap("Replace");
  await expect(app.button("Randomize")).toBeVisible();
  await expect(app.byId("seed")).toHaveText("Seed 4242");
});

for (const [message, path] of [
  ["This link is damaged", pathFor(scythe).slice(0, -3)],
  ["This link is too long", `/s/${"a".repeat(8200)}`],
  ["This link is for an unknown game", pathFor({ ...scythe, id: "other" })],
  ["This device's game data is behind", pathFor(newerScythe)],
]) {
  test(`"${message}" has a way on`, async ({ page, app }) => {
    await page.goto(path);
    await expect(app.text(message)).toBeVisible();
    await app.tap("Go to Home");
    await expect(app.games.first()).toBeVisible();
  });
}

test("a link newer than the running app's data makes it refetch first", async ({
  page,
  app,
  server,
}) => {
  await page.goto("/");
  await expect(app.games.first()).toBeVisible();
  server.set({ games: [newerScythe] });
  await page.getByRole("textbox").fill(pathFor(newerScythe));
  await expect(app.byId("seed")).toHaveText("Seed 4242");
});

test("with no catalogue a link asks to connect, and opens on Retry", async ({
  page,
  app,
  server,
}) => {
  server.set({ fail: true });
  await page.goto(pathFor(scythe));
  await expect(app.text("Connect to the internet to open this link")).toBeVisible();
  server.set({});
  await app.tap("Retry");
  await expect(app.byId("seed")).toHaveText("Seed 4242");
});

test("a refused copy says so and shows the link", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.drawSeed(4242);
  await page.evaluate(
    () => (navigator.clipboard.writeText = () => Promise.reject(new Error("Refused")))
  );
  await app.tap("Share");
  await expect(page.getByRole("dialog", { name: "Couldn't copy the link" })).toContainText(
    pathFor(scythe)
  );
});

test("a link opens with its underscores escaped, or in capitals", async ({ page, app }) => {
  for (const path of [pathFor(scythe).replaceAll("_", "%5F"), pathFor(scythe).toUpperCase()]) {
    await page.goto(path);
    await expect(app.byId("seed")).toHaveText("Seed 4242");
  }
});

test("an address that is nearly right opens its screen, and any other has a way Home", async ({
  page,
  app,
}) => {
  for (const [path, text] of [
    ["/Settings/", "Language"],
    ["/game", "Ark Nova"],
    ["/game/scythe/?from=chat", "Randomize"],
    ["/%E0%", "There is no page"],
    ["/no/such/page", "There is no page"],
  ]) {
    await page.goto(path);
    await expect(app.text(text).first()).toBeVisible();
  }
  await app.tap("Go to Home");
  await expect(app.games.first()).toBeVisible();
});

test("Undo after Open in setup brings back the host's own result and settings", async ({
  page,
  app,
}) => {
  await page.goto("/game/scythe");
  await app.setPlayers(5);
  await app.randomize();
  const own = [await app.result("scythe"), await app.choices("scythe")];
  await page.goto(pathFor(scythe));
  await app.tap("Open in setup");
  await app.tap("Replace");
  await app.tap("Undo");
  await expect(app.text("Undone: opening the link")).toBeVisible();
  expect([await app.result("scythe"), await app.choices("scythe")]).toEqual(own);
});

test("an older link names its game, and its settings never sit above the host's result unexplained", async ({
  page,
  app,
}) => {
  await page.goto("/game/scythe");
  await app.setPlayers(3);
  await app.randomize();
  await page.goto(pathFor({ ...scythe, dataVersion: 1 }));
  await expect(app.text("its settings for Scythe")).toBeVisible();
  await app.tap("Open in setup");
  await app.tap("Replace");
  await expect(app.text("This result is your own earlier one")).toBeVisible();
  await expect(app.button("Use this result's settings")).toBeVisible();
});

test("Open in setup lists what it changes, also before any draw", async ({ page, app }) => {
  const unmatched = gameOf("unmatched");
  await page.goto("/game/unmatched");
  await app.setPlayers(4);
  await page.goto(pathFor(unmatched, { enabledExpansionIds: [unmatched.expansions[0].id] }));
  await app.tap("Open in setup");
  await expect(app.dialog.getByRole("listitem")).toContainText([
    "Players: 4 → 2",
    "25 expansions off",
  ]);
});

test("a link from newer data leads with Retry", async ({ page, app, server }) => {
  await page.goto(pathFor(newerScythe));
  await expect(app.button("Retry")).toHaveCSS("background-image", /gradient/);
  await expect(app.button("Open in setup")).toHaveCSS("background-image", "none");
  server.set({ games: [newerScythe] });
  await app.tap("Retry");
  await expect(app.byId("seed")).toHaveText("Seed 4242");
});

test("with an old cache and a slow server, a link shows no setup that it must withdraw", async ({
  page,
  app,
  server,
}) => {
  await page.goto("/");
  await expect(app.games.first()).toBeVisible();
  await page.addInitScript(() => {
    new MutationObserver(
      () => (window.sawSetup ||= Boolean(document.querySelector('[data-testid="seed"]')))
    ).observe(document, { childList: true, subtree: true });
  });
  server.set({ games: [newerScythe], delayMs: 1500 });
  await page.goto(pathFor(scythe));
  await expect(app.text("made with older game data")).toBeVisible();
  expect(await page.evaluate(() => window.sawSetup)).toBe(false);
});

test("a link's exclusions are in plain sight, however many", async ({ page, app }) => {
  const unmatched = gameOf("unmatched");
  const fighters = unmatched.components.filter(({ type }) => type === "fighter").slice(0, 20);
  await page.goto(pathFor(unmatched, { excludedComponentIds: fighters.map(({ id }) => id) }));
  await expect(app.text(/^Excluded:/)).toContainText(fighters[19].name);
});
