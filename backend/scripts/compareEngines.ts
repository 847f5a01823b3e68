import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";
import { fixtureGames } from "../src/testing/standIn";
import { drawDigest, editDigest } from "./digests";

const SEEDS = 150;
const EDITED_SEEDS = 40;

const HERMES_BUILDS: Record<string, string> = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "darwin arm64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
};

const games = fixtureGames();

/** This Hermes has neither classes nor a fresh `let` for each turn of a loop, so both are lowered. */
function programForHermes(): string {
  const contents = `import { drawDigest, editDigest } from "./digests";
    for (const game of JSON.parse(${JSON.stringify(JSON.stringify(games))})) 
      print(drawDigest(game, ${SEEDS}) + " " + editDigest(game, ${EDITED_SEEDS}));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: import.meta.dirname },
    bundle: true,
    target: "es2017",
    // Left as literals, valibot's unused \p{…} patterns are dropped. This Hermes cannot compile them.
    supported: { "regexp-unicode-property-escapes": true },
    write: false,
  });
  const plugins = ["@babel/plugin-transform-classes", "@babel/plugin-transform-block-scoping"];
  return (
    transformSync(outputFiles[0]?.text ?? "", {
      configFile: false,
      babelrc: false,
      compact: true,
      plugins,
    })?.code ?? ""
  );
}

function digestsOnHermes(hermes: string): string[] {
  const folder = mkdtempSync(join(tmpdir(), "hermes-"));
  try {
    writeFileSync(join(folder, "digests.js"), programForHermes());
    return execFileSync(hermes, ["-w", "-O", join(folder, "digests.js")], { encoding: "utf8" })
      .trim()
      .split(/\r?\n/);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const platform = `${process.platform} ${process.arch}`;
const build = HERMES_BUILDS[platform];
const hermes =
  build &&
  join(dirname(createRequire(import.meta.url).resolve("hermes-engine-cli/package.json")), build);

if (hermes && existsSync(hermes)) {
  const digests = digestsOnHermes(hermes);
  games.forEach((game, index) => {
    const onNode = `${drawDigest(game, SEEDS)} ${editDigest(game, EDITED_SEEDS)}`;
    const onHermes = digests[index];
    console.log(
      `${onNode === onHermes ? "same     " : "DIFFERENT"} ${game.id}: Node ${onNode}, Hermes ${onHermes}`
    );
    if (onNode !== onHermes) process.exitCode = 1;
  });
} else {
  console.log(
    `SKIPPED: hermes-engine-cli has no build for ${platform}, so Hermes was not compared with Node.`
  );
}
