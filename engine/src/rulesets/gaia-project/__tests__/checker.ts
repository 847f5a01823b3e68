import facts from "./facts.json";

// Judges a Gaia Project setup by the rulebook, sharing no code or data with the engine. It works
// in pixels, by trigonometry. A face is its five columns from the left, each from the top, with
// capitals for home planets.

const BOARDS = {
  terra: ["terrans", "lantids"],
  desert: ["xenos", "gleens"],
  swamp: ["taklons", "ambas"],
  oxide: ["hadsch-hallas", "ivits"],
  volcanic: ["geodens", "bal-taks"],
  titanium: ["firaks", "bescods"],
  ice: ["nevlas", "itars"],
  pink: ["tinkeroids", "darkanians"],
  turquoise: ["moweyds", "space-giants"],
};
const AUTOMA = ["terrans", "xenos", "taklons", "hadsch-hallas", "geodens", "firaks", "itars"];
const INTERSPACES = {
  1: "asteroid asteroid eclipse protoplanet rebellion tf-mars",
  2: "asteroid asteroid eclipse protoplanet tf-mars twilight",
  3: "asteroid asteroid eclipse empty protoplanet rebellion tf-mars twilight",
  4: "asteroid asteroid asteroid asteroid eclipse empty protoplanet rebellion tf-mars twilight",
};

const pixelOf = ([q, r]) => [1.5 * q, Math.sqrt(3) * (r + q / 2)];
const boardOf = (faction) => Object.keys(BOARDS).find((board) => BOARDS[board].includes(faction));
const sorted = (items) => [...items].sort().join(" ");
const somePair = (items, test) =>
  items.some((a, index) => items.slice(0, index).some((b) => test(a, b)));

function planetsOn(face, rotation, center) {
  const [cos, sin] = [Math.cos((rotation * Math.PI) / 3), Math.sin((rotation * Math.PI) / 3)];
  const [centerX, centerY] = pixelOf(center);
  return facts.faces[face].split(" ").flatMap((column, index) =>
    [...column].flatMap((letter, row) => {
      if (!/[a-z]/i.test(letter)) return [];
      const [x, y] = [1.5 * (index - 2), Math.sqrt(3) * (row - (column.length - 1) / 2)];
      return [{ letter, face, x: centerX + x * cos - y * sin, y: centerY + x * sin + y * cos }];
    })
  );
}

