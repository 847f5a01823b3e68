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
  tap = (name) => this.button(name).click();
  back = () => this.tap(this.strings.app.back);
  openGame = (gameId) => this.byId(`game-${gameId}`).click();
  openExclusions = () =>
    this.page
      .getByRole("button", { name: new RegExp(`^${this.strings.setup.exclusions}`) })
      .click();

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
    for (const id of ids) await this.byId(`exclude-${id}`).click();
    await this.back();
  }

  async randomize() {
    const [before = "none"] = await this.byId("seed").allTextContents();
    await this.tap(this.strings.setup.randomize);
    await expect(this.byId("seed")).not.toHaveText(before);
    await this.settled();
  }

  async drawSeed(seed) {
    await this.tap(this.strings.seed.use);
    await this.page.getByRole("textbox", { name: this.strings.seed.label }).fill(String(seed));
    await this.tap(this.strings.seed.draw);
  }

  settled = () => expect(this.byId("result")).toHaveAttribute("aria-busy", "false");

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
    await this.settled();
    const result = this.byId("result");
    await expect
      .poll(() => result.locator('[data-testid="piece"]:has([data-expoimage]) img').count())
      .toBeGreaterThan(0);
    return result.evaluate((root) => ({
      seed: root.querySelector('[data-testid="seed"]').textContent.replace(/\D/g, ""),
      pieces: [...root.querySelectorAll("img")].map(({ src }) => new URL(src).pathname),
      map: root.querySelector('[data-testid="map"] svg')?.outerHTML,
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

  stored = (key) =>
    this.page.evaluate((name) => JSON.parse(localStorage.getItem(`state/1/${name}`)), key);
  storage = () => this.page.evaluate(() => ({ ...localStorage }));
  store = (key, value) =>
    this.page.evaluate(
      ([name, text]) => localStorage.setItem(`state/1/${name}`, text),
      [key, JSON.stringify(value)]
    );
}
