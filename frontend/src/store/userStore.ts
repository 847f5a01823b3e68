import { type Choices, DEFAULT_CHOICES, type SetupResult } from "@randomizer/engine";
import { create } from "zustand";
import { toggled } from "../utils/toggled";
import { EMPTY_STATE, type SavedState } from "./savedState";

export const useUserStore = create<SavedState>(() => EMPTY_STATE);

export function choicesOf({ choices }: SavedState, gameId: string): Choices {
  return choices.get(gameId) ?? DEFAULT_CHOICES;
}

export function toggleFavorite(gameId: string): void {
  useUserStore.setState(({ favorites }) => ({ favorites: toggled(favorites, gameId) }));
}

export function changeChoices(
  gameId: string,
  change: (current: Choices) => Partial<Choices>
): void {
  useUserStore.setState((state) => {
    const current = choicesOf(state, gameId);
    return { choices: new Map(state.choices).set(gameId, { ...current, ...change(current) }) };
  });
}

export function saveResult(result: SetupResult): void {
  useUserStore.setState(({ lastResults }) => ({
    lastResults: new Map(lastResults).set(result.gameId, result),
  }));
}
