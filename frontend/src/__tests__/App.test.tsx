import AsyncStorage from "@react-native-async-storage/async-storage";
import { drawSetup, encodeShare, findToken, openShare, settingsFor } from "@randomizer/engine";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import * as Clipboard from "expo-clipboard";
import { AccessibilityInfo, Linking, Text } from "react-native";
import { App } from "../App";
import { ErrorBoundary } from "../components/ui/ErrorBoundary";
import { historyOf } from "../store/history/historyStore";
import { eraseEntries } from "../store/storage/entries";
import { builtInGame } from "./builtInGame";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

jest.useFakeTimers();

const gaia = builtInGame("gaia-project");
const games = [gaia, builtInGame("scythe")];
const { setup } = drawSetup(gaia, settingsFor(gaia), 12345);
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

beforeEach(async () => {
  await eraseEntries();
  jest.spyOn(axios, "get").mockResolvedValue({ data: JSON.stringify({ games }) });
  Clipboard.setStringAsync.mockResolvedValue(true);
  Linking.getInitialURL.mockResolvedValue(null);
});

test("Home, Randomize, a sector tap and Share", async () => {
  await render(<App />);
  await press(/Gaia Project/);
  expect(axios.get).toHaveBeenCalledWith(
    "/catalogue",
    expect.objectContaining({ baseURL: "https://catalogue.test" })
  );
  await press("Randomize");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Setup drawn/)
  );
  await press(/position 4,/);
  await press("Share");
  expect(await screen.findByText("Link copied")).toBeTruthy();

  const [link] = Clipboard.setStringAsync.mock.lastCall;
  const [saved] = JSON.parse(await AsyncStorage.getItem("state/3/game/gaia-project")).draws;
  expect(link).toMatch(/^setuprandomizer:\/\/s\/2_gaia-project_/);
  expect(saved).toMatchObject(openShare(findToken(link), games).setup);
  expect(saved.mapLayout[3].rotation).toBe((saved.drawnRotations[3] + 1) % 6);
});

test("a refused copy shows the link", async () => {
  Clipboard.setStringAsync.mockRejectedValue(new Error("Refused"));
  await render(<App />);
  await press(/Scythe/);
  await press("Randomize");
  await press("Share");
  expect(await screen.findByText(/^setuprandomizer:/)).toBeTruthy();
});

test("a link opens the app, even when the system is slow to hand it over", async () => {
  const link = `setuprandomizer://s/${encodeShare(setup)}).`;
  Linking.getInitialURL.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 400, link))
  );
  await render(<App />);
  expect(await screen.findByText("Seed 12345", {}, { timeout: 20_000 })).toBeTruthy();
});

test("a link opens in the running app", async () => {
  await render(<App />);
  await press(/Scythe/);
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  await act(() => onLink({ url: `setuprandomizer://s/${encodeShare(setup)}` }));
  expect(await screen.findByText("Seed 12345")).toBeTruthy();
  expect(historyOf("gaia-project").draws).toEqual([]);
});

test("a crash shows a message with a way back", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error("Broken");
    return <Text>Mended</Text>;
  }
  await render(
    <ErrorBoundary onRecover={() => (isBroken = false)}>
      <Fragile />
    </ErrorBoundary>
  );
  await press("Go to Home");
  await waitFor(() => expect(screen.getByText("Mended")).toBeTruthy());
});
