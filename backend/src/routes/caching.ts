/** For an address that changes whenever its content does. */
export const KEEP_FOR_GOOD = "public, max-age=31536000, immutable";
export const ASK_EACH_TIME = "no-cache";
