import type { Mute } from '@/domain/mutes/mute';

/** `circles/{uid}`: kept by the server from follows, blocks and mutes, so that one read has them all. Only its person reads it. */
export interface Circle {
  following: string[];
  /** Blocked in either direction. */
  blocked: string[];
  /** By id; missing until the first. One that has ended can stay for a while. */
  mutes?: Record<string, Mute>;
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
