import { create } from "zustand";

export interface Message {
  text: string;
  /** An invisible message is only for screen readers. */
  isVisible: boolean;
}

interface MessageState {
  message?: Message;
  /** The height of the focused screen's notices and actions, which a toast must not cover. */
  clearance: number;
  /** A sheet or dialog is open, and leaves a toast only the dimmed actions to stand on. */
  hasOverlay: boolean;
}

export const useMessageStore = create<MessageState>(() => ({ clearance: 0, hasOverlay: false }));

export function toast(text: string): void {
  useMessageStore.setState({ message: { text, isVisible: true } });
}

export function announce(text: string): void {
  useMessageStore.setState({ message: { text, isVisible: false } });
}

export function clearMessage(): void {
  useMessageStore.setState({ message: undefined });
}

export function keepToastsAbove(clearance: number): void {
  useMessageStore.setState({ clearance });
}

/** A message is about what was on screen, so it goes when something opens over that. */
export function noteOverlay(hasOverlay: boolean): void {
  useMessageStore.setState({ hasOverlay, ...(hasOverlay && { message: undefined }) });
}
