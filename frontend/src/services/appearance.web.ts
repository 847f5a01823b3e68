import { palettes } from "../theme/palettes";
import type { AppAppearance } from "./appearance";

/** Removes the frame that the page shows until the app can take over. */
export function hideSplash(): void {
  document.getElementById("frame")?.remove();
  // While this link holds a stalled catalogue request, the app can neither abort nor retry it.
  document.querySelector('link[as="fetch"]')?.remove();
}

export function applyAppearance({ scheme, language }: AppAppearance): void {
  document.body.style.backgroundColor = palettes[scheme].page;
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}
