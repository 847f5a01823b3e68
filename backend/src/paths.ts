import { fileURLToPath } from "node:url";

export const BUILT_IN_CATALOGUE: string = fileURLToPath(new URL("../catalogue", import.meta.url));
export const WEB_EXPORT: string = fileURLToPath(new URL("../../frontend/dist", import.meta.url));
