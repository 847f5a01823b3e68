import { expect } from "@playwright/test";
import en from "../../frontend/src/i18n/en.json" with { type: "json" };

/** A little longer than the app waits for the second half of a double tap. */
const DOUBLE_TAP_MS = 420;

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

  /** A deliberate tap. On the spot where another control was just tapped, it takes its time. */
  async press(control) {
    await control.evaluate(async (element, patience) => {
      element.scrollIntoViewIfNeeded();
      const { x, y, width, height } = element.getBoundingClientRect();
      const tap = { element, text: element.textContent, x: x + width / 2, y: y + height / 2 };
      const last = window.lastTap ?? tap;
      const isOther = last.element !== element || last.text !== tap.text;
      if (isOther && Math.hypot(tap.x - last.x, tap.y - last.y) < 40)
        await new Promise((resolve) => setTimeout(resolve, last.time + patience - Date.now()));
      window.lastTap = tap;
      addEventListener("click", () => (tap.time = Date.now()), { once: true, capture: true });
    }, DOUBLE_TAP_MS);
    await control.click();
  }

  /** Two taps on one spot, whatever is there for the second. The page's clock has them 150 ms apart. */
  async doubleTap(control) {
    await control.scrollIntoViewIfNeeded();
    await this.page.waitForTimeout(DOUBLE_TAP_MS);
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

  async waitForAllRows() {
    await expect(this.byId("list")).toBeVisible();
    await expect(this.byId("list").getByTestId("rows-below")).toHaveCount(0);
  }

  /** Scrolls to the end as a reader does, which mounts every row. */
  readToEnd = () =>
    this.byId("list").evaluate(async (list) => {
      const hasRowsBelow = () => list.querySelector('[data-testid="rows-below"]');
      while (hasRowsBelow() || list.scrollTop + list.clientHeight < list.scrollHeight - 1) {
        list.scrollTop += 600;
        await new Promise((resolve) => setTimeout(resolve, 40));
      }
    });

  get dialog() {
    return this.page.getByRole("dialog");
  }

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
    await this.waitForAllRows();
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

  /** Opens a component's sheet, and taps one of its buttons. */
  async edit(piece, action) {
    await this.press(piece);
    await this.press(this.dialog.getByRole("button", { name: action, exact: true }));
  }

  async enterNames(names) {
    await this.tap(this.strings.names.title);
    for (const [index, name] of names.entries())
      await this.dialog.getByRole("textbox").nth(index).fill(name);
    await this.tap(this.strings.app.done);
  }

  async goToStep(name) {
    await this.tap(this.strings.walk.steps);
    await this.press(this.dialog.getByRole("button", { name, exact: true }).first());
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
    await this.waitForAllRows();
    return this.byId("list").evaluate((root) => ({
      seed: /\d+/.exec(root.querySelector('[data-testid="seed"]').textContent)[0],
      pieces: [...root.querySelectorAll('[data-testid^="piece-"] img')]
        .map(({ src }) => new URL(src).pathname)
        .sort(),
      map: [...root.querySelectorAll('[data-testid^="planets-"], [data-testid="top-arrows"]')].map(
        ({ outerHTML }) => outerHTML
      ),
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
  history = async (gameId) => JSON.parse((await this.storage())[`state/3/game/${gameId}`] ?? "{}");
  choices = async (gameId) => (await this.history(gameId)).choices ?? null;

  async result(gameId) {
    const { draws = [], currentId } = await this.history(gameId);
    return draws.find(({ id }) => id === currentId) ?? null;
  }

  storeResult = (result) =>
    this.page.evaluate(
      ([key, draw]) => {
        const history = {
          ...JSON.parse(localStorage[key] ?? "{}"),
          draws: [draw],
          currentId: draw.id,
        };
        localStorage[key] = JSON.stringify(history);
      },
      [`state/3/game/${result.gameId}`, result]
    );
}
