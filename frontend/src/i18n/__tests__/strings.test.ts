import { i18n, languageAmong } from "..";
import { builtInGame } from "../../__tests__/builtInGame";
import { catalogueWords } from "../words";
import { describeProblem } from "../describeProblem";
import en from "../en.json";
import ko from "../ko.json";

/** Each key with its placeholders. Korean has no singular, so those forms may differ. */
const outline = (strings, path = "") =>
  Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value === "object") return outline(value, `${path}${key}.`);
    return key.endsWith("_one")
      ? [path + key]
      : [`${path}${key} ${(value.match(/{{\w+}}/g) ?? []).sort()}`];
  });

test("Korean has every key and placeholder that English has", () => {
  expect(outline(ko)).toEqual(outline(en));
});

test("System takes the first language that the app speaks", () => {
  expect(
    [
      ["ja", "ko", "en"],
      ["en", "ko"],
      ["fr", null],
    ].map(languageAmong)
  ).toEqual(["ko", "en", "en"]);
});

test("a name with no Korean falls back to English", () => {
  expect(catalogueWords.ko.name({ name: "Krampus", nameKo: "" })).toBe("Krampus");
});

test.each([
  [
    { kind: "notEnough", type: "faction", need: 3, have: 2 },
    "Not enough factions left: need 3, have 2",
  ],
  [
    { kind: "notEnoughGroups", type: "faction", group: "board", need: 3, have: 2 },
    "The factions left cover too few faction boards: need 3, have 2",
  ],
  [
    { kind: "notEnoughFor", type: "faction", key: "automa", need: 1, have: 0 },
    "Not enough factions left that can serve as Automa’s faction: need 1, have 0",
  ],
  [
    { kind: "noLegalDeal", type: "faction", rule: "bannedPair" },
    "The factions left would force a pair that the rules ban",
  ],
  [{ kind: "noMap" }, "Couldn't build a valid map; try fewer exclusions"],
])("%j is worded", (problem, text) => {
  expect(
    describeProblem(problem, builtInGame("gaia-project"), catalogueWords.en, i18n.getFixedT("en"))
  ).toBe(text);
});
