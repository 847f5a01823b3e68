// A map is the one kind of view that is code. A second game with one would be chosen here.

export { MapStep } from "./gaia-project/MapStep";
export { type HandEdit, MapView as GameMap } from "./gaia-project/MapView";
export { type TileStep, tileStepsOf } from "./gaia-project/tileSteps";
