import { test as base, expect } from "@playwright/test";
import { ICON_NAMES } from "../../frontend/src/components/ui/iconNames";
import { visitHome } from "../support/visitHome";
import { startWatchedServer } from "../support/watchedServer";

const test = base.extend({
  server: async ({}, use) => {
    const server = await startWatchedServer();
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
});

/** The colour of an element's text, and of what lies behind it. */
function colorsOf(element) {
  let behind = element;
  while (getComputedStyle(behind).backgroundColor === "rgba(0, 0, 0, 0)")
    behind = behind.parentElement;
  return [getComputedStyle(element).color, getComputedStyle(behind).backgroundColor];
}

test("a first visit is under 520 KB, and the next asks only for the page and the catalogue", async ({
  page,
  server,
}) => {
  await visitHome(page, server.url);
  expect(server.bytesSent()).toBeLessThan(520_000);
  expect(server.takeRequests().filter((url) => url === "/catalogue")).toHaveLength(1);
  await page.goto("about:blank");
  await visitHome(page, server.url);
  expect(server.takeRequests()).toEqual(["/", "/catalogue"]);
});

for (const [device, chosen] of [["light"], ["dark"], ["light", "Dark"], ["dark", "Light"]]) {
  test(`before the JavaScript, the frame has the app's colours: ${device}, ${chosen ?? "System"}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme: device });
    await page.goto("/settings");
    if (chosen) await page.getByRole("radio", { name: chosen }).click();
    const appColors = await page.getByRole("heading", { level: 1 }).evaluate(colorsOf);
    const frame = page.getByTestId("loading-frame");
    await expect(frame).toHaveCount(0);

    await page.route("**/*.js", (route) => route.abort());
    await page.reload();
    await expect(frame.getByRole("progressbar")).toBeVisible();
    const name = frame.getByText("Setup Randomizer", { exact: true });
    expect(await name.evaluate(colorsOf)).toEqual(appColors);
  });
}

test("the catalogue is asked for before the JavaScript arrives", async ({ page, server }) => {
  await page.route("**/*.js", (route) => route.abort());
  await page.goto("/");
  await expect.poll(server.takeRequests).toContain("/catalogue");
});

test("fonts that never arrive hold up neither words nor icons", async ({ page }) => {
  await page.route("**/*.woff2", () => {});
  await page.goto("/", { waitUntil: "commit" });
  await expect(page.getByTestId(/^game-/).first()).toBeVisible();
  const faces = () =>
    page.evaluate(() => [...document.fonts].map(({ display, status }) => `${display} ${status}`));
  await expect
    .poll(async () => new Set(await faces()))
    .toEqual(new Set(["swap unloaded", "swap loading", "swap loaded"]));
});

test("every listed icon is in the font", async ({ page, server }) => {
  await visitHome(page, server.url);
  const pictures = await page.evaluate((names) => {
    const icon = document.querySelector("[data-icon]");
    const draw = (text) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 48, height: 48 });
      const context = canvas.getContext("2d");
      context.font = `48px ${getComputedStyle(icon).fontFamily}`;
      context.fillText(text, 0, 48);
      return canvas.toDataURL();
    };
    const glyphs = names.map((name) => {
      icon.dataset.icon = name;
      return getComputedStyle(icon, "::before").content.slice(1, -1);
    });
    const [blank, missing] = ["", "\uf8f0"];
    return [blank, missing, ...glyphs].map(draw);
  }, ICON_NAMES);
  const [blank, missing, ...glyphs] = pictures;
  expect(ICON_NAMES.filter((_, index) => [blank, missing].includes(glyphs[index]))).toEqual([]);
});
