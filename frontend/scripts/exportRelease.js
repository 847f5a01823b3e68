const { execSync } = require("node:child_process");

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? "--no-bytecode" : "";

execSync(`expo export --platform all --output-dir dist-release ${bytecode}`, { stdio: "inherit" });
