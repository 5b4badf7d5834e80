import type { Firestore } from 'firebase-admin/firestore';

import { handleProblem, normalizeHandle } from '@/domain/account/handle';
import { blockPath } from '@/domain/marks';
import { getProfileSchema } from '@/domain/people/calls';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

import { bundlePeople, readPeople } from './readPeople';

export async function ownerOfHandle(db: Firestore, typed: string): Promise<string | null> {
  const handle = normalizeHandle(typed);
  return handleProblem(handle) ? null : ((await readDoc<{ uid?: string }>(db, `handles/${handle}`))?.uid ?? null);
}

export const getProfile: Callable<'getProfile'> = {
  access: 'member',
  input: getProfileSchema,
  async run({ db }, uid, { handle }) {
    const userId = await ownerOfHandle(db, handle);
    if (!userId) return { userId, bundle: {} };
    const seen = await readPeople(db, uid, [userId]);
    const { users, marks } = bundlePeople(seen).bundle;
    const ownBlock = blockPath(uid, userId);
    const hasBlocked = seen.circle.blocked.includes(userId) && (await readDoc(db, ownBlock)) !== null;
    return { userId, bundle: { users, marks: { ...marks, [ownBlock]: hasBlocked } } };
  },
};
