import AsyncStorage from "@react-native-async-storage/async-storage";
import { closeLocalInterstitial, localAds, useLocalInterstitial } from "../local/localAds";
import { localBilling } from "../local/localBilling";
import { updatePretendStore } from "../local/pretendStore";
import { adContract, billingContract } from "./contracts";

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

describe("the local billing service", () => {
  billingContract(() => ({
    billing: localBilling,
    cancelNext: () => updatePretendStore({ cancelsPurchases: true }),
    refuse: () => updatePretendStore({ failsBilling: true }),
    hang: () => AsyncStorage.getItem.mockReturnValueOnce(new Promise(() => {})),
    endSubscription: () => updatePretendStore({ paidUntil: null }),
    reinstall: () => updatePretendStore({ isKnownToDevice: false }).then(() => localBilling),
  }));
});

describe("the local ad service", () => {
  adContract(() => ({
    ads: localAds,
    fail: () => updatePretendStore({ failsAds: true }),
    dismiss: closeLocalInterstitial,
    isShowing: () => useLocalInterstitial.getState().isShowing,
  }));
});
