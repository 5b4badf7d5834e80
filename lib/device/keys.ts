/** What each key does, by its `KeyboardEvent.key`. */
export type KeyActions = Record<string, () => void>;

/** Keyboard shortcuts for a whole screen. Phones have none. */
export function useKeys(_actions: KeyActions, _enabled: boolean): void {}
