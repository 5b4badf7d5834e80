import { nearestTownSchema, searchTownsSchema } from '@/domain/places/calls';
import type { Feature } from '@/functions/src/core/feature';
import { nearestTown } from '@/functions/src/places/gazetteer';
import { searchTowns } from '@/functions/src/places/searchTowns';

export const local: Feature = {
  calls: {
    searchTowns: {
      access: 'member',
      input: searchTownsSchema,
      run: async (_ctx, _uid, { query }) => searchTowns(query),
    },
    nearestTown: { access: 'member', input: nearestTownSchema, run: async (_ctx, _uid, point) => nearestTown(point) },
  },
};
