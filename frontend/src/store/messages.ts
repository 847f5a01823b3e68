import { create } from "zustand";

export interface Message {
  text: string;
  /** An invisible message is only for screen readers. */
  isVisible: boolean;
}

export const useMessageStore = create<{ message?: Message }>(() => ({}));

export function toast(text: string): void {
  useMessageStore.setState({ message: { text, isVisible: true } });
}

export function announce(text: string): void {
  useMessageStore.setState({ message: { text, isVisible: false } });
}

export function clearMessage(): void {
  useMessageStore.setState({ message: undefined });
}
