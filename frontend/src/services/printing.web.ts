import { useEffect, useState } from "react";
import { flushSync } from "react-dom";

export function useIsPrinting(): boolean {
  const [isPrinting, setIsPrinting] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    // The browser lays the page out as soon as the event is over, so React cannot wait.
    const set = (value: boolean): void => flushSync(() => setIsPrinting(value));
    addEventListener("beforeprint", () => set(true), listening);
    addEventListener("afterprint", () => set(false), listening);
    matchMedia("print").addEventListener("change", ({ matches }) => set(matches), listening);
    return () => listening.abort();
  }, []);
  return isPrinting;
}
