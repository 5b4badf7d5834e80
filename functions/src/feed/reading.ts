import type { Firestore } from 'firebase-admin/firestore';

import type { FeedRequest } from '@/domain/feed/calls';
import type { Taste } from '@/domain/feed/ranking';
import type { FeedRow } from '@/domain/feed/row';
import { createLens, type Lens } from '@/domain/people/lens';
import type { ServerContext } from '@/functions/src/core/feature';
import { readCircle } from '@/functions/src/people/circle';

import { livePool } from './livePool';
import { lookUpUsers } from './lookUp';
import type { Pool, PooledItem } from './pool';

/** One viewer's look at the pool. */
export interface Reading {
  db: Firestore;
  pool: Pool;
  viewerId: string;
  taste: Taste;
  lens: Lens;
  now: number;
}

/** A page before its bundle is made. */
export interface Selection {
  picks: { row: FeedRow; item: PooledItem }[];
  next: FeedRequest | null;
}

export async function startReading(ctx: ServerContext, viewerId: string): Promise<Reading> {
  const { db } = ctx;
  const [pool, circle] = await Promise.all([livePool(ctx), readCircle(db, viewerId)]);
  const now = ctx.clock.now();
  const [viewer] = await lookUpUsers(db, pool, [viewerId]);
  const taste = { interests: new Set(viewer?.interests), following: new Set(circle.following) };
  return { db, pool, viewerId, taste, lens: createLens(viewerId, circle, now), now };
}

/** The first `limit` items that pass. It looks no further, since a lens with muted words reads each item's text. */
export function firstPassing<Item>(items: Iterable<Item>, limit: number, passes: (item: Item) => boolean): Item[] {
  const found: Item[] = [];
  for (const item of items) {
    if (passes(item)) found.push(item);
    if (found.length === limit) break;
  }
  return found;
}
