import { type ReactNode, useDeferredValue } from "react";

/** Mounts something costly just after its screen has appeared, so that the tap is answered first. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
