import { runCommand } from "./command/runCommand";
import { WEB_EXPORT } from "./paths";

await runCommand(WEB_EXPORT);
