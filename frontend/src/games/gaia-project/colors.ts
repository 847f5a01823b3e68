import type { PlanetType } from "@randomizer/engine";

// Colours of physical components. They are the same in both themes, as they are on the table.

const DARK = "#0b0d1a";
const LIGHT = "#ffffff";

interface Marker {
  fill: string;
  ink: string;
}

export const space = {
  void: DARK,
  grid: "#ffffff17",
  number: LIGHT,
  top: "#8ff5ff",
  clash: "#ff5c56",
  changed: "#d674ff",
  caption: "#b4bad6",
  thinVeil: `${DARK}55`,
  veil: `${DARK}c4`,
};

export const tileColors = {
  sector: { fill: "#232d5c", rim: "#aab6f2" },
  deepSpace: { fill: "#472566", rim: "#d9a8ff" },
  interspace: { fill: "#3d5348", rim: "#b5e0a8" },
};

export type TileKind = keyof typeof tileColors;

export const planetColors: Record<PlanetType, Marker> = {
  terra: { fill: "#2467e0", ink: LIGHT },
  oxide: { fill: "#d42a30", ink: LIGHT },
  volcanic: { fill: "#ff9326", ink: DARK },
  desert: { fill: "#ffdd3c", ink: DARK },
  swamp: { fill: "#8a5a2b", ink: LIGHT },
  titanium: { fill: "#9aa1ad", ink: DARK },
  ice: { fill: "#e6f6ff", ink: DARK },
  gaia: { fill: "#4cd964", ink: DARK },
  transdim: { fill: "#9440e0", ink: LIGHT },
  asteroid: { fill: "#f59ac8", ink: DARK },
  protoplanet: { fill: "#3fd9d0", ink: DARK },
};

export const shipColors: Record<string, Marker> = {
  twilight: { fill: "#7440b8", ink: LIGHT },
  rebellion: { fill: "#7a4e2a", ink: LIGHT },
  "tf-mars": { fill: "#eef2f6", ink: DARK },
  eclipse: { fill: "#f2c531", ink: DARK },
};
