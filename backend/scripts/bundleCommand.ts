import { build } from "esbuild";

// Fastify's CommonJS files call require, which an ES module lacks.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

// All code is bundled. The icons and font that the art reads are the root package's dependencies.
await build({
  entryPoints: ["src/packageMain.ts"],
  outfile: "dist/setup-randomizer.mjs",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  banner: { js: BANNER },
});
