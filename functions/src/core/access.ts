import type { Standing } from '@/domain/account/account';
import { Refusal } from '@/domain/refusal';

import { readDoc } from './documents';
import type { Access, ServerContext } from './feature';

/** State and role are read on every call: a token stays valid for up to an hour after either is taken away. */
export async function requireAccess(ctx: ServerContext, uid: string, access: Access): Promise<void> {
  if (access === 'signedIn') return;
  const standing = await readDoc<Standing>(ctx.db, `accounts/${uid}`);
  if (standing && standing.state !== 'active') {
    throw new Refusal('permission-denied', `This account has been ${standing.state}.`);
  }
  if (access === 'staff') {
    if (!(await readDoc(ctx.db, `staff/${uid}`))) throw new Refusal('permission-denied', 'Only staff can do this.');
    return;
  }
  if (!standing) throw new Refusal('failed-precondition', 'Finish setting up your profile first.');
  if (access === 'writer' && standing.pausedUntil !== null && standing.pausedUntil > ctx.clock.now()) {
    throw new Refusal(
      'resource-exhausted',
      'You’ve done a lot in a short time. Try again later.',
      standing.pausedUntil,
    );
  }
}
