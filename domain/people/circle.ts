/** `circles/{uid}`: kept by the server from follows and blocks, so that one read answers both. Only its person reads it. */
export interface Circle {
  following: string[];
  /** Blocked in either direction. */
  blocked: string[];
}

export const EMPTY_CIRCLE: Circle = { following: [], blocked: [] };

/** The ids with some added (true) and some taken out (false). The last word on an id wins. */
export function withChanges(ids: readonly string[], changes: Iterable<readonly [id: string, on: boolean]>): string[] {
  const changed = new Set(ids);
  for (const [id, on] of changes) {
    if (on) changed.add(id);
    else changed.delete(id);
  }
  return [...changed];
}
