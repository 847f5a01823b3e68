import { App } from "./app";
import { expect, gameOf, test } from "./fixtures";

test("one Gaia seat's faction is changed in two taps, with the map untouched, and the link follows", async ({
  page,
  app,
  browser,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.randomize();
  await app.press(app.byId("sector-1"));
  const before = await app.result("gaia-project");
  await app.press(app.byId("seat-2").getByRole("button"));
  await app.tap("Redraw");
  await expect(app.byId("seed")).toContainText("+ 1 redraw");

  const after = await app.result("gaia-project");
  const { name } = gameOf("gaia-project").components.find(
    ({ id }) => id === after.seats[1].componentIds[0]
  );
  await expect(app.byId("messages")).toContainText(`Seat 2: ${name}`);
  expect(after.seats[1]).not.toEqual(before.seats[1]);
  expect([after.mapLayout, after.sections, after.seats.toSpliced(1, 1)]).toEqual([
    before.mapLayout,
    before.sections,
    before.seats.toSpliced(1, 1),
  ]);
  expect(await app.stored("randomizeCount")).toBe(1);

  const friend = new App(await browser.newPage());
  await friend.page.goto(await app.share());
  expect(await friend.picture()).toEqual(await app.picture());
  await friend.press(friend.pieces("faction").first());
  await expect(friend.page.getByRole("dialog").getByRole("button")).toHaveCount(1);
  await friend.page.close();
});

test("Exclude and redraw excludes, and one Undo takes back both", async ({ page, app }) => {
  await page.goto("/game/unmatched");
  await app.randomize();
  const before = await app.result("unmatched");
  await app.press(app.byId("seat-1").getByRole("button"));
  await app.tap("Exclude and redraw");
  await expect(app.byId("exclusion-count")).toHaveText("1");
  await expect(app.button("Update this setup")).toHaveCount(0);
  await app.tap("Undo");
  await expect(app.byId("exclusion-count")).toHaveText("0");
  expect(await app.result("unmatched")).toEqual(before);
});

test("a seat, a section, the map and who starts can each be redrawn", async ({ page, app }) => {
  for (const [gameId, opener, offer, changed] of [
    ["scythe", /Seat 1 Redraw$/, "Redraw the whole seat", ({ seats }) => seats[0]],
    ["scythe", "Redraw: Structure bonus", "Redraw: Structure bonus", ({ sections }) => sections[0]],
    ["gaia-project", "Redraw: Map", "Redraw: Map", ({ mapLayout }) => mapLayout],
    ["gaia-project", "Redraw: Seats", "Redraw: Who starts", ({ turnOrder }) => turnOrder],
  ]) {
    await page.goto(`/game/${gameId}`);
    await app.randomize();
    const before = changed(await app.result(gameId));
    await app.tap(opener);
    await app.press(page.getByRole("dialog").getByRole("button", { name: offer }));
    await expect(page.getByRole("dialog")).toHaveCount(0);
    expect(changed(await app.result(gameId))).not.toEqual(before);
  }
});

const factionsOf = ({ seats }) => seats.map(({ componentIds }) => componentIds[0]);

test("a three-player base setup takes a fourth player in two taps, and keeps the rest", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.press(app.switch("The Lost Fleet"));
  await app.setPlayers(3);
  await app.drawSeed(5);
  await app.press(app.byId("sector-1"));
  const before = await app.result("gaia-project");

  await app.tap("More players");
  await expect(app.text("Drawn for 3 players")).toBeInViewport();
  expect(await app.result("gaia-project")).toEqual(before);
  await app.tap("Update this setup");

  await expect(app.byId("seat-4").getByRole("img", { name: "Just changed" })).toBeVisible();
  const after = await app.result("gaia-project");
  expect([factionsOf(after).slice(0, 3), after.mapLayout]).toEqual([
    factionsOf(before),
    before.mapLayout,
  ]);
  await expect(app.byId("seed")).toContainText("Edited from seed 5");
  expect(await app.stored("randomizeCount")).toBe(1);
  await app.tap("Undo");
  expect(await app.result("gaia-project")).toEqual(before);
});

test("seat 1 gets the Itars from a list although seat 3 holds the Nevlas, and seat 2 starts", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.drawSeed(2027);
  const choose = async (seat, name) => {
    await app.edit(app.byId(`seat-${seat}`).getByRole("button"), "Choose");
    await app.dialog.getByRole("textbox").fill(name);
    await app.press(app.byId(`choose-${name}`));
  };
  await choose(3, "nevlas");
  const [, second, , fourth] = factionsOf(await app.result("gaia-project"));
  await choose(1, "itars");

  await expect(app.byId("messages")).toContainText(/Seat 1: Itars · Seat 3: \w/);
  await expect(app.byId("seats").getByRole("img", { name: "Just changed" })).toHaveCount(2);
  expect(factionsOf(await app.result("gaia-project"))).toEqual([
    "itars",
    second,
    expect.not.stringMatching(/nevlas|itars/),
    fourth,
  ]);

  await app.edit(app.button("Redraw: Seats"), "Choose who starts");
  await app.press(app.byId("choose-2"));
  await expect(page.getByRole("heading", { name: "Seat 2 starts" })).toBeVisible();
  const picture = await app.picture();
  await page.goto(await app.share());
  expect(await app.picture()).toEqual(picture);
});

test("an excluded faction is named until it has gone, and a sheet first asks to settle that", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.drawSeed(3416266455);
  await app.exclude(["gleens"]);
  await expect(app.text("Excluded, but in this setup: Gleens")).toBeVisible();
  await app.edit(app.button("Redraw: Seats"), "Update this setup");
  await expect(app.byId("summary")).toContainText("1 excluded");
  await expect(app.byId("result")).not.toContainText("Gleens");
});

test("Use its settings first lists what it would change", async ({ page, app }) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.randomize();
  await app.exclude(["terrans", "xenos"]);
  await app.setPlayers(3);
  await app.tap("Use its settings");
  await expect(app.dialog.getByRole("listitem")).toContainText([
    "Players: 3 → 4",
    "2 exclusions dropped",
  ]);
  await app.tap("Cancel");
  await expect(app.byId("exclusion-count")).toHaveText("2");
  await app.tap("Use its settings");
  await app.tap("Use them");
  await expect(app.byId("player-count")).toHaveText("4");
  await expect(app.button("Update this setup")).toHaveCount(0);
});

test("a sheet does not outlive its screen, and Escape closes it", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.randomize();
  await app.openExclusions();
  await expect(page).toHaveURL(/exclusions/);
  await page.goBack();
  await app.press(app.pieces().first());
  await page.keyboard.press("Escape");
  await expect(app.dialog).toHaveCount(0);
  await app.press(app.pieces().first());
  await page.goForward();
  await expect(app.button("Reset")).toBeVisible();
  await expect(app.dialog).toHaveCount(0);
});

test("two beginners get low-complexity spirits and no adversary, also after a restart", async ({
  page,
  app,
}) => {
  await page.goto("/game/spirit-island");
  await app.tap("Options");
  await app.press(page.getByRole("radio", { name: "Low" }));
  await app.press(
    page.getByRole("radiogroup", { name: "Adversary" }).getByRole("radio", { name: "Off" })
  );
  await page.reload();
  await app.randomize();
  await app.showAll();
  await expect(app.pieces("spirit")).toContainText(["Low complexity", "Low complexity"]);
  await expect(app.pieces("adversary")).toHaveCount(0);
  await expect(app.byId("summary")).toContainText("Spirit complexity: Low · Adversary: Off");
});
