import { parseArgs } from "node:util";
import { expoExport } from "./expoExport";
import { compressFiles } from "./web/compressFiles";
import { finishPage } from "./web/finishPage";
import { writePageStyles } from "./web/pageStyles";

async function buildWeb(isRelease: boolean): Promise<void> {
  // Each kind has its own folder, so that the test controls never land in the one that is packed.
  const folder = isRelease ? "dist-release" : "dist";
  await writePageStyles();
  expoExport({ folder, flags: ["--platform web"], hasTestControls: !isRelease });
  finishPage(folder);
  await compressFiles(folder);
}

const { values } = parseArgs({ options: { release: { type: "boolean", default: false } } });
void buildWeb(values.release);
