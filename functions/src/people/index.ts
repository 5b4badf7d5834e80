import { otherPersonSchema } from '@/domain/people/calls';
import type { Feature } from '@/functions/src/core/feature';

import { listBlocked, listFollows } from './lists';
import { getProfile } from './profile';
import { suggestPeople } from './suggestions';
import { blockWritten, eraseTies, followWritten, syncBlocks } from './ties';

export const people: Feature = {
  calls: {
    getProfile,
    listFollows,
    listBlocked,
    suggestPeople,
    settleBlock: {
      access: 'member',
      input: otherPersonSchema,
      run: async ({ db }, uid, { userId }) => ({ blocked: await syncBlocks(db, uid, userId) }),
    },
  },
  triggers: { followWritten, blockWritten },
  erase: eraseTies,
};
