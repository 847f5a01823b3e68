import known from "../../engine/src/rulesets/gaia-project/__tests__/knownAnswers.json" with { type: "json" };
import { expect, test } from "./fixtures";

/** Draws a setup, then puts a known map in its place. */
async function show(app, playerCount, mapLayout, smallTiles?) {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(playerCount);
  await app.switch("The Lost Fleet").setChecked(Boolean(smallTiles));
  await app.randomize();
  const result = await app.result("gaia-project");
  const lostFleet = smallTiles && { ...result.lostFleet, ...smallTiles };
  await app.storeResult({
    ...result,
    mapLayout,
    lostFleet,
    drawnRotations: mapLayout.map(() => 0),
  });
  await app.page.reload();
  await app.showAll();
}

const sorted = (items) => items.map(String).sort();
const centerOf = ([q, r]) => ({ x: 15 * q, y: 10 * Math.sqrt(3) * (r + q / 2) });

/** Where each sector's arrow stands, and which way it points from the middle of its foot. */
async function arrows(app) {
  const shapes = (await app.byId("top-arrows").getAttribute("d")).split("M").slice(1);
  return shapes.map((shape) => {
    const [tip, , , left, right] = shape
      .split("L")
      .map((corner) => corner.split(" ").map(parseFloat));
    const [x, y] = [0, 1].map((axis) => (left[axis] + right[axis]) / 2);
    const degrees = (Math.atan2(tip[0] - x, y - tip[1]) * 180) / Math.PI;
    return {
      x: (x + tip[0]) / 2,
      y: (y + tip[1]) / 2,
      degrees: (10 * Math.round(degrees / 10) + 360) % 360,
    };
  });
}

for (const { playerCount, mapLayout, planets, illegalSingleTurns } of known.firstGames) {
  test(`the ${playerCount}-player first-game map is drawn as known, and turns clockwise into its known clashes`, async ({
    page,
    app,
  }) => {
    await show(app, playerCount, mapLayout);
    expect(sorted(await app.planets())).toEqual(sorted(planets));

    for (const {
      sectorId,
      rotation,
      clashes: [[type, ...hexes]],
    } of illegalSingleTurns) {
      const { position } = mapLayout.find((placement) => placement.sectorId === sectorId);
      const number = sectorId.slice(-2);
      await app.byId(`sector-${position}`).click({ clickCount: rotation });
      await expect(page.getByRole("alert")).toContainText(
        new RegExp(`Two ${type} planets touch, in sectors.* ${number}`, "i")
      );
      expect(await app.planets()).toEqual(
        expect.arrayContaining(hexes.map((hex) => [...hex, type]))
      );

      const ringed = await app.byId("clash").evaluate(
        (rings, centers) => ({
          count: rings.getAttribute("d").split("M").length - 1,
          hits: centers.filter(({ x, y }) => rings.isPointInFill(new DOMPoint(x, y))).length,
        }),
        hexes.map(centerOf)
      );
      expect(ringed).toEqual({ count: 2, hits: 2 });
      expect((await arrows(app))[position].degrees).toBe(rotation * 60);
      await expect(app.byId("turned")).toBeVisible();

      await app.tap("Reset rotations");
      await expect(page.getByRole("alert")).toHaveCount(0);
    }
    expect(sorted(await app.planets())).toEqual(sorted(planets));
  });
}

test("the Lost Fleet example is drawn as known", async ({ app }) => {
  const { mapLayout, interspaces, deepSpace, deepSpacePlanets, asteroidCount } = known.lostFleet;
  await show(app, 2, mapLayout, { interspaces, deepSpace });
  const planets = await app.planets();
  expect(planets).toEqual(expect.arrayContaining(deepSpacePlanets));
  expect(planets.filter(([, , type]) => type === "asteroid")).toHaveLength(asteroidCount);
  await app.tap("Legend");
  await expect(app.text("Outlined number up: 05, 06, 07, 11, 16")).toBeVisible();
});

test("a tap on a sector's rim turns that sector", async ({ app }) => {
  await show(app, 2, known.firstGames[0].mapLayout);
  // A raw tap neither waits nor scrolls, and the rim must lie clear of the header.
  await app.byId("sector-3").evaluate((button) => button.scrollIntoView({ block: "center" }));
  const { x, y, width, height } = await app.byId("sector-3").boundingBox();
  await app.page.touchscreen.tap(x + width / 2, y - height / 6);
  await expect(app.byId("sector-3")).toHaveAccessibleName("Sector 03, position 4, turned 60°");
  await expect(app.byId("map")).toContainText("Sector 03 is now turned 60°");
});

test("no arrow covers a planet", async ({ app }) => {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.randomize();
  const planets = (await app.planets()).map(centerOf);
  const marks = await arrows(app);
  expect(marks).toHaveLength(10);
  expect(
    marks.filter((mark) => planets.some(({ x, y }) => Math.hypot(x - mark.x, y - mark.y) < 10))
  ).toEqual([]);
});

test("Lay it out steps through every tile with its side and turn", async ({ page, app }) => {
  const { mapLayout, interspaces, deepSpace } = known.lostFleet;
  await show(app, 2, mapLayout, { interspaces, deepSpace });
  await page.setViewportSize({ width: 390, height: 844 });
  await app.tap("Lay it out");
  const expectStep = async (title, facts = "") => {
    await app.tap("Next");
    await expect(page.getByRole("heading", { level: 1 })).toContainText(title);
    await expect(app.byId("step")).toContainText(facts);
  };
  for (const { sectorId, rotation } of mapLayout) {
    const side = sectorId.endsWith("outlined") ? "Outlined" : "Solid";
    const turn = rotation ? `Turned ${rotation * 60}° clockwise` : "Upright";
    await expectStep(`Sector ${sectorId.slice(7, 9)}`, `${side} number up${turn}`);
  }
  for (let left = interspaces.length; left > 0; left--) await expectStep("Interspace tile");
  for (let left = deepSpace.length; left > 0; left--)
    await expectStep("Deep space tile", "number up");
  await expectStep("Standard tech");
});

test("a clash that a hand turn made is shown while laying out", async ({ app }) => {
  const { mapLayout, illegalSingleTurns } = known.firstGames[0];
  const [{ sectorId, rotation }] = illegalSingleTurns;
  await show(
    app,
    2,
    mapLayout.map((one) => (one.sectorId === sectorId ? { ...one, rotation } : one))
  );
  await app.tap("Lay it out");
  await expect(app.byId("step").getByTestId("clash")).toBeVisible();
  await expect(app.byId("step").getByRole("alert")).toContainText("planets touch");
});
