import { drawSetup, encodeShare, settingsFor } from "@randomizer/engine";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import axios from "axios";
import Constants from "expo-constants";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import {
  AccessibilityInfo,
  Appearance,
  BackHandler,
  Dimensions,
  Linking,
  Platform,
} from "react-native";
import { App } from "../App";
import { useTextScale } from "../components/ui/TextScale";
import { refetchCatalogue } from "../store/catalogueStore";
import { historyOf } from "../store/history/historyStore";
import { language, randomizeCount, setPreference } from "../store/preferences";
import { eraseEntries } from "../store/storage/entries";
import { builtInGame } from "./builtInGame";

// What only a phone does, pinned as far as the presets can see it.

jest.useFakeTimers();
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const gaia = builtInGame("gaia-project");
const isAndroid = Platform.OS === "android";
const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const hosts = (matches) => screen.container.queryAll(matches);
const dialogs = () => hosts(({ props }) => props.role === "dialog");

async function drawGaia() {
  await press(/Gaia Project/);
  await press("Randomize");
}

beforeEach(async () => {
  await eraseEntries();
  jest.spyOn(axios, "get").mockResolvedValue({ data: JSON.stringify({ games: [gaia] }) });
  Linking.getInitialURL.mockResolvedValue(null);
  await render(<App />);
});

test("no dialog is a Modal, so the fifth draw's ad and a sheet cannot block each other", async () => {
  await act(() => setPreference(randomizeCount, 4));
  await press(/Gaia Project/);
  await press(/Use a seed/);
  expect([dialogs().length, hosts(({ type }) => type === "Modal")]).toEqual([1, []]);
  await fireEvent.changeText(screen.getByLabelText("Seed"), "7");
  await press("Draw");
  await press("Close ad");
  await press(/Seat 1/);
  expect(dialogs()).toHaveLength(1);
});

test("a sheet closes for VoiceOver's escape, Android's Back and an incoming link", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { setup } = drawSetup(gaia, settingsFor(gaia), 12345);
  await drawGaia();
  for (const close of [
    () => dialogs()[0].props.onAccessibilityEscape(),
    () => expect(listen.mock.lastCall[1]()).toBe(true),
    () =>
      Linking.addEventListener.mock.lastCall[1]({
        url: `setuprandomizer://s/${encodeShare(setup)}`,
      }),
  ]) {
    await press("Legend");
    expect(dialogs()).toHaveLength(1);
    await act(close);
    expect(dialogs()).toEqual([]);
  }
  expect(await screen.findByText("Seed 12345")).toBeTruthy();
});

test("the screen is kept awake only while laying out", async () => {
  await drawGaia();
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  await press(/Lay it out/);
  await press("Next");
  expect(
    [activateKeepAwakeAsync, deactivateKeepAwake].map(({ mock }) => mock.calls.length)
  ).toEqual([1, 0]);
  await press("Back");
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

test("a sector's tap target is drawn last, over every planet", async () => {
  await drawGaia();
  const shapes = hosts(({ type }) => /^RNSVG(Path|Text|Circle)$/.test(type));
  expect(shapes.slice(-7).map(({ props }) => props.testID)).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((n) => `target-${n}`)
  );
  await fireEvent.press(shapes.at(-1));
  expect(historyOf("gaia-project").undoSteps.at(-1).kind).toBe("handEdit");
});

test("the system's bars and keyboard follow the app's theme, and then the phone's again", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await press("Settings");
  await press("Dark", "radio");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  expect(NavigationBar.setStyle.mock.lastCall).toEqual(isAndroid ? ["light"] : undefined);
  await fireEvent.press(screen.getAllByRole("radio", { name: "System" })[1]);
  expect(setColorScheme).toHaveBeenLastCalledWith("auto");
});

test("the player count and a lost connection are spoken", async () => {
  await press(/Gaia Project/);
  await press("More players");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("3 players");
  axios.get.mockRejectedValue(new Error("Down"));
  await act(refetchCatalogue);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^No connection/)
  );
});

test("Korean breaks only between words", async () => {
  await act(() => setPreference(language, "ko"));
  const title = "가-이-아 프-로-젝-트".replaceAll("-", isAndroid ? "\u2060" : "");
  expect((await screen.findByText(title)).props.lineBreakStrategyIOS).toBe("hangul-word");
});

test("the size of text is the one that the phone reports", async () => {
  const window = Dimensions.get("window");
  const { result } = await renderHook(useTextScale);
  await act(() => Dimensions.set({ window: { ...window, fontScale: 1.5 } }));
  expect(result.current).toBe(1.5);
  await act(() => Dimensions.set({ window }));
});

test("the splash is held until there is a screen to show", async () => {
  await screen.unmount();
  SplashScreen.hide.mockClear();
  Linking.getInitialURL.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 400, null)));
  await render(<App />);
  await pass(300);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await screen.findByText("Gaia Project");
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("pictures are kept in memory", async () => {
  await screen.findByText("Gaia Project");
  expect(hosts(({ props }) => props.cachePolicy).map(({ props }) => props.cachePolicy)).toEqual([
    "memory-disk",
  ]);
});

test("Terms, Privacy and Manage subscription show when the build sets them", async () => {
  await press("Settings");
  expect(screen.queryAllByRole("link")).toEqual([]);
  Object.assign(Constants.expoConfig.extra, {
    termsUrl: "https://example.org/terms",
    privacyUrl: "https://example.org/privacy",
    manageSubscriptionUrl: "https://example.org/manage",
  });
  await press("Subscribe");
  await press("Privacy", "link");
  expect(Linking.openURL).toHaveBeenCalledWith("https://example.org/privacy");
  expect(screen.getAllByRole("link")).toHaveLength(3);
});
