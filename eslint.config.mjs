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
const APP_ALONE = ban("(^|/)backend(/|$)", "The app shares only the engine with the server.");
const NO_GAME = ban("(rulesets|games)/(?!exports$).", "Generic code names no game.");

/** Each layer is a list of folders, which may import from the layers before it and from its own. */
const layered = (root, layers, ...bans) =>
  layers.slice(0, -1).map((folders, index) => {
    const later = layers.slice(index + 1).flat();
    return zone(
      folders.map((folder) => `${root}/${folder}/**`),
      // The routes are only types, which anything that navigates needs.
      ban(`^(\\.\\./)+(${later.join("|")})(?!/routes$)(/|$)`, "Imports run one way."),
      ...bans
    );
  });

const ENGINE_LAYERS = [
  ["model"],
  ["rulesets"],
  ["settings", "catalogue"],
  ["draw"],
  ["edit"],
  ["view", "share"],
];

const APP_LAYERS = [
  ["api", "services", "theme", "i18n", "utils"],
  ["components", "games"],
  ["store"],
  ["shell"],
  ["screens"],
  ["navigation"],
];

export default defineConfig(
  globalIgnores(["{backend,frontend}/dist*", "**/.expo", "**/coverage", "e2e/test-results"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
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
  zone(["frontend/**"], APP_ALONE, NO_GAME),
  ...layered("engine/src", ENGINE_LAYERS, ENGINE_ALONE, NO_GAME),
  ...layered("frontend/src", APP_LAYERS, APP_ALONE, NO_GAME),
  zone(
    ["frontend/src/store/**"],
    ban("^(\\.\\./)+(components|games|shell|screens|navigation)(/|$)", "The store shows nothing."),
    APP_ALONE
  ),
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
