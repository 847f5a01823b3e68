import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import typescript from "typescript-eslint";

const tests = ["**/__tests__/**", "e2e/tests/**", "frontend/jest.*"];

/** Forbids source files under `files` to import anything that matches one of `bans`. */
const zone = (files, ...bans) => ({
  files,
  ignores: tests,
  rules: { "no-restricted-imports": ["error", { patterns: bans }] },
});

const ban = (regex, message) => ({ regex, message });
const ENGINE_ALONE = ban("^(?!\\.|valibot$)|/(backend|frontend)/", "The engine stands alone.");
const NO_GAME = ban(
  "(rulesets|games)/(?!(extras|exports|ruleset)$).",
  "Generic code names no game."
);

const appZone = (folders, banned) =>
  zone(
    folders.map((folder) => `frontend/src/${folder}/**`),
    ban(
      `(^|/)(${["backend", ...banned].join("|")})(/|$)`,
      "Imports run one way: screens, then views and the store, then api and services."
    ),
    NO_GAME
  );

const SCREENS = ["screens", "navigation"];
const VIEWS = [...SCREENS, "components", "games"];

export default defineConfig(
  globalIgnores(["{backend,frontend}/dist*", "**/.expo", "**/coverage", "e2e/test-results"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    // TypeScript checks imports, and knows the package exports that these rules do not.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["backend/**", "frontend/*.js"], rules: { "expo/no-env-var-destructuring": "off" } },
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
  zone(["engine/**"], ENGINE_ALONE, NO_GAME),
  zone(
    ["backend/**"],
    ban("(^|/)frontend(/|$)", "The server shares only the engine with the app.")
  ),
  zone(
    ["frontend/**"],
    ban("(^|/)backend(/|$)", "The app shares only the engine with the server."),
    NO_GAME
  ),
  appZone(["components", "games"], [...SCREENS, "store"]),
  appZone(["store"], VIEWS),
  appZone(["api", "services", "theme", "i18n", "utils"], [...VIEWS, "store"]),
  {
    files: ["engine/**"],
    ignores: tests,
    rules: {
      "no-restricted-globals": ["error", "Date", "Intl", "performance", "crypto", "fetch"],
      "no-restricted-properties": [
        "error",
        ...["random", "sin", "cos", "pow"].map((property) => ({ object: "Math", property })),
        { property: "localeCompare", message: "Its order differs between Hermes and V8." },
      ],
    },
  }
);
