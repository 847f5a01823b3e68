import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import typescript from "typescript-eslint";

const tests = ["**/__tests__/**", "e2e/tests/**", "frontend/jest.*"];

/** Forbids source files under `files` to import anything that matches `banned`. */
const zone = (files, banned, message) => ({
  files,
  ignores: tests,
  rules: { "no-restricted-imports": ["error", { patterns: [{ regex: banned, message }] }] },
});

const appZone = (folders, banned) =>
  zone(
    folders.map((folder) => `frontend/src/${folder}/**`),
    `(^|/)(backend|${banned.join("|")})(/|$)`,
    "Imports run one way: screens, then components and store, then api and services."
  );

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
  zone(["engine/**"], "^(?!\\.|valibot$)|/(backend|frontend)/", "The engine stands alone."),
  zone(["backend/**"], "(^|/)frontend(/|$)", "The server shares only the engine with the app."),
  zone(["frontend/**"], "(^|/)backend(/|$)", "The app shares only the engine with the server."),
  appZone(["store"], ["screens", "components", "navigation"]),
  appZone(["api", "services", "components", "theme", "i18n", "utils"], ["screens", "store"]),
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
