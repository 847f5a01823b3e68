import { Platform } from "react-native";

const isWeb = Platform.OS === "web";

/** Puts a view out of reach of fingers, keyboards and screen readers while something covers it. */
export const OUT_OF_REACH: object = isWeb ? { inert: true } : { "aria-hidden": true };

/** Leaves a view off the printed page. See public/index.html. */
export const SCREEN_ONLY: object = isWeb ? { dataSet: { screenOnly: true } } : {};
