import type { FeedServer } from '@/dev/harness/news';
import type { World } from '@/dev/harness/world';

/** The triggers run between rounds, so within one, nothing may depend on them or undo what the same round did. */
export const ROUNDS = ['post', 'respond', 'revise', 'leave'] as const;
export type Round = (typeof ROUNDS)[number];

type Step = (world: World, publishers: FeedServer) => unknown;

/**
 * The default export of each file in tests/faults/scenes: one feature's part in a small community's life. `ada` posts,
 * `bea` and `cyd` respond, `dan` is blocked and suspended, `cyd` deletes their account, and `mod` is staff.
 */
export interface Scene extends Partial<Record<Round, Step>> {
  /** For each of the feature's jobs: what gives it work to do, after the last round. */
  due?: Record<string, Step>;
}

export const BRISTOL = 2654675;

export const later = (ms: number) => (world: World) => world.clock.advance(ms);
