import { build } from "esbuild";

// Fastify's CommonJS files call require, which an ES module lacks.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

// The icons and font that the art reads, and sharp with its binaries, are the root package's
// dependencies. All other code is bundled.
await build({
  entryPoints: ["src/packageMain.ts"],
  outfile: "dist/setup-randomizer.mjs",
  bundle: true,
  external: ["sharp"],
  platform: "node",
  format: "esm",
  target: "node20",
  banner: { js: BANNER },
});
