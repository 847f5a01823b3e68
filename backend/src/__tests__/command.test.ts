import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { readSettings } from "../command/settings";

const cwd = fileURLToPath(new URL("../../..", import.meta.url));
const MAIN = ["--import", "tsx", "backend/src/main.ts"];

function run(args, settings = {}) {
  const env = { ...process.env, HOST: "127.0.0.1", PORT: "0", ...settings };
  return spawnSync(process.execPath, [...MAIN, ...args], {
    cwd,
    env,
    encoding: "utf8",
    timeout: 60_000,
  });
}

async function start(context, command, args) {
  const env = { ...process.env, HOST: "127.0.0.1", PORT: "0" };
  // A process group of its own, so that a failing test leaves no server behind.
  const child = spawn(command, args, { cwd, env, detached: true });
  const closed = once(child, "close");
  let isOver = false;
  void closed.then(() => (isOver = true));
  context.after(() => isOver || process.kill(-child.pid, "SIGKILL"));
  for await (const line of createInterface({ input: child.stdout })) {
    const [url] = /http:\S+\/catalogue/.exec(line) ?? [];
    if (!url) continue;
    child.stdout.resume();
    return { child, url, closed };
  }
  throw new Error("The server did not start");
}

test("--help names every setting", () => {
  const { status, stdout } = run(["--help"]);
  assert.equal(status, 0);
  assert.match(stdout, /^Usage: setup-randomizer.*HOST.*PORT.*CATALOGUE_DIR/s);
});

test("an unknown argument or a bad setting is refused by name, with no stack trace", () => {
  for (const [args, settings, message] of [
    [["--port", "80"], {}, /Unknown argument "--port"/],
    [[], { PORT: "http" }, /PORT must be a whole number from 0 to 65535, not "http"/],
    [[], { CATALOGUE_DIR: "no-such-folder" }, /no-such-folder/],
  ]) {
    const { status, stderr } = run(args, settings);
    assert.equal(status, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /^\s+at /m);
  }
});

test("PORT is a plain number in range, and an empty setting means its default", () => {
  for (const PORT of ["-1", "65536", "80.5", "1e3", "0x50", " "])
    assert.throws(() => readSettings({ PORT }), /PORT must be/, PORT);
  assert.deepEqual(readSettings({ HOST: "::1", PORT: "65535", CATALOGUE_DIR: "games" }), {
    host: "::1",
    port: 65535,
    catalogueDir: "games",
  });
  const { host, port } = readSettings({ HOST: "", PORT: "" });
  assert.deepEqual([host, port], ["127.0.0.1", 3000]);
});

for (const [name, command, args] of [
  ["the server itself", process.execPath, MAIN],
  ["npm run serve", "npm", ["run", "serve"]],
  // The flag skips the build.
  ["npm start", "npm", ["start", "--ignore-scripts"]],
]) {
  test(`SIGTERM to ${name} stops the server`, async (context) => {
    const { child, url, closed } = await start(context, command, args);
    assert.equal((await fetch(url)).status, 200);
    child.kill("SIGTERM");
    const ending = await Promise.race([closed, sleep(20_000, undefined, { ref: false })]);
    assert.ok(ending, "The server is still running");
    await assert.rejects(fetch(url));
    if (command !== "npm") assert.deepEqual(ending, [0, null]);
  });
}
