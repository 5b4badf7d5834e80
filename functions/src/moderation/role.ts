import type { ServerContext } from '@/functions/src/core/feature';

import { requireOwnerOf } from './accounts';
import { logAction } from './audit';

/** For operators; no call leads here. Resolves to whether anything changed. */
export async function changeStaffRole(
  ctx: Pick<ServerContext, 'db' | 'clock'>,
  action: 'grant' | 'revoke',
  handle: string,
): Promise<boolean> {
  const userId = await requireOwnerOf(ctx.db, handle);
  const role = ctx.db.doc(`staff/${userId}`);
  return ctx.db.runTransaction(async (tx) => {
    if ((await tx.get(role)).exists === (action === 'grant')) return false;
    if (action === 'grant') tx.create(role, { role: 'moderator' });
    else tx.delete(role);
    logAction(ctx, tx, { action, staffId: null, userId, note: '' });
    return true;
  });
}
