import { localRequestSchema } from '@/domain/local/calls';
import { nearestTownSchema, searchTownsSchema } from '@/domain/places/calls';
import { deleteMatching } from '@/functions/src/core/documents';
import type { Feature } from '@/functions/src/core/feature';
import { nearestTown } from '@/functions/src/places/gazetteer';
import { searchTowns } from '@/functions/src/places/searchTowns';

import { getLocal } from './getLocal';
import { indexCluster, indexReport, LOCAL_INDEX } from './localIndex';

export const local: Feature = {
  calls: {
    getLocal: { access: 'member', input: localRequestSchema, run: getLocal },
    searchTowns: {
      access: 'member',
      input: searchTownsSchema,
      run: async (_ctx, _uid, { query }) => searchTowns(query),
    },
    nearestTown: { access: 'member', input: nearestTownSchema, run: async (_ctx, _uid, point) => nearestTown(point) },
  },
  triggers: { indexReport, indexCluster },
  erase: ({ db }, uid) => deleteMatching(db.collection(LOCAL_INDEX).where('authorId', '==', uid)),
};
