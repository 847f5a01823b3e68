import { languageAmong } from "..";
import { builtInGame } from "../../__tests__/builtInGame";
import { describeProblem } from "../describeProblem";
import en from "../en.json";
import ko from "../ko.json";
import { wordsIn } from "../words";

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
  expect(wordsIn("ko").name({ name: "Krampus", nameKo: "" })).toBe("Krampus");
});

test("a component that has left the catalogue is not shown by its id", () => {
  expect(wordsIn("en").nameOfId(builtInGame("scythe"), "mat-gone")).toBe(
    "No longer in the catalogue"
  );
});

test("a number stays with its unit", () => {
  const label = { name: "Now: 2 VP and 1 Q.I.C.", nameKo: "즉시: 승점 2" };
  expect(["en", "ko"].map((language) => wordsIn(language).name(label))).toEqual([
    "Now: 2\u00a0VP and 1\u00a0Q.I.C.",
    "즉시: 승점\u00a02",
  ]);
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
  expect(describeProblem(problem, builtInGame("gaia-project"), wordsIn("en"))).toBe(text);
});
