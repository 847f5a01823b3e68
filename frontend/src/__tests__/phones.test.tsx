import { act, fireEvent, render, screen } from "@testing-library/react-native";
import axios from "axios";
import Constants from "expo-constants";
import { AccessibilityInfo, Appearance, Linking, Platform, TextInput } from "react-native";
import { App } from "../App";
import { refetchCatalogue } from "../store/catalogueStore";
import { recordOf } from "../store/history/historyStore";
import { setPreference, randomizeCount } from "../store/preferences";
import { eraseEntries } from "../store/storage/entries";
import { builtInGame } from "./builtInGame";

// What only a phone does, pinned as far as the presets can see it.

jest.useFakeTimers();

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const pass = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const hosts = (matches) => screen.container.queryAll(matches);
const modals = () => hosts(({ type }) => type === "Modal");

beforeEach(async () => {
  await eraseEntries();
  jest
    .spyOn(axios, "get")
    .mockResolvedValue({ data: JSON.stringify({ games: [builtInGame("gaia-project")] }) });
  Linking.getInitialURL.mockResolvedValue(null);
  await render(<App />);
});

test("the fifth draw's ad waits until the seed dialog has gone, which on iOS takes a moment", async () => {
  await act(() => setPreference(randomizeCount, 4));
  await press(/Gaia Project/);
  await press(/Use a seed/);
  await fireEvent.changeText(screen.getByLabelText("Seed"), "7");
  await press("Draw");
  await pass(100);
  expect(modals()).toHaveLength(Platform.OS === "ios" ? 0 : 1);
  await pass(1000);
  await press("Close ad");
  await pass(1000);
});

test("dialogs, sheets and the enlarged map turn with the phone, and the seed field is focused once shown", async () => {
  await press(/Gaia Project/);
  await press("Randomize");
  for (const [opener, closer] of [
    [/Enlarge/, "Close"],
    [/Seat 1/, "Close"],
    [/Use a seed/, "Cancel"],
  ]) {
    await press(opener);
    const [{ props }] = modals();
    expect(props.supportedOrientations).toContain("landscape");
    TextInput.prototype.focus.mockClear();
    await act(() => props.onShow?.());
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(closer === "Cancel" ? 1 : 0);
    await press(closer);
  }
  await pass(1000);
});

test("a sector's tap target is drawn last, over every planet", async () => {
  await press(/Gaia Project/);
  await press("Randomize");
  const shapes = hosts(({ type }) => /^RNSVG(Path|Text|Circle)$/.test(type));
  expect(shapes.slice(-7).map(({ props }) => props.testID)).toEqual(
    [0, 1, 2, 3, 4, 5, 6].map((n) => `target-${n}`)
  );
  await fireEvent.press(shapes.at(-1));
  expect(recordOf("gaia-project").changes.at(-1).kind).toBe("handEdit");
});

test("the system's bars and keyboard follow the app's theme, and then the phone's again", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await press("Settings");
  await press("Dark", "radio");
  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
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

test("Korean breaks between words, and pictures are kept in memory", async () => {
  expect((await screen.findByText("Gaia Project")).props.lineBreakStrategyIOS).toBe("hangul-word");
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
