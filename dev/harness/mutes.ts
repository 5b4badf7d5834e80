import { randomBytes } from 'node:crypto';

import { type MuteKind, mutePath } from '@/domain/mutes/mute';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

/** A mute that is in force when this resolves, to its id. Without `lastsMs` it is for good. */
export async function addMute(
  ctx: ServerContext,
  userId: string,
  kind: MuteKind,
  value: string,
  lastsMs?: number,
): Promise<string> {
  const id = randomBytes(8).toString('hex');
  const until = lastsMs === undefined ? null : new Date(ctx.clock.now() + lastsMs);
  await ctx.db.doc(mutePath(userId, id)).set({ userId, kind, value, until });
  await runCall(ctx, userId, 'settleMute', { id });
  return id;
}
