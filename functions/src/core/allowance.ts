import type { Transaction } from 'firebase-admin/firestore';

import { RATE_LIMITS, type RateLimitedAct } from '@/domain/limits';

import { readDoc } from './documents';
import type { ServerContext } from './feature';

interface Use {
  itemId: string;
  at: number;
}

export interface Allowance {
  /** Null when there is room for the item; otherwise when there will be. */
  retryAt: number | null;
  /** Records the item. A transaction reads before it writes, so call this after the last read. */
  spend(): void;
}

/** Looks at a rolling rate limit inside `tx`, so that parallel requests cannot pass it. An item seen before is free. */
export async function readAllowance(
  ctx: ServerContext,
  tx: Transaction,
  { uid, act, itemId }: { uid: string; act: RateLimitedAct; itemId: string },
): Promise<Allowance> {
  const { max, windowMs } = RATE_LIMITS[act];
  const ref = ctx.db.doc(`accounts/${uid}/allowances/${act}`);
  const stored = await readDoc<{ uses: Use[] }>(ctx.db, ref.path, tx);
  const now = ctx.clock.now();
  const uses = (stored?.uses ?? []).filter(({ at }) => at > now - windowMs);
  if (uses.some((use) => use.itemId === itemId)) return { retryAt: null, spend: () => undefined };

  const blocking = uses.at(-max);
  return {
    retryAt: blocking ? blocking.at + windowMs : null,
    spend: () => void tx.set(ref, { uses: [...uses, { itemId, at: now }] }),
  };
}

/** For what owners write directly: counts an item that already exists, and past the limit pauses the account's writes. */
export function pauseIfOverLimit(
  ctx: ServerContext,
  use: { uid: string; act: RateLimitedAct; itemId: string },
): Promise<void> {
  return ctx.db.runTransaction(async (tx) => {
    const { retryAt, spend } = await readAllowance(ctx, tx, use);
    if (retryAt === null) spend();
    else tx.update(ctx.db.doc(`accounts/${use.uid}`), { pausedUntil: new Date(retryAt) });
  });
}
