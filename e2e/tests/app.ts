import { expect } from "@playwright/test";
import en from "../../frontend/src/i18n/en.json" with { type: "json" };

/** Uses the app as a host does. Screens behind the top one stay in the page, so it skips those. */
export class App {
  constructor(page, strings = en) {
    this.page = page;
    this.strings = strings;
  }

  button = (name) => this.page.getByRole("button", { name, exact: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  byId = (id) => this.page.getByTestId(id).filter({ visible: true });
  switch = (name) => this.page.getByRole("switch", { name });
  star = (title) => this.page.getByRole("checkbox", { name: title });
  pieces = (key = "") => this.byId(new RegExp(`^piece-${key}`));
  tap = (name) => this.press(this.button(name));
  back = () => this.tap(this.strings.app.back);
  openGame = (gameId) => this.press(this.byId(`game-${gameId}`));
  openExclusions = () => this.tap(new RegExp(`^${this.strings.setup.exclusions}`));

  /** A deliberate tap. Where the last one fell on the same spot, it lets a double tap's time pass. */
  async press(control) {
    await control.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await control.boundingBox();
    const spot = [x + width / 2, y + height / 2];
    const { spot: last = spot, time = 0 } = this.lastTap ?? {};
    const isNear = Math.hypot(spot[0] - last[0], spot[1] - last[1]) < 40;
    const isOther =
      String(control) !== this.lastTap?.control ||
      /Back|뒤로|Subscribe|Close/.test(String(control));
    if (isNear && isOther) await this.page.waitForTimeout(Math.max(0, time + 420 - Date.now()));
    await control.click();
    this.lastTap = { spot, time: Date.now(), control: String(control) };
  }

  /** Two taps on one spot, whatever is there for the second. The page's clock has them 150 ms apart. */
  async doubleTap(control) {
    await control.scrollIntoViewIfNeeded();
    await this.page.waitForTimeout(420);
    const { x, y, width, height } = await control.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const start = Date.now() / 1000;
    for (const timestamp of [start, start + 0.15]) {
      for (const type of ["mousePressed", "mouseReleased"]) {
        const spot = { x: x + width / 2, y: y + height / 2 };
        await session.send("Input.dispatchMouseEvent", {
          type,
          ...spot,
          button: "left",
          clickCount: 1,
          timestamp,
        });
      }
      await this.page.waitForTimeout(220);
    }
  }

  /** Makes the window tall enough for every row to be mounted. */
  showAll = () =>
    this.page.setViewportSize({ width: this.page.viewportSize().width, height: 6000 });

  get games() {
    return this.byId(/^game-/);
  }

  get banner() {
    return this.page.getByRole("complementary", { name: this.strings.ads.banner });
  }

  get interstitial() {
    return this.page.getByRole("dialog", { name: this.strings.ads.interstitial });
  }

  async setPlayers(count) {
    const shown = Number(await this.byId("player-count").textContent());
    const { morePlayers, fewerPlayers } = this.strings.setup;
    for (let taps = Math.abs(count - shown); taps > 0; taps--)
      await this.tap(count > shown ? morePlayers : fewerPlayers);
    await expect(this.byId("player-count")).toHaveText(String(count));
  }

  async exclude(ids) {
    await this.openExclusions();
    const size = this.page.viewportSize();
    await this.showAll();
    const folded = this.byId("group").and(this.page.locator('[aria-expanded="false"]'));
    await expect(this.byId("group").first()).toBeVisible();
    await expect(this.byId("rows-below")).toHaveCount(0);
    while (!(await this.byId(`exclude-${ids[0]}`).count())) await folded.first().press("Enter");
    for (const id of ids) await this.byId(`exclude-${id}`).press("Space");
    await this.page.setViewportSize(size);
    await this.back();
  }

  async randomize() {
    const [before = "none"] = await this.byId("seed").allTextContents();
    await this.tap(this.strings.setup.randomize);
    await expect(this.byId("seed")).not.toHaveText(before);
  }

  async drawSeed(seed) {
    await this.tap(this.strings.seed.use);
    await this.page.getByRole("textbox", { name: this.strings.seed.label }).fill(String(seed));
    await this.tap(this.strings.seed.draw);
  }

  async share() {
    await this.tap(this.strings.share.share);
    await expect(this.text(this.strings.share.copied)).toBeVisible();
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async subscribe() {
    await this.page.goto("/subscribe");
    await this.tap("Subscribe");
    await expect(this.text("Ad-free until")).toBeVisible();
  }

  /** The result as drawn, in terms that do not depend on the language. */
  async picture() {
    await this.showAll();
    await expect(this.byId("rows-below")).toHaveCount(0);
    return this.byId("list").evaluate((root) => ({
      seed: /\d+/.exec(root.querySelector('[data-testid="seed"]').textContent)[0],
      pieces: [...root.querySelectorAll('[data-testid^="piece-"] img')]
        .map(({ src }) => new URL(src).pathname)
        .sort(),
      map: [
        ...root.querySelectorAll('[data-testid="map"] :is([data-testid^="planets-"], text)'),
      ].map(({ outerHTML }) => outerHTML),
    }));
  }

  /** The centre of each planet drawn on the map, as `[q, r, type]` on the board's hex grid. */
  planets() {
    return this.byId("map").evaluate((map) => {
      const planets = [];
      for (const layer of map.querySelectorAll('[data-testid^="planets-"]')) {
        // Relative to the drawing as shown, so that a flip anywhere above the planets counts.
        const shown = map.querySelector("svg").getScreenCTM();
        const toLayer = layer
          .getScreenCTM()
          .inverse()
          .multiply(shown)
          .scale(Math.sign(shown.a), Math.sign(shown.d));
        for (let q = -14; q <= 14; q++) {
          for (let r = -14; r <= 14; r++) {
            const point = new DOMPoint(15 * q, 10 * Math.sqrt(3) * (r + q / 2)).matrixTransform(
              toLayer
            );
            if (layer.isPointInFill(point))
              planets.push([q, r, layer.dataset.testid.slice("planets-".length)]);
          }
        }
      }
      return planets;
    });
  }

  storage = () => this.page.evaluate(() => ({ ...localStorage }));
  stored = async (name) => JSON.parse((await this.storage())[`state/1/${name}`] ?? "null");
  record = async (gameId) => JSON.parse((await this.storage())[`state/2/game/${gameId}`] ?? "{}");
  choices = async (gameId) => (await this.record(gameId)).choices ?? null;

  async result(gameId) {
    const { draws = [], currentId } = await this.record(gameId);
    return draws.find(({ id }) => id === currentId) ?? null;
  }

  storeResult = (result) =>
    this.page.evaluate(
      ([key, draw]) => {
        const record = {
          ...JSON.parse(localStorage[key] ?? "{}"),
          draws: [draw],
          currentId: draw.id,
        };
        localStorage[key] = JSON.stringify(record);
      },
      [`state/2/game/${result.gameId}`, result]
    );
}
