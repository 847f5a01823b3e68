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
  await expect(app.byId("messages")).toContainText("Redrawn");
  await expect(app.byId("seed")).toContainText("+ 1 redraw");

  const after = await app.result("gaia-project");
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
  await expect(app.text("Drawn with other")).toHaveCount(0);
  await app.tap("Undo");
  await expect(app.byId("exclusion-count")).toHaveText("0");
  expect(await app.result("unmatched")).toEqual(before);
});

test("a seat, a section, the map and who starts can each be redrawn", async ({ page, app }) => {
  for (const [gameId, opener, offer, changed] of [
    ["scythe", /Seat 1 Redraw$/, "Redraw: Seat 1", ({ seats }) => seats[0]],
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

test("a result that differs from the controls says so, cannot be redrawn, and offers the way on", async ({
  page,
  app,
}) => {
  await page.goto("/game/dice-throne");
  await app.randomize();
  await app.setPlayers(3);
  await expect(app.text("Drawn for another player count")).toBeVisible();
  await app.press(app.pieces().first());
  await expect(page.getByRole("dialog")).toContainText("no part of it can be redrawn");
  await app.press(page.getByRole("dialog").getByRole("button", { name: "Use its settings" }));
  await app.tap("Redraw");
  await expect(app.byId("player-count")).toHaveText("2");
  await expect(app.text("Drawn for another")).toHaveCount(0);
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

test("any of Unmatched's fighters is found without scrolling, in either language", async ({
  page,
  app,
}) => {
  await page.goto("/game/unmatched/exclusions");
  const fighters = gameOf("unmatched").components.filter(({ type }) => type === "fighter");
  for (const [index, { id, name, nameKo }] of fighters.entries()) {
    await page.getByRole("textbox", { name: "Search by name" }).fill(index % 2 ? name : nameKo);
    await expect(app.byId(`exclude-${id}`)).toBeInViewport({ ratio: 1 });
  }
});

test("bulk changes touch only what is listed, and can be undone", async ({ page, app }) => {
  await page.goto("/game/gaia-project");
  await app.exclude(["moweyds", "xenos"]);
  await app.press(app.switch("The Lost Fleet"));
  await app.openExclusions();
  await app.tap("Reset");
  const excluded = async () => (await app.choices("gaia-project")).excludedComponentIds;
  expect(await excluded()).toEqual(["moweyds"]);
  await page.getByRole("textbox").fill("blue board");
  await app.tap("All: exclude Factions");
  expect(await excluded()).toEqual(["moweyds", "terrans", "lantids"]);
  await app.tap("Undo");
  await app.tap("Undo");
  expect(await excluded()).toEqual(["moweyds", "xenos"]);

  await page.goto("/game/unmatched");
  await app.tap(/^Expansions/);
  await app.press(app.switch("Tales to Amaze"));
  await app.tap("None");
  await app.tap("Undo");
  await expect(app.text("25 of 26 on")).toBeVisible();
});

test("Edit exclusions opens at the group that is short, which counts copies as the shortage does", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.press(app.switch("The Lost Fleet"));
  await app.exclude(
    ["mine", "research", "federation", "terraform", "gaia-mine-3"].map((tile) => `round-${tile}`)
  );
  await expect(page.getByRole("alert")).toContainText("need 6, have 5");
  await app.tap("Edit exclusions");
  await expect(app.text("5 of 10 left")).toBeInViewport();
  await expect(app.byId("exclude-round-mine")).toBeInViewport();
});
