import known from "../../engine/src/rulesets/gaia-project/__tests__/knownAnswers.json" with { type: "json" };
import { expect, test } from "./fixtures";

/** Draws a setup, then puts a known map in its place. */
async function show(app, playerCount, mapLayout, smallTiles?) {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(playerCount);
  await app.switch("The Lost Fleet").setChecked(Boolean(smallTiles));
  await app.randomize();
  const result = await app.stored("result/gaia-project");
  const lostFleet = smallTiles && { ...result.lostFleet, ...smallTiles };
  await app.store("result/gaia-project", {
    ...result,
    mapLayout,
    lostFleet,
    drawnRotations: mapLayout.map(() => 0),
  });
  await app.page.reload();
}

const sorted = (items) => items.map(String).sort();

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

      const marks = await app
        .byId("clash")
        .evaluateAll((rings) =>
          rings.map(({ cx, cy }) => [cx.baseVal.value, cy.baseVal.value].map(Math.round))
        );
      expect(sorted(marks)).toEqual(
        sorted(hexes.map(([q, r]) => [15 * q, Math.round(10 * Math.sqrt(3) * (r + q / 2))]))
      );
      const degrees = await app
        .byId(`number-${number}`)
        .evaluate(
          (mark) => (Math.atan2(mark.getScreenCTM().b, mark.getScreenCTM().a) * 180) / Math.PI
        );
      expect(Math.round(degrees + 360) % 360).toBe(rotation * 60);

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
  await expect(app.text("Outlined number up: 05, 06, 07, 11, 16")).toBeVisible();
});

test("a tap on a sector's rim turns that sector", async ({ app }) => {
  await show(app, 2, known.firstGames[0].mapLayout);
  // A raw tap neither waits nor scrolls, and the rim must lie clear of the header.
  await app.settled();
  await expect(app.page.getByTestId("double-tap-shield")).toHaveCount(0);
  await app.byId("sector-3").evaluate((button) => button.scrollIntoView({ block: "center" }));
  const { x, y, width, height } = await app.byId("sector-3").boundingBox();
  await app.page.touchscreen.tap(x + width / 2, y - height / 6);
  await expect(app.byId("sector-3")).toHaveAccessibleName("Sector 03, position 4, turned 60°");
});
