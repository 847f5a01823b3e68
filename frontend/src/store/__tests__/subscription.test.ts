import { builtInGame } from "../../__tests__/builtInGame";
import { after, never, pass, restart } from "./restart";

jest.useFakeTimers();

const DAY = 24 * 60 * 60 * 1000;
const isAdFree = (app) => app.valueOf(app.entitlement).adFree;

async function started() {
  const app = restart();
  await app.loadEntries();
  return app;
}

test("when checks fail or hang, the last known value holds until it expires", async () => {
  const app = await started();
  await app.subscribe();
  jest
    .spyOn(app.billing, "getEntitlement")
    .mockImplementationOnce(never)
    .mockRejectedValue(new Error("Down"));
  await Promise.all([app.checkEntitlement(), pass(10_000)]);
  await pass(27 * DAY);
  await app.checkEntitlement();
  expect(isAdFree(app)).toBe(true);
  await pass(5 * DAY);
  await app.checkEntitlement();
  expect(isAdFree(app)).toBe(false);
});

test("the subscription renews by itself", async () => {
  const app = await started();
  await app.subscribe();
  await pass(100 * DAY);
  await app.checkEntitlement();
  expect(Date.parse(app.valueOf(app.entitlement).expiresAt)).toBeGreaterThan(Date.now());
});

test("a slow check cannot undo a newer purchase", async () => {
  const app = await started();
  const before = await app.billing.getEntitlement();
  jest.spyOn(app.billing, "getEntitlement").mockReturnValue(after(2000, before));
  await Promise.all([app.checkEntitlement(), app.subscribe(), pass(2000)]);
  expect(isAdFree(app)).toBe(true);
});

test("a double tap buys once", async () => {
  const app = await started();
  const purchase = jest.spyOn(app.billing, "purchase");
  expect(await Promise.all([app.subscribe(), app.subscribe()])).toEqual([true, false]);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test("the result is saved before the interstitial, and the count resets even if the ad fails", async () => {
  const app = await started();
  const seedsSavedAtAds = [];
  jest.spyOn(app.ads, "showInterstitial").mockImplementation(async () => {
    seedsSavedAtAds.push(JSON.parse(app.stored["state/3/game/scythe"]).draws.at(-1).seed);
    throw new Error("No ad");
  });
  for (let seed = 1; seed <= 11; seed++) {
    app.randomize(builtInGame("scythe"), seed);
    await pass(10);
  }
  expect(seedsSavedAtAds).toEqual([5, 10]);
});

test("the word that nothing was found goes with a purchase, and never stands beside Ad-free", async () => {
  const app = await started();
  const state = () => [isAdFree(app), app.useBillingStore.getState().failure];
  await app.restorePurchases();
  expect(state()).toEqual([false, "nothingToRestore"]);
  await app.billing.purchase();
  await app.checkEntitlement();
  expect(state()).toEqual([true, undefined]);
  await app.updatePretendStore({ paidUntil: null });
  await app.restorePurchases();
  expect(state()).toEqual([false, "nothingToRestore"]);
});
