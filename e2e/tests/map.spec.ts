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
        .byId(`top-${number}`)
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
});

test("numbers stay upright, and no mark covers a planet", async ({ app }) => {
  await app.page.goto("/game/gaia-project");
  await app.setPlayers(4);
  await app.randomize();
  const planets = sorted((await app.planets()).map(([q, r]) => [q, r]));
  const { angles, marks } = await app.byId("map").evaluate((map) => ({
    angles: [...map.querySelectorAll("text")].map((text) => text.getScreenCTM().b),
    marks: [...map.querySelectorAll('[data-testid^="top-"]')].map(({ transform }) => {
      const { e, f } = transform.baseVal.consolidate().matrix;
      return [e / 15, f / (10 * Math.sqrt(3)) - e / 30].map((value) => Math.round(value) + 0);
    }),
  }));
  expect(new Set(angles)).toEqual(new Set([0]));
  expect(marks).toHaveLength(10);
  expect(sorted(marks).filter((hex) => planets.includes(hex))).toEqual([]);
});

test("Enlarge steps through every tile with its side and turn, and turns none", async ({
  page,
  app,
}) => {
  const { mapLayout, interspaces, deepSpace } = known.lostFleet;
  await show(app, 2, mapLayout, { interspaces, deepSpace });
  await page.setViewportSize({ width: 390, height: 844 });
  const before = await app.record("gaia-project");
  await app.tap("Enlarge");
  const steps = [];
  while (await app.button("Next tile").isEnabled()) {
    await app.tap("Next tile");
    await page.mouse.click(195, 250);
    steps.push(await app.byId("building-step").innerText());
  }
  expect(steps.slice(0, 7)).toEqual(
    mapLayout.map(({ sectorId, rotation }) => {
      const side = sectorId.endsWith("outlined") ? "Outlined" : "Solid";
      const turn = rotation ? `Turned ${rotation * 60}° clockwise` : "Upright";
      return expect.stringContaining(`Sector ${sectorId.slice(7, 9)}\n${side} number up · ${turn}`);
    })
  );
  expect(
    steps
      .slice(7)
      .map((text) => /Interspace|Deep space/.exec(text)[0][0])
      .join("")
  ).toBe("IIIIIIDDDDDD");
  expect(await app.record("gaia-project")).toEqual(before);
});
