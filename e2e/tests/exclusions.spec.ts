import { expect, gameOf, test, topOf } from "./fixtures";

test("an excluded row looks excluded, and the bulk buttons say what they do", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project/exclusions");
  await page.getByRole("textbox").fill("blue board");
  await app.press(app.byId("exclude-terrans"));
  await expect.soft(app.text("Terrans")).toHaveCSS("text-decoration-line", "line-through");
  await expect.soft(app.button(/Factions$/)).toHaveText(["Exclude all", "Include all"]);
});

test("what is excluded shows on opening, and a check moves no row", async ({ page, app }) => {
  await page.goto("/game/gaia-project");
  await app.exclude(["nevlas", "xenos"]);
  await app.openExclusions();
  const rows = app.byId(/^exclude-/);
  await expect(rows).toContainText(["Xenos", "Nevlas"]);
  const tops = async () => Promise.all((await rows.all()).map(topOf));
  const before = await tops();
  await app.press(rows.first());
  await expect(rows.first()).not.toBeChecked();
  expect(await tops()).toEqual(before);
});

test("Home's search starts at the top of its matches", async ({ page, app }) => {
  await page.goto("/");
  await app.readToEnd();
  await page.getByRole("textbox").fill("a");
  await expect(app.games.first()).toBeInViewport({ ratio: 1 });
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
  await app.tap("Exclude all: Factions");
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
