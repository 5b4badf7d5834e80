import { blockPath } from '@/domain/marks';
import { getProfileSchema } from '@/domain/people/calls';
import { ownerOfHandle } from '@/functions/src/account/handles';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

import { bundlePeople, readPeople } from './readPeople';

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
