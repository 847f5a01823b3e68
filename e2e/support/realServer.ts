import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { fromRoot } from "./paths";

export interface RealServer {
  url: string;
  pid: number | undefined;
  close(): void;
}

/** The backend as `npm run serve` starts it, on a free loopback port. */
export async function startRealServer(catalogueDir = ""): Promise<RealServer> {
  const server = spawn(
    process.execPath,
    ["--max-semi-space-size=2", "--import", "tsx", "backend/src/main.ts"],
    {
      cwd: fromRoot("."),
      env: { ...process.env, HOST: "127.0.0.1", PORT: "0", CATALOGUE_DIR: catalogueDir },
      stdio: ["ignore", "pipe", "inherit"],
    }
  );
  for await (const line of createInterface({ input: server.stdout })) {
    if (line.startsWith("Open "))
      return { url: line.slice("Open ".length), pid: server.pid, close: () => server.kill() };
    if (line.includes("no web app")) server.kill();
  }
  throw new Error("The server did not start with a web app. Run `npm run build` first.");
}
