import type { PlanetType } from "@randomizer/engine";

// Colours of physical pieces. They are the same in both themes, as they are on the table.

const DARK = "#0b0d1a";
const LIGHT = "#ffffff";

export interface Marker {
  fill: string;
  ink: string;
  /** Tells markers apart without their colour. */
  letters: string;
}

export const space = {
  void: DARK,
  sector: "#1b2140",
  deepSpace: "#32204a",
  grid: "#39426b",
  border: "#b9c4f0",
  number: LIGHT,
  clash: "#ff5c56",
};

export const planetMarkers: Record<PlanetType, Marker> = {
  terra: { fill: "#2467e0", ink: LIGHT, letters: "T" },
  oxide: { fill: "#d42a30", ink: LIGHT, letters: "O" },
  volcanic: { fill: "#ff9326", ink: DARK, letters: "V" },
  desert: { fill: "#ffdd3c", ink: DARK, letters: "D" },
  swamp: { fill: "#8a5a2b", ink: LIGHT, letters: "S" },
  titanium: { fill: "#9aa1ad", ink: DARK, letters: "Ti" },
  ice: { fill: "#e6f6ff", ink: DARK, letters: "I" },
  gaia: { fill: "#4cd964", ink: DARK, letters: "G" },
  transdim: { fill: "#9440e0", ink: LIGHT, letters: "X" },
  asteroid: { fill: "#f59ac8", ink: DARK, letters: "A" },
  protoplanet: { fill: "#3fd9d0", ink: DARK, letters: "P" },
};

export const shipMarkers: Record<string, Marker> = {
  twilight: { fill: "#7440b8", ink: LIGHT, letters: "Tw" },
  rebellion: { fill: "#7a4e2a", ink: LIGHT, letters: "Re" },
  "tf-mars": { fill: "#eef2f6", ink: DARK, letters: "TF" },
  eclipse: { fill: "#f2c531", ink: DARK, letters: "Ec" },
};

export const disciplineColors = {
  banking: "#f2c531",
  law: "#2563c9",
  engineering: "#9a6436",
  medicine: "#8fcf9a",
};
