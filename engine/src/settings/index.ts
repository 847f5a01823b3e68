// Choices are the host's, and outlast any setup. Settings are what one setup is legal under.
// Every conversion between the two is in this folder.

export * from "./choices";
export * from "./differences";
export * from "./exclusionGroups";
export { excludableComponents, settingsInEffect } from "./plan";
export * from "./played";
export { expansionsInPlay, optionsInPlay, playerRange } from "./situation";
