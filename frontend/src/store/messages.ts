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
}

export const useMessageStore = create<MessageState>(() => ({ clearance: 0 }));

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
