/** A phone's Back goes by the navigators themselves, with no history to keep in step. */
export function useFirstHistoryEntry(): void {}
