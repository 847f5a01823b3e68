import * as fc from "fast-check";
import { builtInGame } from "../../__tests__/builtInGame";
import { searchComponents, searchGames } from "../search";
import { parseSeed } from "../seeds";

const games = [
  { id: "gaia", title: "Gaia Project", titleKo: "가이아 프로젝트", aliases: [] },
  { id: "dune", title: "Dune: Imperium", titleKo: "듄: 임페리움", aliases: [] },
  { id: "scythe", title: "Scythe", titleKo: "사이드", aliases: ["사이쓰"] },
  { id: "orleans", title: "Orléans", titleKo: "", aliases: [] },
].map((game) => ({ ...game, expansions: [] }));

test.each([
  [
    "gaia",
    [
      "GAIA",
      " gaiaproj ",
      "Gáia",
      "ｇａｉａ",
      "가이아",
      "강",
      "가잉",
      "가이앞",
      "ㄱㅇㅇ",
      "가이아".normalize("NFD"),
    ],
  ],
  ["dune", ["dune imperium", "dune-imp", "듄임", ":"]],
  ["scythe", ["사이쓰", "ㅅㅇㄷ"]],
  ["orleans", ["orleans", "Orle\u0301ans"]],
  ["", [".*", "(", "\\", "<b>x</b>", "zz", "a".repeat(100_000)]],
])("search finds %p", (expected, queries) => {
  for (const query of queries) {
    expect([
      query,
      searchGames(games, query)
        .map(({ id }) => id)
        .join(),
    ]).toEqual([query, expected]);
  }
});

test("a blank search lists every game, and no text makes it throw", async () => {
  expect(searchGames(games, "  ")).toEqual(games);
  await fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      (query) => searchGames(games, query).length <= games.length
    ),
    { seed: 1 }
  );
});

test.each([
  "1234567",
  " 1234567\n",
  "1,234,567",
  "1 234 567",
  "1.234.567",
  "Seed 1234567",
  "시드 1234567",
  "#1234567.",
  "１２３４５６７",
  "001234567",
])("%p is the seed 1234567", (text) => {
  expect(parseSeed(text)).toBe(1234567);
});

test.each(["", "abc", "-1", "1.5", "1e3", "0x10", "4294967296"])("%p is no seed", (text) => {
  expect(parseSeed(text)).toBeUndefined();
});

test.each([
  ["gaia-project", ["Gǎia", "lost fleet", "project gaia", "잃어버린 함대", "gaia fleet"]],
  ["scythe", ["Șcythe", "fenris"]],
  ["lost-ruins-of-arnak", ["lost arnak", "the lost ruins of arnak", "arnak lost", "유적 아르낙"]],
  ["age-of-innovation", ["AoI"]],
])("search finds %p by words in any order, accents, expansions and short names", (id, queries) => {
  const catalogue = ["age-of-innovation", "gaia-project", "lost-ruins-of-arnak", "scythe"].map(
    builtInGame
  );
  for (const query of queries) {
    expect([query, searchGames(catalogue, query).map((game) => game.id)]).toEqual([query, [id]]);
  }
});

const found = (gameId, query) => {
  const game = builtInGame(gameId);
  return searchComponents(game, game.components, query);
};

test.each([
  ["gaia-project", "type", "roundBooster", ["booster", "부스터"]],
  ["gaia-project", "expansionId", "lost-fleet", ["lost fleet", "잃어버린 함대"]],
  ["dune-imperium", "type", "leader", ["leaders"]],
  ["spirit-island", "expansionId", "jagged-earth", ["jagged earth"]],
])("in %s, a search finds all whose %s is %s", (gameId, field, value, queries) => {
  const wanted = builtInGame(gameId).components.filter((one) => one[field] === value);
  expect(wanted.length).toBeGreaterThan(1);
  for (const query of queries) expect(found(gameId, query)).toEqual(expect.arrayContaining(wanted));
});

test.each([
  ["spirit-island", "Board B", "Board B"],
  ["unmatched", "jekyll and hyde", "Jekyll & Hyde"],
])("in %s, %p finds only %p", (gameId, query, name) => {
  expect(found(gameId, query).map((one) => one.name)).toEqual([name]);
});

test('"and" finds an expansion with "&"', () => {
  expect(searchGames([builtInGame("unmatched")], "cobble and fog")).toHaveLength(1);
  expect(found("unmatched", "cobble and fog").map(({ name }) => name)).toContain("Dracula");
});
