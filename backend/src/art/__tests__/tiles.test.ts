import assert from "node:assert/strict";
import { test } from "node:test";
import { readGameFile } from "../../catalogue/gameFile";
import { guideFile } from "../../testing/guideGame";
import { drawEmblem } from "../emblem";

/** The manual's made-up game, with the artwork page's example as its first component. */
function read(edit = () => {}) {
  const [game, art] = [guideFile(), guideFile("artwork.md")];
  const file = {
    ...game,
    ...art,
    emblems: { ...game.emblems, ...art.emblems },
    components: [
      ...art.components,
      { ...structuredClone(art.components[0]), id: "reef" },
      ...game.components.filter(({ type }) => type !== "shore"),
    ],
  };
  edit(file);
  return readGameFile(file);
}

const coveOf = ({ entry }) => drawEmblem(entry.emblems.get("cove"));
const face =
  (...panels) =>
  ({ components }) =>
    (components[0].emblem.face = panels);

test("a data file alone gives a game its own tiles", () => {
  const { symbols, silhouettes } = guideFile("artwork.md");
  const picture = coveOf(read());
  const uses = ({ layers }) => picture.split(layers[0].path).length - 1;
  assert.deepEqual([silhouettes.shell, symbols.net, symbols.pearl].map(uses), [1, 1, 2]);
});

test("amounts, order, rows and brackets each change the picture", () => {
  const texts = [
    "",
    "pearl",
    "2 pearl",
    "∞ pearl",
    "net, pearl",
    "pearl, net",
    "net / pearl",
    "net(pearl)",
    "net(pearl, pearl)",
  ];
  const pictures = texts.map((text) => coveOf(read(face(text))));
  assert.equal(new Set(pictures).size, texts.length);
  pictures.forEach((picture) => assert.doesNotMatch(picture, /NaN|Infinity|undefined/));
});

test("a symbol is scaled to its panel and centred in it", () => {
  assert.match(coveOf(read(face("pearl"))), /translate\(28 26\) scale\(0\.44\)/);
});

test("the app is sent none of the drawings", () => {
  assert.doesNotMatch(JSON.stringify(read().entry.game), /pearl|shell|"layers"/);
});

test("a picture's address changes with its symbols and its silhouette", () => {
  const addresses = [
    read(),
    read(({ symbols }) => (symbols.pearl.layers[0].fill = "#123456")),
    read(({ silhouettes }) => (silhouettes.shell.panels[0][2] = 30)),
  ].map(({ entry }) => entry.game.components[0].imageUrl);
  assert.equal(new Set(addresses).size, addresses.length);
});

const pearlLayer = (change) => (file) => Object.assign(file.symbols.pearl.layers[0], change);

const FAULTS = {
  'components.0.emblem.face.0: No symbol is named "perl"': face("net(2 perl)"),
  'components.0.emblem.face.0: No symbol is named "constructor"': face("constructor"),
  'components.0.emblem.face.0: The symbol "net" has no "amount"': face("2 net"),
  'components.0.emblem.face.0: The symbol "pearl" has no "holds"': face("pearl(net)"),
  'components.0.emblem.face.0: "net(net(pearl))" is not like': face("net(net(pearl))"),
  'components.0.emblem.face.0: "" is not like': face("pearl,"),
  "components.0.emblem.face.0: A panel has at most 120": face(Array(30).fill("net").join(", ")),
  'components.0.emblem: The "face" has 2 panels': face("pearl", "pearl"),
  'components.0.emblem: A "face" needs a "silhouette"': ({ emblems }) => delete emblems.shore,
  'components.0.emblem: "icon" does not go with': ({ emblems }) => (emblems.shore.icon = "crab"),
  'emblems.shore.silhouette: No silhouette is named "toString"': ({ emblems }) =>
    (emblems.shore.silhouette = "toString"),
  "symbols.pearl.layers.0.path: A path starts with M": pearlLayer({ path: 'M0 0"/><script>' }),
  "symbols.pearl.layers.0.path: A path has at most 1000": pearlLayer({ path: "M0 0".repeat(251) }),
  "symbols.pearl.layers.0.stroke: A color": pearlLayer({ stroke: "url(#a)" }),
  "symbols.pearl.layers.0.opacity: ": pearlLayer({ opacity: 0.5 }),
  "symbols.pearl.layers.0: A layer needs": pearlLayer({ fill: undefined, stroke: undefined }),
  "symbols.pearl.size.0: ": ({ symbols }) => (symbols.pearl.size = [0, 100]),
  "symbols.Pearl: A name is": ({ symbols }) => (symbols.Pearl = symbols.pearl),
  "silhouettes.shell.panel: ": ({ silhouettes }) => (silhouettes.shell.panel = []),
};

for (const [fault, edit] of Object.entries(FAULTS)) {
  test(`faulty artwork is refused with its field: ${fault}`, () => {
    const lines = (read(edit).faults ?? []).map(({ field, message }) => `${field}: ${message}`);
    assert.ok(
      lines.some((line) => line.startsWith(fault)),
      lines.join("\n")
    );
  });
}
