import { guideFile } from "../../backend/src/testing/guideGame";
import { expect, fixtureGames, test } from "./fixtures";

test("every game shows every dealt piece with its picture and name", async ({ page, app }) => {
  await app.subscribe();
  for (const game of fixtureGames()) {
    await page.goto(`/game/${game.id}`);
    await app.showAll();
    for (const count of [game.minPlayers, game.maxPlayers]) {
      await app.setPlayers(count);
      await app.randomize();
      const { sections, seats } = await app.result(`${game.id}`);
      const ids = [...sections, ...seats].flatMap(({ componentIds }) => componentIds);
      const dealt = app.pieces();
      await expect(dealt.locator("img").nth(ids.length - 1)).toBeVisible();
      const shown = (await app.byId("list").textContent()).replaceAll("\u00a0", " ");
      const names = ids.map((id) => game.components.find((piece) => piece.id === id).name);
      expect(names.filter((name) => !shown.includes(name))).toEqual([]);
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
  const first = await app.result("scythe");
  await app.doubleTap(app.button("Randomize"));
  await app.doubleTap(app.button("Undo"));
  expect(await app.result("scythe")).toEqual(first);
});

test("a double tap on a game opens it once and presses nothing there", async ({ page, app }) => {
  await page.goto("/");
  // The Lost Fleet's switch appears where this row was.
  await app.press(app.star("Gaia Project"));
  await app.doubleTap(app.byId("game-gaia-project"));
  await expect(app.switch("The Lost Fleet")).toBeChecked();
  await app.back();
  await expect(app.button("Settings")).toBeVisible();
  expect(await app.choices("gaia-project")).toBeNull();
});

test("exclusions outlast their expansion being off and a restart, and count only while in effect", async ({
  page,
  app,
}) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.exclude(["leader-captain", "leader-mystic"]);
  await app.press(app.switch("Expedition Leaders"));
  await expect(app.byId("exclusion-count")).toHaveText("0");
  await page.reload();
  await app.press(app.switch("Expedition Leaders"));
  await expect(app.byId("exclusion-count")).toHaveText("2");
  await app.press(app.switch("The Missing Expedition"));
  await app.randomize();
  await expect(app.byId("seats").getByTestId(/^piece-/)).toHaveCount(6);
  await expect(app.byId("seats")).not.toContainText(/Captain|Mystic/);
});

test("a new result leaves nothing of the last on screen, in storage or in the link", async ({
  page,
  app,
}) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.setPlayers(3);
  await app.showAll();
  await app.randomize();
  const leftovers = app.pieces("(campSite|leader)");
  await expect(leftovers).toHaveCount(9);
  await app.setPlayers(4);
  for (const box of ["Expedition Leaders", "The Missing Expedition"])
    await app.press(app.switch(box));
  await app.randomize();
  await expect(leftovers).toHaveCount(0);
  expect(JSON.stringify(await app.result("lost-ruins-of-arnak"))).not.toMatch(/camp|leader-/);
  await page.goto(await app.share());
  await expect(app.byId("seat-4")).toBeVisible();
  await expect(leftovers).toHaveCount(0);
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
  await expect(page.getByRole("alert")).toContainText(
    /battlefields left: need 1, have 0.*fighters left: need 2, have 0/s
  );
  expect((await page.getByRole("alert").boundingBox()).height).toBeLessThan(100);
  await app.press(app.switch("Cobble & Fog"));
  await app.press(app.switch("Robin Hood vs. Bigfoot"));
  await app.randomize();
  await expect(app.byId("seat-2")).toBeInViewport();
  await app.showAll();
  await expect(app.pieces()).toContainText(Array(3).fill(/Cobble & Fog|Robin Hood vs. Bigfoot/));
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

test("the made-up game from the manual is drawn by an unchanged app, as a labelled grid", async ({
  page,
  app,
  serveWithFile,
}) => {
  await page.goto(await serveWithFile(guideFile()));
  await app.showAll();
  await app.openGame("tide-pools");
  await app.setPlayers(3);
  await app.randomize();
  await expect(app.byId("list")).toContainText(/Today's shore.*Use the wide side/);
  await expect(app.byId("seats")).toContainText(/Seat \d starts/);
  // Its view is a grid, whose labels each stand over a column.
  for (const [column, label] of ["High tide", "Low tide"].entries()) {
    const [over, under] = [
      await app.text(label).boundingBox(),
      await app.pieces("shore").nth(column).boundingBox(),
    ];
    expect([over.x + over.width / 2 - under.x - under.width / 2, over.y < under.y]).toEqual([
      expect.closeTo(0, 0),
      true,
    ]);
  }
  await expect
    .poll(() =>
      app
        .byId("seat-1")
        .locator("img")
        .evaluate((image) => image.naturalWidth)
    )
    .toBeGreaterThan(0);
  await app.tap("Lay it out");
  await app.goToStep("Today's shore");
  await expect(app.byId("step")).toContainText(/High tide.*Use the wide side/);
});
