// What the server's strict checks of data files need, besides the engine's public interface.

export { type Fault, faultsOfIssues } from "./catalogue/audit";
export { POOL_ATTRS } from "./catalogue/gameFaults";
export { type GameReading, parseGame } from "./catalogue/readGame";
export { planTasks } from "./draw/prepare";
export { range, sum, unique } from "./lists";
export { type Condition, holds, type Situation } from "./model/condition";
export { matchesWhere, type RecipeStep, stepsInPlay } from "./model/recipe";
export { rulesetOf, withEdition } from "./rulesets";
export { situationOf } from "./settings/situation";
export { FIGURE, SEAT_FIGURES } from "./view/notes";