/** The names of the rules that `setup` breaks. */
export function gaiaViolations(setup) {
  const { playerCount: players, enabledExpansionIds, options = {} } = setup.settings;
  const hasFleet = enabledExpansionIds.includes("lost-fleet");
  const layout =
    facts.layouts[hasFleet ? `fleet${Math.max(players, 2)}` : `base${players > 2 ? 4 : 2}`];
  const section = (key) => setup.sections.find((dealt) => dealt.key === key)?.componentIds ?? [];
  const faces = setup.mapLayout.map(({ sectorId }) => sectorId.slice("sector-".length));
  const planets = setup.mapLayout.flatMap(({ position, rotation }, index) =>
    planetsOn(faces[index], rotation, layout.centers[position])
  );
  const seated = setup.seats.flatMap(({ componentIds }) => componentIds);
  const boards = [...seated, ...section("factionPool"), ...section("automa")].map(boardOf);
  const isKeptApart = (a, b) =>
    /[A-Z]/.test(a.letter) || (options.apart === "all" && a.face !== b.face);
  const central = options.center === "low" ? [1, 4, 5, 8] : layout.central;

  const counts = {
    standardTech: 9,
    advancedTech: hasFleet ? 7 : 6,
    federation: 1,
    roundScoring: 6,
    finalScoring: 2,
    roundBooster: [5, 5, 6, 7][players - 1],
    factionPool: options.factions === "pool" ? players + 1 : 0,
    automa: players === 1 ? 1 : 0,
    shipTech: hasFleet ? [3, 2, 3, 3][players - 1] : 0,
    shipFederation: hasFleet ? [3, 3, 4, 4][players - 1] : 0,
    artifact: hasFleet ? [0, 2, 3, 4][players - 1] : 0,
    economyOverlay: hasFleet ? 1 : 0,
    homeColor: hasFleet ? 7 : 0,
    automaShip: hasFleet && players === 1 ? 1 : 0,
  };
  const tiles = setup.sections.flatMap(({ componentIds }) => componentIds);
  const rules = {
    sectors:
      sorted(faces) === sorted(layout.faces.split(" ")) &&
      setup.mapLayout.every(({ position }, index) => position === index),
    central: central.every((position) => Number(faces[position]) <= 4),
    touching: !somePair(
      planets,
      (a, b) => a.letter === b.letter && isKeptApart(a, b) && Math.hypot(a.x - b.x, a.y - b.y) < 2
    ),
    boards:
      seated.length === (options.factions ? 0 : players) && new Set(boards).size === boards.length,
    automa: section("automa").every((id) => AUTOMA.includes(id)),
    counts: Object.entries(counts).every(([key, count]) => section(key).length === count),
    repeats:
      !somePair(tiles, (a, b) => a === b && a !== "round-big-building") &&
      tiles.filter((id) => id === "round-big-building").length <= 2,
    revised: tiles.every(
      (id) =>
        !/^(final|adv-pass)-planet-types|per-type/.test(id) || id.endsWith("-revised") === hasFleet
    ),
    ...(hasFleet ? fleetRules(setup, layout, section, boards) : { fleet: !setup.lostFleet }),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}

function fleetRules(
  { settings: { playerCount: players, options = {} }, seats, turnOrder = [1], lostFleet },
  layout,
  section,
  boards
) {
  const { interspaces, deepSpace, threeStepColors } = lostFleet;
  const shipHoles = layout.holes.filter(
    (_, hole) => !/asteroid|protoplanet|empty/.test(interspaces[hole])
  );
  const steps = ([q1, r1], [q2, r2]) =>
    (Math.abs(q1 - q2) + Math.abs(r1 - r2) + Math.abs(q1 + r1 - q2 - r2)) / 2;
  const numbers = deepSpace.map(({ tileId }) => tileId.slice(-2));
  const asteroids = deepSpace.reduce(
    (sum, { side }, slot) => sum + facts.asteroids[numbers[slot]][side],
    interspaces.filter((tile) => tile === "asteroid").length
  );

  const row = section("homeColor").map((id) => id.slice("color-".length));
  const unclaimed = row.filter((color) => !boards.includes(color));
  const expectedColors = turnOrder
    .map((seat) => seats[seat - 1])
    .filter(({ componentIds: [faction] }) => faction === "tinkeroids" || faction === "moweyds")
    .map(({ seat }) => {
      const colors = boards.filter((board) => row.includes(board));
      while (colors.length < 3) colors.push(unclaimed.shift());
      return `${seat}: ${sorted(colors.map((color) => `color-${color}`))}`;
    });

  return {
    interspaces: sorted(interspaces) === INTERSPACES[players],
    shipSpacing: !somePair(shipHoles, (a, b) => steps(a, b) < 5),
    deepSpace:
      sorted(numbers) === `11 12 13 14 15 16${players > 2 ? " 17 18" : ""}` &&
      deepSpace.every(({ rotation }) => [0, 1, 2].includes(rotation)),
    asteroids:
      players > 2 || !section("finalScoring").includes("final-asteroids") || asteroids >= 6,
    extension:
      options.extension === "random" ||
      String(section("scoringExtension")) ===
        (players > 2 ? "extension-3-ships" : "extension-25-vp"),
    automaShip: section("automaShip").every((ship) => interspaces.includes(ship)),
    threeSteps:
      String(
        threeStepColors.map(({ seat, componentIds }) => `${seat}: ${sorted(componentIds)}`)
      ) === String(expectedColors),
  };
}
