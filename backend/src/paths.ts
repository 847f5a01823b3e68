import { fileURLToPath } from "node:url";

// The package's bundle is in backend/dist, so these hold from there too.
const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export const BUILT_IN_CATALOGUE: string = fromHere("../catalogue");
/** Has the test controls, and is never packed. */
export const WEB_EXPORT: string = fromHere("../../frontend/dist");
export const RELEASE_WEB_EXPORT: string = fromHere("../../frontend/dist-release");
