import { expoExport } from "./expoExport";

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

expoExport({
  folder: "dist-phones",
  flags: ["--platform android", "--platform ios", ...bytecode],
  hasTestControls: false,
});
