import { drawSetup, encodeNames, encodeShare, settingsFor } from "@randomizer/engine";
import * as fc from "fast-check";
import { builtInGame } from "../../__tests__/builtInGame";
import { findLink } from "../findLink";
import { cleanName, limitTypedName } from "../playerNames";

const scythe = builtInGame("scythe");
const token = encodeShare(drawSetup(scythe, settingsFor(scythe), 1).setup);
const linkWith = (names) => `https://example.org/s/${token}${encodeNames(names)}`;

test.each([
  ["  Ana \t María\n", "Ana María"],
  ["Zoe\u0308", "Zoë"],
  ["민준".normalize("NFD"), "민준"],
  ["\u202eBo\u200b", "Bo"],
  ["👩‍👩‍👧".repeat(21), "👩‍👩‍👧".repeat(20)],
  ["x".repeat(100_000), "x".repeat(20)],
])("a name as typed is tidied, case %#", (typed, name) => {
  expect(cleanName(typed)).toBe(name);
});

test("a space at the end stays while it is being typed", () => {
  expect(limitTypedName("Ana ")).toBe("Ana ");
});

test("any names that a host can enter come back from a link in a message", async () => {
  const typed = fc.oneof(
    fc.string({ unit: "binary", maxLength: 30 }),
    fc.string({ unit: "grapheme", maxLength: 30 }),
    fc.constantFrom("", "<b>", "#", "%", "{first}", "_", "-")
  );
  await fc.assert(
    fc.property(fc.array(typed, { maxLength: 6 }), (others) => {
      const names = [...others.map(cleanName), "Last"];
      expect(findLink(`Look (${linkWith(names)}).`)).toEqual({ token, names });
    }),
    { seed: 1, numRuns: 300 }
  );
});

test.each([
  linkWith(["Ana", "Bo"]).slice(0, -4),
  linkWith(["Ana", "Bo"]).replace("#n_", "#n_1"),
  linkWith(["x".repeat(21)]),
  `${linkWith([])}#n_${"1t-".repeat(50_000)}`,
])("names that are damaged or too long are dropped, case %#", (link) => {
  expect(findLink(link)).toEqual({ token, names: [] });
});
