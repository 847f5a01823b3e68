import { execSync } from "node:child_process";

interface Options {
  /** Expo empties this folder first. */
  folder: string;
  flags: string[];
  hasTestControls: boolean;
}

/** The caller decides on the test controls, whatever the shell or an .env file says. */
export function expoExport({ folder, flags, hasTestControls }: Options): void {
  execSync(`expo export --output-dir ${folder} ${flags.join(" ")}`, {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_TEST_CONTROLS: hasTestControls ? "1" : "0",
    },
  });
}
