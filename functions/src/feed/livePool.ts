import { MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import { perInstance } from '@/functions/src/core/perInstance';

import { catchUp } from './catchUp';
import { loadPool } from './packedPool';
import { type Pool, trim } from './pool';

/** Starting again from the pack now and then puts right any change that committed too late to be noticed. */
const RELOAD_EVERY_MS = 30 * MINUTE_MS;
const TRIM_EVERY_CHANGES = 1000;

interface Memory {
  held?: { pool: Pool; loadedAt: number; untrimmed: number };
  /** Settles when the updates asked for so far have ended. */
  idle: Promise<unknown>;
  /** An update that has not started yet. */
  waiting?: Promise<Pool>;
}

const memoryOf = perInstance<Memory>(() => ({ idle: Promise.resolve() }));

async function update(ctx: ServerContext, memory: Memory): Promise<Pool> {
  const now = ctx.clock.now();
  const { held } = memory;
  if (!held || Math.abs(now - held.loadedAt) > RELOAD_EVERY_MS) {
    memory.held = { pool: await loadPool(ctx), loadedAt: now, untrimmed: 0 };
    return memory.held.pool;
  }
  held.untrimmed += await catchUp(ctx.db, held.pool);
  if (held.untrimmed >= TRIM_EVERY_CHANGES) {
    trim(held.pool, now);
    held.untrimmed = 0;
  }
  return held.pool;
}

/**
 * This instance's pool, with everything that was written before the call. An update that is under way may have looked
 * too early for that, so the requests that arrive during one share the next.
 */
export function livePool(ctx: ServerContext): Promise<Pool> {
  const memory = memoryOf(ctx);
  if (!memory.waiting) {
    memory.waiting = memory.idle.then(() => {
      memory.waiting = undefined;
      return update(ctx, memory);
    });
    memory.idle = memory.waiting.catch(() => undefined);
  }
  return memory.waiting;
}
