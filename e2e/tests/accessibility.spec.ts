import AxeBuilder from "@axe-core/playwright";
import en from "../../frontend/src/i18n/en.json" with { type: "json" };
import ko from "../../frontend/src/i18n/ko.json" with { type: "json" };
import { expect, fixtureGames, pathFor, faultTest as test } from "./fixtures";

const LONG_NAMES = ["Maximiliana Montgome", "남궁 아리따운 별빛나래", "Zoë 👩‍👩‍👧", "Zoë 👩‍👩‍👧"];

/** Visits every screen and dialog, calling `inspect` on each. */
async function tour({ app, page, server }, strings, inspect) {
  app.strings = strings;
  const look = async (name) => {
    await page.evaluate(() =>
      Promise.allSettled(document.getAnimations().map(({ finished }) => finished))
    );
    await test.step(name, () => inspect(name));
  };
  const lookAtAll = async (name) => {
    const size = page.viewportSize();
    await app.showAll();
    await look(name);
    await page.setViewportSize(size);
  };
  const lookAtDialog = async (name, closeLabel) => {
    await expect(page.getByRole("dialog")).toBeVisible();
    await look(name);
    await app.press(page.getByRole("dialog").getByRole("button", { name: closeLabel }));
  };

  server.set({ status: 500 });
  await page.goto("/");
  await expect(app.text(strings.home.connect)).toBeVisible();
  await look("no catalogue");
  server.set({});
  await app.tap(strings.app.retry);
  await app.press(page.getByRole("checkbox").first());
  await look("home");
  await page.getByRole("textbox").fill("zzz");
  await look("no match");

  for (const gameId of ["age-of-innovation", "tapestry", "gaia-project"]) {
    await page.goto(`/game/${gameId}`);
    await app.setPlayers(4);
    await app.drawSeed(7);
    await expect(app.byId("seed")).toBeVisible();
    await look(gameId);
  }
  await lookAtAll("the whole result");
  await app.enterNames(LONG_NAMES);
  await app.tap(strings.names.title);
  await lookAtDialog("names", strings.app.done);
  await app.edit(app.pieces("faction").first(), strings.choose.one);
  await look("choose");
  await app.press(app.byId("choose-terrans"));
  await look("long names, and what an edit changed");
  await app.press(app.pieces("faction").first());
  await lookAtDialog("component", strings.app.close);
  await app.tap(strings.map.legend);
  await lookAtDialog("legend", strings.app.close);
  await app.tap(strings.walk.open);
  await app.tap(strings.walk.next);
  await look("a tile's step");
  await app.tap(strings.walk.steps);
  await look("all steps");
  await app.press(app.dialog.getByRole("button").last());
  await app.tap(strings.played.mark);
  await look("a player's card");
  await app.tap(strings.app.done);
  await app.tap(new RegExp(`^${strings.played.title}`));
  await lookAtDialog("already played", strings.app.close);
  await app.tap(strings.recent.title);
  await lookAtDialog("recent draws", strings.app.close);
  await app.tap(strings.setup.options);
  await app.tap(strings.setup.fewerPlayers);
  await look("options, and a result that differs");
  const link = await app.share();
  await look("toast");
  await page.evaluate(
    () => (navigator.clipboard.writeText = () => Promise.reject(new Error("Refused")))
  );
  await app.tap(strings.share.share);
  await lookAtDialog("copy failed", strings.app.close);
  await app.drawSeed("x");
  await lookAtDialog("seed", strings.app.cancel);
  await app.randomize();
  await app.randomize();
  await lookAtDialog("interstitial", strings.ads.close);
  await app.openExclusions();
  await app.press(app.byId("group").first());
  await app.press(app.byId("exclude-terrans"));
  await look("exclusions");

  await page.goto("/game/unmatched");
  await app.tap(strings.setup.none);
  await look("shortages");
  await page.goto(link);
  await look("shared setup");
  await app.tap(strings.share.open);
  await lookAtDialog("replace", strings.app.cancel);

  server.set({ fail: true });
  await page.goto("/s/damaged");
  await expect(app.text(strings.app.noConnection)).toBeVisible();
  await look("damaged link, offline");
  await page.goto("/nowhere");
  await look("not found");
  await page.goto("/settings");
  await app.tap(strings.billing.restorePurchases);
  await look("settings");
  await app.tap(strings.billing.subscribe);
  await expect(app.text(strings.billing.period)).toBeVisible();
  await look("paywall");
}

