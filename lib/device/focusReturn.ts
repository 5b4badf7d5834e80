/** A phone's navigator looks after focus by itself. */
export function useFocusReturn(_inFront: boolean): object | null {
  return null;
}
