import { App } from "./app";
import { expect, test } from "./fixtures";

const AWKWARD_NAMES = ["  지우  ", "José 👩‍👩‍👧", "<b>#1 100%", "{first} $&"];
const CLEAN_NAMES = AWKWARD_NAMES.map((name) => name.trim());

async function drawWithNames(app, names) {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.enterNames(names);
  await app.drawSeed(2027);
}

async function expectNames(app, names) {
  for (const [index, name] of names.entries())
    await expect(app.byId(`seat-${index + 1}`)).toContainText(` · ${name}`);
}

test("names stay text in cards and notes, survive a restart and a pasted link, and reach no server", async ({
  page,
  app,
  browser,
}) => {
  const friend = new App(await browser.newPage());
  const requests = [];
  for (const tab of [page, friend.page]) tab.on("request", (request) => requests.push(request));
  await drawWithNames(app, AWKWARD_NAMES);
  await page.reload();
  await app.showAll();
  await expectNames(app, CLEAN_NAMES);
  await expect(app.text("{first} $& starts")).toBeVisible();
  await expect(app.text("reverse order of play: <b>#1 100% first")).toBeVisible();
  await expect(app.byId("list")).not.toContainText(/seat/i);
  const link = await app.share();

  await friend.page.goto("/");
  await friend.page.getByRole("textbox").fill(`See you at 7: ${link}.`);
  await expectNames(friend, CLEAN_NAMES);
  await friend.tap("Lay it out");
  await friend.page.reload();
  await friend.goToStep("2nd · 지우");
  await friend.back();
  await friend.tap("Open in setup");
  await friend.tap("Replace");
  await expectNames(friend, CLEAN_NAMES);
  expect((await friend.storage())["state/3/names"]).toBeUndefined();

  const fragment = new URL(link).hash.slice(3, 12);
  const sent = await Promise.all(
    requests.map(async (request) =>
      decodeURI(JSON.stringify([request.url(), request.postData(), await request.allHeaders()]))
    )
  );
  expect(sent.length).toBeGreaterThan(20);
  expect(
    sent.filter((text) => [fragment, "지우", "José", "{first}"].some((part) => text.includes(part)))
  ).toEqual([]);
  await friend.page.close();
});

test("a link whose names are cut or lost still opens", async ({ page, app }) => {
  await drawWithNames(app, ["Mina", "José"]);
  const link = await app.share();
  for (const damaged of [link.slice(0, -4), link.replace(/#.*/, "")]) {
    await page.goto("about:blank");
    await page.goto(damaged);
    await expectNames(app, ["Seat 1", "Seat 2"]);
  }
});

test("a name can move up a seat, which relabels only the open result", async ({ page, app }) => {
  await drawWithNames(app, ["Mina", "Sam", "Sam"]);
  await expectNames(app, ["Mina", "Sam (Seat 2)", "Sam (Seat 3)", "Seat 4"]);
  await app.randomize();
  await app.tap("Names");
  await app.dialog.getByRole("textbox").nth(1).fill("Ana");
  await app.tap("Move up a seat: Ana");
  await page.keyboard.press("Escape");
  await expectNames(app, ["Ana", "Mina", "Sam"]);
  await app.tap("Undo");
  await expectNames(app, ["Mina", "Sam (Seat 2)"]);
});

test("what four people played stays out of the next ten draws, until Undo or Clear", async ({
  page,
  app,
}) => {
  await app.subscribe();
  await drawWithNames(app, ["Mina", "José", "지우", "Sam"]);
  const factions = async () =>
    (await app.result("gaia-project")).seats.flatMap(({ componentIds }) => componentIds);
  const played = await factions();
  await expect(app.byId("played-count")).toHaveCount(0);
  await app.tap("We played this");
  await app.tap("Undo");
  await expect(app.byId("played-count")).toHaveCount(0);
  await app.tap("We played this");
  await expect(app.button("Marked as played")).toBeVisible();
  await expect(app.button("Update this setup")).toHaveCount(0);

  await page.reload();
  await expect(app.byId("played-count")).toHaveText("4");
  for (let draw = 1; draw <= 10; draw++) {
    await app.randomize();
    expect((await factions()).filter((id) => played.includes(id))).toEqual([]);
  }

  await app.tap("Recent draws");
  await app.press(app.dialog.getByRole("button", { name: "We played this" }).first());
  await app.tap("Close");
  await expect(app.byId("played-count")).toHaveText("8");
  await app.tap(/^Already played/);
  await app.tap("Clear: Firaks");
  await expect(app.byId("played-count")).toHaveText("7");
  await app.tap("Clear all");
  await expect(app.byId("played-count")).toHaveCount(0);
});
