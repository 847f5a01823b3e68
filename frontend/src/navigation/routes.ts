import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** What a share link carries. */
export interface Link {
  token: string;
  names: string[];
}

// React Navigation needs an index signature, which only a type alias has implicitly.
export type Routes = {
  Home: undefined;
  GameSetup: { gameId: string };
  /** `group` is the type whose components it opens at. */
  Exclusions: { gameId: string; group?: string };
  /** Lays out the game's current result. */
  Walk: { gameId: string };
  SharedSetup: Link;
  SharedWalk: Link;
  Settings: undefined;
  Paywall: undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<keyof Routes>["navigation"];
