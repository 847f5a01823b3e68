import { App } from "./app";
import { expect, gameOf, test } from "./fixtures";

test("Undo takes back only a sector's turn, says so, and works after a restart", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.randomize();
  const first = await app.result("gaia-project");
  await app.randomize();
  const second = await app.result("gaia-project");
  await app.press(app.byId("sector-3"));
  await page.reload();
  await app.tap("Undo");
  await expect(app.text("Undone: the turn of the map")).toBeVisible();
  expect(await app.result("gaia-project")).toEqual(second);
  await app.tap("Undo");
  expect(await app.result("gaia-project")).toEqual(first);
});

test("a setup from noon comes back after more draws and a restart, and its seed copies", async ({
  page,
  app,
}) => {
  await page.goto("/game/scythe");
  await app.setPlayers(4);
  await app.drawSeed(1200);
  await app.setPlayers(2);
  await app.press(app.switch("The Wind Gambit"));
  for (let draw = 1; draw <= 3; draw++) await app.randomize();
  await page.reload();
  await app.tap("Recent draws");
  await expect(app.byId("recent-draw")).toContainText([
    /2 players/,
    /2 players/,
    /2 players/,
    /\d:\d\d.*4 players\w+.*, /,
  ]);
  await app.press(app.byId("recent-draw").last());
  await expect(app.byId("summary")).toHaveText("4 players · All expansions");
  await app.tap("Seed 1200. Copy");
  await expect(app.text("Seed copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("1200");
});

test("looking at an old Unmatched draw leaves the host's two boxes the only ones on", async ({
  page,
  app,
}) => {
  await page.goto("/game/unmatched");
  await app.drawSeed(1);
  await app.tap("None");
  await app.press(app.switch("Cobble & Fog"));
  await app.press(app.switch("Robin Hood vs. Bigfoot"));
  await app.exclude([gameOf("unmatched").components.find(({ name }) => name === "Dracula").id]);
  await app.drawSeed(2);
  const choices = await app.choices("unmatched");
  await app.tap("Recent draws");
  await app.press(app.byId("recent-draw").last());
  await expect(app.byId("seed")).toHaveText("Seed 1");
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(2);
  expect(await app.choices("unmatched")).toEqual(choices);
});

test("two tabs keep each other's changes, and show them", async ({ page, app, context }) => {
  const other = new App(await context.newPage());
  for (const tab of [page, other.page]) await tab.goto("/game/scythe");
  await other.exclude(["faction-albion"]);
  await app.setPlayers(3);
  await expect(other.byId("player-count")).toHaveText("3");
  expect(await app.choices("scythe")).toMatchObject({
    playerCount: 3,
    excludedComponentIds: ["faction-albion"],
  });
});

test("an exclusion follows its tile when The Lost Fleet revises it", async ({ page, app }) => {
  await page.goto("/game/gaia-project");
  await app.press(app.switch("The Lost Fleet"));
  await app.exclude(["final-planet-types"]);
  await app.press(app.switch("The Lost Fleet"));
  await app.randomize();
  expect((await app.result("gaia-project")).settings.excludedComponentIds).toEqual([
    "final-planet-types-revised",
  ]);
});

test("a seed typed while a shortage blocks is kept", async ({ page, app }) => {
  await page.goto("/game/dice-throne");
  await app.tap("None");
  await app.drawSeed(77);
  await expect(page.getByRole("dialog")).toContainText("Not enough heroes left");
  await app.tap("Cancel");
  await app.tap("All");
  await app.tap("Use a seed");
  await app.tap("Draw");
  await expect(app.byId("seed")).toHaveText("Seed 77");
});

test.describe("the second half of a double tap presses nothing new", () => {
  test("in the seed dialog", async ({ page, app }) => {
    await page.goto("/game/gaia-project");
    await app.randomize();
    await app.tap("Use a seed");
    await page.getByRole("textbox", { name: "Seed" }).fill("7");
    await app.doubleTap(app.button("Draw"));
    await expect(app.byId("seed")).toHaveText("Seed 7");
    const { mapLayout, drawnRotations } = await app.result("gaia-project");
    expect(mapLayout.map(({ rotation }) => rotation)).toEqual(drawnRotations);
  });

  test("on a star, whose row moves and says where to", async ({ page, app }) => {
    await page.goto("/");
    await app.doubleTap(app.star("Gaia Project"));
    await expect(app.text("Gaia Project is now in Favorites")).toBeVisible();
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(1);
  });

  test("on a switch that brings a line of text", async ({ page, app }) => {
    await page.goto("/game/spirit-island");
    await app.setPlayers(6);
    await app.doubleTap(app.switch(/^Jagged Earth/));
    expect((await app.choices("spirit-island")).disabledExpansionIds).toEqual([]);
  });

  test("on Close ad and Back", async ({ page, app }) => {
    await page.goto("/game/dice-throne");
    for (let draw = 1; draw <= 5; draw++) await app.randomize();
    await app.doubleTap(app.button("Close ad"));
    await expect(app.star("Dice Throne")).not.toBeChecked();
    await app.openExclusions();
    await app.doubleTap(app.button("Back"));
    await expect(app.button("Randomize")).toBeVisible();
  });

  test("on Go to Home", async ({ page, app }) => {
    await page.goto("/s/damaged");
    await app.doubleTap(app.button("Go to Home"));
    await expect(app.button("Settings")).toBeVisible();
  });
});

test("fast taps on the stepper all count", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.doubleTap(app.button("More players"));
  await expect(app.byId("player-count")).toHaveText("4");
});
