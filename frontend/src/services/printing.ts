/** A phone's app is never printed. */
export function useIsPrinting(): boolean {
  return false;
}
