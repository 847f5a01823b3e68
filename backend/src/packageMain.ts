import { runCommand } from "./command/runCommand";
import { RELEASE_WEB_EXPORT } from "./paths";

await runCommand(RELEASE_WEB_EXPORT);
