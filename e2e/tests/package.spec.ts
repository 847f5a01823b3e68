import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, dirname, join } from "node:path";
import { expect, test } from "@playwright/test";
import manifest from "../../package.json" with { type: "json" };
import { fromRoot } from "../support/paths";
import { startCommand } from "../support/realServer";

const TARBALL = fromRoot(`${manifest.name}-${manifest.version}.tgz`);

/** Nothing of the checkout's is on this path, but its Node comes last for a system without one. */
const PATH = [
  ...process.env.PATH.split(delimiter).filter((folder) => !folder.includes("node_modules")),
  dirname(process.execPath),
].join(delimiter);

let cwd;
test.beforeEach(() => (cwd = mkdtempSync(join(tmpdir(), "package-"))));
test.afterEach(() => rmSync(cwd, { recursive: true }));

test("the tarball installs outside the checkout, serves the release app, and stops", async ({
  page,
}) => {
  // npx must fail, not ask the registry, if the command is missing.
  const options = { cwd, env: { ...process.env, PATH, npm_config_yes: "false" } };
  const flags = ["--prefix", ".", "--prefer-offline", "--no-audit"];
  execFileSync("npm", ["install", ...flags, TARBALL], options);
  const installed = readdirSync(join(cwd, "node_modules"));
  expect(installed.filter((name) => ["@expo", "expo", "tsx"].includes(name))).toEqual([]);

  const server = await startCommand("npx", ["setup-randomizer"], options);
  try {
    await page.goto(`${server.url}/game/scythe`);
    await page.getByRole("button", { name: "Randomize" }).click();
    await expect(page.getByTestId("seat-1")).toBeVisible();
    const picture = page.getByTestId("seat-1").locator("img").first();
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

    await page.goto(`${server.url}/settings`);
    await expect(page.getByText("unofficial fan tool")).toBeVisible();
    await expect(page.getByText("Test controls")).toHaveCount(0);
  } finally {
    server.close();
  }
  await expect(() => expect(fetch(server.url)).rejects.toThrow()).toPass({ timeout: 15_000 });
});