/** Controls under 44 dp, and text that is tiny, breaks inside a word or is cut off. */
function findLayoutFaults() {
  const faults = [];
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  for (const control of document.querySelectorAll(
    "button, input, [role=checkbox], [role=switch], [role=radio]"
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 43.5) faults.push(`small: ${nameOf(control)}`);
  }
  for (const text of document.querySelectorAll('[dir="auto"]:not([aria-hidden], input)')) {
    if (!text.checkVisibility({ opacityProperty: true })) continue;
    const range = new Range();
    range.selectNodeContents(text);
    const box = range.getBoundingClientRect();
    if (parseFloat(getComputedStyle(text).fontSize) < 12) faults.push(`tiny: ${nameOf(text)}`);
    for (const node of [...text.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)) {
      // A link must break somewhere, and a soft hyphen says where a long word may.
      for (const { 0: word, index } of /:\/\/|\.org\//.test(node.data)
        ? []
        : node.data.matchAll(/(?<!\u00ad)[\p{L}\d]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const tops = [...range.getClientRects()].map(({ top }) => top);
        if (Math.max(...tops) - Math.min(...tops) > 10) faults.push(`broken word: ${word}`);
      }
    }
    let [scrolls, slides] = [false, false];
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      scrolls ||= overflowY === "auto";
      slides ||= overflowX === "auto";
      const frame = parent.getBoundingClientRect();
      const cutAtSide = !slides && (box.left < frame.left - 1 || box.right > frame.right + 1);
      const cutAtEnd = !scrolls && (box.top < frame.top - 4 || box.bottom > frame.bottom + 4);
      if (overflowX === "hidden" && (cutAtSide || cutAtEnd))
        faults.push(`clipped: ${nameOf(text)}`);
    }
  }
  return [...new Set(faults)];
}

/** Does what a phone's large text setting does: scales type, and leaves the layout's sizes alone. */
function enlargeText() {
  for (const { style } of [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules])) {
    for (const property of ["font-size", "line-height"]) {
      const value = style?.getPropertyValue(property);
      if (value?.endsWith("px")) style.setProperty(property, `calc(${value} * var(--text-scale))`);
    }
  }
  document.documentElement.style.setProperty("--text-scale", "1.5");
}

for (const [locale, strings, colorScheme] of [
  ["en-US", en, "light"],
  ["ko-KR", ko, "dark"],
]) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme });
    test("axe finds nothing on any screen or dialog", async ({ app, page, server }) => {
      test.slow();
      await tour({ app, page, server }, strings, async (name) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
            name
          )
          .toEqual([]);
      });
    });
  });

  test.describe(`${locale}, 320 wide`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });
    test("targets are large enough and nothing clips or breaks, with normal or large text", async ({
      app,
      page,
      server,
    }) => {
      test.slow();
      await tour({ app, page, server }, strings, async (name) => {
        expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
        await page.evaluate(enlargeText);
        await expect.poll(() => page.evaluate(findLayoutFaults), `${name}, large text`).toEqual([]);
        await page.evaluate(() => document.documentElement.style.setProperty("--text-scale", "1"));
      });
    });
  });
}

for (const locale of ["en-US", "ko-KR"]) {
  test.describe(`${locale}, 320 wide with large text`, () => {
    test.use({ locale, viewport: { width: 320, height: 12_000 } });
    test("no game's result clips or breaks a word", async ({ app, page }) => {
      for (const game of fixtureGames()) {
        await page.goto(pathFor(game, { playerCount: game.maxPlayers }, 3));
        await expect(app.byId("seed")).toBeVisible();
        await page.evaluate(enlargeText);
        await expect
          .poll(() => page.evaluate(findLayoutFaults), { message: game.id, timeout: 3000 })
          .toEqual([]);
      }
    });
  });
}

test("a result is announced", async ({ page, app }) => {
  await page.goto("/game/scythe");
  await app.drawSeed(7);
  await expect(app.byId("messages")).toHaveText("Setup drawn, with seed 7");
});
