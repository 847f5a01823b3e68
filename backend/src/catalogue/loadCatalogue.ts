import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { MAX_CATALOGUE_BYTES } from "@randomizer/engine";
import { type CatalogueEntry, type GameFileReading, readGameFile } from "./gameFile";

/** Throws an error that lists every fault, one to a line, as `file: field: message`. */
export function loadCatalogue(directory: string): CatalogueEntry[] {
  const entries: CatalogueEntry[] = [];
  const lines: string[] = [];
  // Whatever looks like a data file is read or refused, and never skipped.
  const files = readdirSync(directory).filter((file) => /^[^.].*\.json/i.test(file));
  for (const file of files.sort()) {
    const reading = readFile(join(directory, file));
    if (reading.ok) entries.push(reading.entry);
    else lines.push(...reading.faults.map(({ field, message }) => `${file}: ${field}: ${message}`));
  }
  if (files.length === 0) lines.push(`${directory}: no game files`);
  const bytes = Buffer.byteLength(JSON.stringify({ games: entries.map(({ game }) => game) }));
  if (bytes > MAX_CATALOGUE_BYTES) {
    lines.push(
      `${directory}: the catalogue is ${bytes} bytes, and the app accepts ${MAX_CATALOGUE_BYTES}`
    );
  }
  if (lines.length > 0) throw new Error(lines.join("\n"));
  return entries;
}

function readFile(path: string): GameFileReading {
  if (!path.endsWith(".json")) return refusal("(file)", "Its name must end in .json, in lowercase");
  let content: unknown;
  try {
    // TextDecoder drops a byte order mark, and `fatal` refuses other encodings.
    content = JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path)));
  } catch (error) {
    return refusal("(file)", `Not UTF-8 JSON. ${String(error)}`);
  }
  const reading = readGameFile(content);
  // Naming each file after its game keeps two games from sharing an id.
  const isMisnamed = reading.ok && reading.entry.game.id !== basename(path, ".json");
  return isMisnamed ? refusal("id", "Must match the file's name") : reading;
}

function refusal(field: string, message: string): GameFileReading {
  return { ok: false, faults: [{ field, message }] };
}
