import { useEffect, useState } from "react";
import { flushSync } from "react-dom";

export function useIsPrinting(): boolean {
  const [hasJob, setHasJob] = useState(false);
  // Within one job, Chromium switches the medium back and forth.
  const [isOnPaper, setIsOnPaper] = useState(false);
  useEffect(() => {
    const listening = new AbortController();
    const paper = matchMedia("print");
    // The browser lays the page out as soon as the event is over, so React cannot wait.
    addEventListener("beforeprint", () => flushSync(() => setHasJob(true)), listening);
    addEventListener("afterprint", () => setHasJob(false), listening);
    paper.addEventListener("change", () => flushSync(() => setIsOnPaper(paper.matches)), listening);
    return () => listening.abort();
  }, []);
  return hasJob || isOnPaper;
}
