import { spawn, type SpawnOptions } from "node:child_process";
import { createInterface } from "node:readline";
import { fromRoot } from "./paths";

export interface RealServer {
  url: string;
  pid: number | undefined;
  /** Sends SIGTERM. */
  close(): void;
}

/** The backend as `npm run serve` starts it, on a free loopback port. */
export function startRealServer(catalogueDir = ""): Promise<RealServer> {
  return startCommand(process.execPath, ["--import", "tsx", "backend/src/main.ts"], {
    cwd: fromRoot("."),
    env: { ...process.env, CATALOGUE_DIR: catalogueDir },
  });
}

/** Runs a command that starts the server, on a free loopback port. */
export async function startCommand(
  command: string,
  args: readonly string[],
  { cwd, env = process.env }: Pick<SpawnOptions, "cwd" | "env"> = {}
): Promise<RealServer> {
  const server = spawn(command, args, {
    cwd,
    env: { ...env, HOST: "127.0.0.1", PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  for await (const line of createInterface({ input: server.stdout })) {
    if (line.startsWith("Open "))
      return { url: line.slice("Open ".length), pid: server.pid, close: () => server.kill() };
    if (line.includes("no web app")) server.kill();
  }
  throw new Error("The server did not start with a web app. Run `npm run build` first.");
}
