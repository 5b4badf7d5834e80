/** Phones have no window title. */
export function useWindowTitle(_title: string): void {}
