import { readFileSync } from "node:fs";
import ko from "../../frontend/src/i18n/ko.json" with { type: "json" };
import { fromRoot } from "../support/paths";
import { App } from "./app";
import { expect, fixtureGames, gameOf, idsOfType, test } from "./fixtures";

const gaiaFactions = idsOfType("gaia-project", "faction");

test("1. a fresh install lists the games, with no favorites and no results", async ({
  page,
  app,
}) => {
  await page.goto("/");
  await app.readToEnd();
  await expect(app.games).toContainText(
    fixtureGames()
      .map(({ title }) => title)
      .sort()
  );
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
  await app.openGame("gaia-project");
  await expect(app.text("Tap Randomize")).toBeVisible();
  await expect(app.button("Share")).toBeDisabled();
});

test("2. a starred game comes first, also after a restart, and is two taps from a result", async ({
  page,
  app,
}) => {
  await page.goto("/");
  await app.press(app.star("Scythe"));
  await expect(app.games.first()).toContainText("Scythe");
  await page.reload();
  await expect(app.games.first()).toContainText("Scythe");
  await app.press(app.games.first());
  await app.randomize();
  await expect(app.byId("seat-1")).toBeInViewport();
});

test("3. three players get three different factions, with all expansions on", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await expect(app.switch("The Lost Fleet")).toBeChecked();
  await app.setPlayers(3);
  await app.randomize();
  const factions = app.byId("seats").getByTestId(/^piece-/);
  await expect(factions).toHaveCount(3);
  expect(new Set(await factions.allTextContents()).size).toBe(3);
});

