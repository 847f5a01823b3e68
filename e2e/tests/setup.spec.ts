import { readFileSync } from "node:fs";
import { fromRoot } from "../support/paths";
import { expect, fixtureGames, test } from "./fixtures";

test("every game shows a result in view, with every dealt piece named", async ({ page, app }) => {
  await app.subscribe();
  for (const game of fixtureGames()) {
    await page.goto(`/game/${game.id}`);
    for (const count of [game.minPlayers, game.maxPlayers]) {
      await app.setPlayers(count);
      await app.randomize();
      await expect(app.byId("seed")).toBeInViewport();
      const { sections, seats } = await app.stored(`result/${game.id}`);
      const ids = [...sections, ...seats].flatMap(({ componentIds }) => componentIds);
      const names = ids.flatMap((id) =>
        game.components.find((piece) => piece.id === id).name.split(" / ")
      );
      const shown = await app.byId("result").textContent();
      expect(names.filter((name) => !shown.includes(name))).toEqual([]);
      await expect(app.byId("piece")).toHaveCount(ids.length);
    }
  }
});

test("a typed seed repeats a draw, and a bad one is explained", async ({ page, app }) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.randomize();
  const first = await app.picture();
  await app.randomize();
  await app.drawSeed("12.5");
  await expect(page.getByRole("alert")).toContainText("A seed is a whole number");
  await page
    .getByRole("textbox", { name: "Seed" })
    .fill(` Seed ${Number(first.seed).toLocaleString("en")} `);
  await page.keyboard.press("Enter");
  await expect.poll(() => app.picture()).toEqual(first);
});

test("Undo gets back past a double tap on Randomize", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.randomize();
  const first = await app.stored("result/scythe");
  await app.button("Randomize").dblclick();
  await app.button("Undo").dblclick();
  await expect(app.button("Undo")).toBeDisabled();
  expect(await app.stored("result/scythe")).toEqual(first);
});

test("a double tap on a game opens it once and presses nothing there", async ({ page, app }) => {
  await page.goto("/");
  // The Lost Fleet's switch appears where this row was.
  await app.star("Gaia Project").click();
  await app.byId("game-gaia-project").dblclick();
  await expect(app.switch("The Lost Fleet")).toBeChecked();
  await app.back();
  await expect(app.button("Settings")).toBeVisible();
  expect(await app.stored("choices/gaia-project")).toBeNull();
});

test("exclusions outlast their expansion being off and a restart, and count only while in effect", async ({
  page,
  app,
}) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.exclude(["leader-captain", "leader-mystic"]);
  await app.switch("Expedition Leaders").click();
  await expect(app.byId("exclusion-count")).toHaveText("0");
  await page.reload();
  await app.switch("Expedition Leaders").click();
  await expect(app.byId("exclusion-count")).toHaveText("2");
  await app.switch("The Missing Expedition").click();
  await app.randomize();
  await expect(app.byId("section-seats").getByTestId("piece")).toHaveCount(6);
  await expect(app.byId("section-seats")).not.toContainText(/Captain|Mystic/);
});

test("a new result leaves nothing of the last on screen, in storage or in the link", async ({
  page,
  app,
}) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.setPlayers(3);
  await app.randomize();
  await app.setPlayers(4);
  for (const box of ["Expedition Leaders", "The Missing Expedition"]) await app.switch(box).click();
  await app.randomize();
  await expect(app.byId("result")).not.toContainText(/camp|Leader/);
  expect(JSON.stringify(await app.stored("result/lost-ruins-of-arnak"))).not.toMatch(
    /camp|leader-/
  );
  await page.goto(await app.share());
  await expect(app.byId("seat-4")).toBeVisible();
  await expect(app.byId("result")).not.toContainText(/camp|Leader/);
});

test("switching off a box clamps the count and says why", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.setPlayers(7);
  await expect(app.button("More players")).toBeDisabled();
  await app.switch("Invaders from Afar").press("Space");
  await expect(app.byId("player-count")).toHaveText("5");
  await expect(app.text("More than 5 players need Invaders from Afar.")).toBeVisible();
});

test("an owner of two Unmatched boxes is four taps from a result", async ({ page, app }) => {
  await page.goto("/game/unmatched");
  await app.tap("None");
  await expect(app.button("Turn on more expansions")).toHaveCount(2);
  await app.switch("Cobble & Fog").click();
  await app.switch("Robin Hood vs. Bigfoot").click();
  await app.randomize();
  await expect(app.byId("seat-2")).toBeInViewport();
  await expect(app.byId("piece")).toContainText(
    Array(3).fill(/Cobble & Fog|Robin Hood vs. Bigfoot/)
  );
});

test("search filters as one types, in either language", async ({ page, app }) => {
  await page.goto("/");
  for (const query of ["GAIA", "가잉", "ㄱㅇㅇ"]) {
    await page.getByRole("textbox").fill(query);
    await expect(app.games).toContainText(["Gaia Project"]);
    await expect(app.games).toHaveCount(1);
  }
  await page.getByRole("textbox").fill("(.*<img src=x>");
  await expect(app.text("No games match")).toBeVisible();
});

test("the made-up game from the manual is drawn by an unchanged app", async ({
  page,
  app,
  serveWithFile,
}) => {
  const [, example] = /```json\n(.*?)```/s.exec(
    readFileSync(fromRoot("docs/add-a-game.md"), "utf8")
  );
  await page.goto(await serveWithFile(JSON.parse(example)));
  await app.openGame("tide-pools");
  await app.setPlayers(3);
  await app.randomize();
  await expect(app.byId("section-shore")).toContainText(
    /Today's shore(Cove|Spit).*Use the wide side/
  );
  expect((await app.byId("section-seats").getByTestId("piece").allTextContents()).sort()).toEqual([
    "Crab",
    "Eel",
    "Sea Star",
  ]);
  await expect
    .poll(() =>
      app
        .byId("seat-1")
        .locator("img")
        .evaluate((image) => image.naturalWidth)
    )
    .toBeGreaterThan(0);
});
