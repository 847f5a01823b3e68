import type * as Controls from "./TestControls";

// The bundler folds this test away, and with it the whole module from a release build.
export const TestControls: typeof Controls.TestControls | undefined =
  process.env.EXPO_PUBLIC_TEST_CONTROLS === "1"
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require("./TestControls") as typeof Controls).TestControls
    : undefined;
