import { BUILT_IN_CATALOGUE } from "../paths";

const DEFAULT_HOST = "127.0.0.1";
const DEFAULT_PORT = "3000";
const HIGHEST_PORT = 65_535;

export const HELP = `Usage: setup-randomizer [--help]

Serves the Setup Randomizer web app, its catalogue and its artwork, until SIGTERM or Ctrl+C.

Settings, from the environment:
  HOST           The address to listen on (default ${DEFAULT_HOST}; 0.0.0.0 for every network)
  PORT           The port to listen on (default ${DEFAULT_PORT}; 0 for any free one)
  CATALOGUE_DIR  A folder of game data files (default: the built-in games)`;

export interface Settings {
  host: string;
  port: number;
  catalogueDir: string;
}

/** An empty setting means its default. Throws on a bad one. */
export function readSettings({ HOST, PORT, CATALOGUE_DIR }: NodeJS.ProcessEnv): Settings {
  const port = PORT || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || Number(port) > HIGHEST_PORT)
    throw new Error(`PORT must be a whole number from 0 to ${HIGHEST_PORT}, not "${port}".`);
  return {
    host: HOST || DEFAULT_HOST,
    port: Number(port),
    catalogueDir: CATALOGUE_DIR || BUILT_IN_CATALOGUE,
  };
}
