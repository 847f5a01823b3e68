import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fromRoot } from "../support/paths";
import { expect, test, topOf } from "./fixtures";

test("a cancelled purchase changes nothing and shows a message", async ({ page, app }) => {
  await page.goto("/settings");
  await app.press(app.switch("Purchases are cancelled"));
  await app.tap("Subscribe");
  await expect(app.text("$0.99")).toBeVisible();
  await app.tap("Subscribe");
  await expect(app.text("Purchase cancelled")).toBeVisible();
  await app.doubleTap(app.button("Close"));
  await expect(app.text("Not subscribed")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(app.banner).toBeVisible();
});

test("with no price the Paywall sells nothing, and a refusal says so", async ({ page, app }) => {
  await page.goto("/settings");
  await app.press(app.switch("Store fails"));
  await app.tap("Subscribe");
  await expect(app.text("Couldn't get the price")).toBeVisible();
  await expect(app.button("Subscribe")).toBeDisabled();
  await app.tap("Restore");
  await expect(app.text("The store refused")).toBeVisible();
});

test("a restore that finds nothing says so, until there is a subscription", async ({
  page,
  app,
}) => {
  await page.goto("/settings");
  await app.tap("Restore purchases");
  await expect(page.getByRole("alert")).toContainText("No subscription was found");
  await app.tap("Set ad-free");
  await expect(app.text("Ad-free until")).toBeVisible();
  await expect(app.text("No subscription was found")).toHaveCount(0);
});

test("a failed Restore moves no button, and its answer is in view on a small phone", async ({
  page,
  app,
}) => {
  // About what the browser's bars leave of 667.
  await page.setViewportSize({ width: 375, height: 600 });
  await page.goto("/subscribe");
  await expect(app.text("$0.99")).toBeVisible();
  const places = () => Promise.all(["Subscribe", "Restore"].map((name) => topOf(app.button(name))));
  const before = await places();
  await app.tap("Restore");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  expect.soft(await places()).toEqual(before);

  await page.goto("/settings");
  await app.tap("Restore purchases");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("the test controls set and expire the entitlement", async ({ page, app }) => {
  await page.goto("/settings");
  await app.tap("Set ad-free");
  await expect(app.text("Ad-free until")).toBeVisible();
  await app.tap("Expire subscription");
  await expect(app.banner).toBeVisible();
});

test("a subscriber never glimpses the banner, and a lapse is noticed on foreground", async ({
  page,
  app,
}) => {
  await app.subscribe();
  await page.addInitScript(() => {
    new MutationObserver(
      () => (window.sawBanner ||= Boolean(document.querySelector("aside")))
    ).observe(document, { childList: true, subtree: true });
  });
  await page.goto("/game/scythe");
  await app.randomize();
  expect(await page.evaluate(() => window.sawBanner)).toBe(false);

  await page.evaluate(() => {
    localStorage.removeItem("pretend-store/1");
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await expect(app.banner).toBeVisible();
  expect(await page.evaluate(() => window.sawBanner)).toBe(true);
});

test("ads that fail to load show nothing and block nothing", async ({ page, app }) => {
  await page.goto("/settings");
  await app.press(app.switch("Ads fail to load"));
  await expect(app.banner).toHaveCount(0);
  await page.goto("/game/dice-throne");
  for (let draw = 1; draw <= 6; draw++) await app.randomize();
  await expect(app.interstitial.or(app.banner)).toHaveCount(0);
  expect(await app.stored("randomizeCount")).toBe(1);
});

test("no platform's release bundle has the test controls", () => {
  for (const [build, platform] of [
    ["dist-release", "web"],
    ["dist-phones", "android"],
    ["dist-phones", "ios"],
  ]) {
    const folder = fromRoot(`frontend/${build}/_expo/static/js/${platform}`);
    const code = readdirSync(folder)
      .map((file) => readFileSync(join(folder, file), "latin1"))
      .join();
    const found = ["Restore purchases", "Simulate reinstall"].map((text) => code.includes(text));
    expect(found, platform).toEqual([true, false]);
  }
});
