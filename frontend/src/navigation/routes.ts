import type { NativeStackScreenProps } from "@react-navigation/native-stack";

// React Navigation needs an index signature, which only a type alias has implicitly.
export type Routes = {
  Home: undefined;
  GameSetup: { gameId: string };
  /** `group` is the type whose pieces it opens at. */
  Exclusions: { gameId: string; group?: string };
  SharedSetup: { token: string };
  Settings: undefined;
  Paywall: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<keyof Routes>["navigation"];
