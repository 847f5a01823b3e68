// What rulesets add to a setup besides dealt components, and how it reaches a link and a result.
// A second ruleset with extras would be merged in here.
export { extrasEntries } from "./gaia-project/extrasSchema";
export {
  extraHandsOf,
  fingerprintOf,
  handEditsOf,
  MAP_KEY,
  withHandEdits,
} from "./gaia-project/extras";