test("4. two factions for three players block the draw and keep the last result", async ({
  page,
  app,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(3);
  await app.randomize();
  const before = await app.result("gaia-project");
  await app.exclude(gaiaFactions.slice(2));
  await app.tap("Randomize");
  await expect(page.getByRole("alert")).toContainText("Not enough factions left: need 3, have 2");
  await expect(app.byId("exclusion-count")).toHaveText("16");
  expect([await app.result("gaia-project"), await app.stored("randomizeCount")]).toEqual([
    before,
    1,
  ]);
  await app.tap("Edit exclusions");
  await expect(app.byId(`exclude-${gaiaFactions[2]}`).first()).toBeInViewport();
  await app.tap("Reset");
  await expect(page.getByRole("alert")).toHaveCount(0);
});

for (const hasLostFleet of [true, false]) {
  const variant = `The Lost Fleet ${hasLostFleet ? "on" : "off"}`;
  const openGaia = async (app) => {
    await app.page.goto("/game/gaia-project");
    await app.setPlayers(4);
    await app.switch("The Lost Fleet").setChecked(hasLostFleet);
  };

  test(`5. twenty maps show no touching home planets of one type, ${variant}`, async ({ app }) => {
    await openGaia(app);
    for (let draw = 1; draw <= 20; draw++) {
      await app.randomize();
      if (draw % 5 === 0) await app.tap("Close ad");
      const homes = (await app.planets()).filter(
        ([, , type]) => !/gaia|transdim|asteroid|protoplanet/.test(type)
      );
      const touches = ([q1, r1, a], [q2, r2, b]) =>
        a === b && Math.abs(q1 - q2) + Math.abs(r1 - r2) + Math.abs(q1 + r1 - q2 - r2) === 2;
      expect(homes).toHaveLength(42);
      expect(homes.filter((one) => homes.some((other) => touches(one, other)))).toEqual([]);
    }
  });

  test(`6. two taps turn a sector 120°, and it stays so, ${variant}`, async ({ page, app }) => {
    await openGaia(app);
    await app.randomize();
    const { rotation } = (await app.result("gaia-project")).mapLayout[4];
    const turned = new RegExp(`turned ${((rotation + 2) % 6) * 60}°`);
    await app.doubleTap(app.byId("sector-4"));
    await expect(app.byId("sector-4")).toHaveAccessibleName(turned);
    await app.back();
    await page.reload();
    await app.openGame("gaia-project");
    await expect(app.byId("sector-4")).toHaveAccessibleName(turned);
  });
}

test("7. Arnak shows temple, resources, sites and leaders for three, and no sites for four", async ({
  page,
  app,
}) => {
  await page.goto("/game/lost-ruins-of-arnak");
  await app.setPlayers(3);
  await app.randomize();
  await app.showAll();
  await expect(app.pieces("templeSide")).toContainText(/\w+ Temple/);
  await expect(app.pieces("campSite")).toHaveCount(3);
  const leaders = [];
  const { turnOrder } = await app.result("lost-ruins-of-arnak");
  for (const [index, resources] of [
    "2 coins",
    "1 coin, 1 compass",
    "2 coins, 1 compass",
  ].entries()) {
    const [first, ...rest] = await app
      .byId(`seat-${turnOrder[index]}`)
      .getByTestId(/^piece-/)
      .allTextContents();
    expect([first.replace(/\s/g, " "), rest.length]).toEqual([`Starting resources${resources}`, 2]);
    leaders.push(...rest);
  }
  expect(new Set(leaders).size).toBe(6);

  await app.setPlayers(4);
  await app.randomize();
  await expect(app.byId("seat-4")).toBeVisible();
  await expect(app.pieces("campSite")).toHaveCount(0);
});

test("8. a link gives the same setup on a phone with other settings and the other language", async ({
  page,
  app,
  browser,
}) => {
  await page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.exclude(["xenos"]);
  await app.randomize();
  await app.press(app.byId("sector-2"));
  await app.setPlayers(2);
  const link = await app.share();
  const { id, createdAt, ...sent } = await app.result("gaia-project");

  const friend = new App(await browser.newPage({ locale: "ko-KR" }), ko);
  await friend.page.goto("/game/gaia-project");
  await friend.press(friend.switch("잃어버린 함대"));
  await friend.exclude([
    gaiaFactions
      .slice(0, 14)
      .find((faction) => sent.seats.some(({ componentIds }) => componentIds[0] === faction)),
  ]);
  const ownChoices = await friend.choices("gaia-project");
  await friend.page.goto(link);

  expect(await friend.picture()).toEqual(await app.picture());
  await expect(friend.text("4인 · 잃어버린 함대 · 1개 제외")).toBeVisible();
  await expect(friend.text("제외: 제노스")).toBeVisible();
  await expect(friend.page.getByRole("button", { name: /번째 위치|다시 뽑기/ })).toHaveCount(0);
  expect(await friend.choices("gaia-project")).toEqual(ownChoices);
  expect([await friend.result("gaia-project"), await friend.stored("randomizeCount")]).toEqual([
    null,
    null,
  ]);

  await friend.tap("셋업에서 열기");
  await friend.tap("바꾸기");
  await expect(friend.byId("player-count")).toHaveText("4");
  expect(await friend.result("gaia-project")).toEqual({
    ...sent,
    id: expect.not.stringMatching(id),
    createdAt: expect.not.stringMatching(createdAt),
  });
  await friend.page.close();
});

test("9. a link from before a data change says so, and Open in setup takes its settings", async ({
  page,
  app,
  serveWithFile,
}) => {
  await page.goto("/game/scythe");
  await app.setPlayers(4);
  await app.press(app.switch("The Wind Gambit"));
  await app.randomize();
  const { pathname } = new URL(await app.share());

  const file = JSON.parse(readFileSync(fromRoot("backend/catalogue/scythe.json"), "utf8"));
  await page.goto(
    (await serveWithFile({ ...file, dataVersion: gameOf("scythe").dataVersion + 1 })) + pathname
  );
  await expect(
    app.text("This setup was made with older game data and can't be shown exactly")
  ).toBeVisible();
  await app.tap("Open in setup");
  await app.tap("Replace");
  await expect(app.byId("player-count")).toHaveText("4");
  await expect(app.switch("The Wind Gambit")).not.toBeChecked();
  await expect(app.text("Tap Randomize")).toBeVisible();
});

test("10. without a subscription the banner stays, and an interstitial follows the fifth draw", async ({
  page,
  app,
}) => {
  await page.goto("/");
  await expect(app.banner).toBeInViewport();
  await app.openGame("dice-throne");
  for (let draw = 1; draw <= 5; draw++) {
    await expect(app.interstitial).toHaveCount(0);
    await expect(app.banner).toBeInViewport();
    await app.randomize();
  }
  await expect(app.interstitial).toBeVisible();
  await app.tap("Close ad");
  await app.openExclusions();
  await expect(app.banner).toBeInViewport();
});

test("11. a subscriber sees no ads, and Restore brings that back after a reinstall", async ({
  page,
  app,
}) => {
  await page.goto("/settings");
  await app.tap("Subscribe");
  await expect(app.text("$0.99 / 1 month")).toBeVisible();
  await app.doubleTap(app.button("Subscribe"));
  await expect(app.text("Ad-free until")).toBeVisible();
  await expect(app.banner).toHaveCount(0);

  await page.goto("/game/dice-throne");
  for (let draw = 1; draw <= 6; draw++) await app.randomize();
  await expect(app.interstitial.or(app.banner)).toHaveCount(0);

  await page.goto("/settings");
  await app.tap("Simulate reinstall");
  await app.tap("Erase");
  await expect(app.banner).toBeVisible();
  await page.reload();
  await expect(app.banner).toBeVisible();
  await app.tap("Restore purchases");
  await expect(app.text("Ad-free until")).toBeVisible();
  await expect(app.banner).toHaveCount(0);
});

test("12. Korean and dark apply everywhere, and offline the saved things show but Randomize does not draw", async ({
  page,
  app,
}) => {
  await page.goto("/");
  await app.press(app.star("Scythe"));
  await app.openGame("scythe");
  await app.randomize();
  const { seed } = await app.result("scythe");
  await app.back();
  await app.tap("Settings");
  await app.press(page.getByRole("radio", { name: "Dark" }));
  await app.press(page.getByRole("radio", { name: "한국어" }));
  app.strings = ko;
  const expectTitle = async (title) => {
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
    await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("color", "rgb(232, 232, 240)");
  };
  await expectTitle("설정");
  await app.back();
  await expectTitle("셋업 랜더마이저");

  // On a phone the app itself is installed, so only the server is out of reach.
  await page.route(/\/(catalogue|art\/)/, (route) => route.abort("internetdisconnected"));
  await page.reload();
  await expect(app.games.first()).toContainText("사이드");
  await app.openGame("scythe");
  await expectTitle("사이드");
  await app.tap("무작위 뽑기");
  await expect(page.getByRole("alert")).toContainText("오프라인 상태입니다");
  await expect(app.byId("seed")).toHaveText(`시드 ${seed}`);
  await expect(app.byId("seat-1")).toContainText("매트");
  await app.openExclusions();
  await expectTitle("제외 목록");
});
