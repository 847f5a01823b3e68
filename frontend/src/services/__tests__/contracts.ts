import { PurchaseCancelled } from "../billing";

// An adapter's test calls these with a rig that works its store's or ad network's sandbox.

const DAY = 24 * 60 * 60 * 1000;

/**
 * `start` gives a new customer's `billing`, and the means to `cancelNext` purchase, `refuse`,
 * `hang`, `endSubscription` and `reinstall`, which gives the service as the new install has it.
 */
export function billingContract(start) {
  const FREE = { adFree: false, expiresAt: null, lastCheckedAt: expect.any(String) };

  test("the offer has a price for one month, and a new customer is not ad-free", async () => {
    const { billing } = await start();
    expect(await billing.getOffer()).toEqual({
      price: expect.stringMatching(/\d/),
      period: "1 month",
    });
    expect([await billing.getEntitlement(), await billing.restore()]).toEqual([FREE, FREE]);
  });

  test("a purchase is ad-free for about a month, and buying twice adds nothing", async () => {
    const { billing } = await start();
    const { adFree, expiresAt } = await billing.purchase();
    expect(adFree).toBe(true);
    expect(Math.abs(Date.parse(expiresAt) - Date.now() - 30 * DAY)).toBeLessThanOrEqual(2.1 * DAY);
    expect(await billing.purchase()).toMatchObject({ adFree, expiresAt });
    expect(await billing.getEntitlement()).toMatchObject({ adFree, expiresAt });
  });

  test("a cancelled purchase rejects as such, and changes nothing", async () => {
    const { billing, cancelNext } = await start();
    await cancelNext();
    await expect(billing.purchase()).rejects.toBeInstanceOf(PurchaseCancelled);
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test("a refusal rejects, as no cancellation, rather than say that there is no subscription", async () => {
    const { billing, refuse } = await start();
    await billing.purchase();
    await refuse();
    for (const method of ["getOffer", "purchase", "restore", "getEntitlement"]) {
      await expect(billing[method]()).rejects.not.toBeInstanceOf(PurchaseCancelled);
    }
  });

  test("a subscription that has expired is not ad-free, and is not restored", async () => {
    const { billing, endSubscription } = await start();
    await billing.purchase();
    await endSubscription();
    expect([await billing.getEntitlement(), await billing.restore()]).toMatchObject([
      { adFree: false },
      { adFree: false },
    ]);
  });

  test("after a reinstall, Restore brings the subscription back to stay", async () => {
    const rig = await start();
    const { expiresAt } = await rig.billing.purchase();
    const billing = await rig.reinstall();
    expect(await billing.restore()).toMatchObject({ adFree: true, expiresAt });
    expect(await billing.getEntitlement()).toMatchObject({ adFree: true });
  });

  test("a store that hangs gives no made-up answer", async () => {
    const { billing, hang } = await start();
    await billing.purchase();
    await hang();
    const answered = jest.fn();
    billing.getEntitlement().then(answered, () => {});
    await jest.advanceTimersByTimeAsync(60_000);
    expect(answered).not.toHaveBeenCalledWith(expect.objectContaining({ adFree: false }));
  });
}

/** `start` gives `ads`, and the means to `fail` loading, `dismiss` an ad and ask if one `isShowing`. */
export function adContract(start) {
  test("a banner loads, and an interstitial shows only once it has loaded, and once per load", async () => {
    const { ads, isShowing, dismiss } = await start();
    await ads.showBanner();
    await ads.showInterstitial();
    expect(isShowing()).toBe(false);
    await ads.loadInterstitial();
    expect(isShowing()).toBe(false);
    await ads.showInterstitial();
    expect(isShowing()).toBe(true);
    await dismiss();
    await ads.showInterstitial();
    expect(isShowing()).toBe(false);
  });

  test("an ad that fails rejects, and shows nothing", async () => {
    const { ads, isShowing, fail } = await start();
    await fail();
    await expect(ads.showBanner()).rejects.toThrow();
    await expect(ads.loadInterstitial()).rejects.toThrow();
    await ads.showInterstitial();
    expect(isShowing()).toBe(false);
  });
}
