import { execSync } from "node:child_process";

// Of npm's hooks, only `prepare` runs both for `npm pack` and for an install from a git URL. It also
// runs after `npm ci`, which needs no release build. npm sets this variable only when it packs.
if (process.env.npm_package_resolved) execSync("npm run build:package", { stdio: "inherit" });
