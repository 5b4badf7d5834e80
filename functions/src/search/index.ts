import type { Feature } from '@/functions/src/core/feature';

import { searchHashtags } from './hashtags';
import { CHIRP_INDEX, NEWS_INDEX, PEOPLE_INDEX } from './indexes';
import { searchChirps, searchNews, searchPeople } from './results';
import { indexing } from './searchIndex';
import { updateTrends } from './trends';

/** It needs no `erase`: emptying a profile and its Chirps sets off the triggers that take them out. */
export const search: Feature = {
  calls: { searchChirps, searchPeople, searchNews, searchHashtags },
  triggers: {
    indexChirp: indexing(CHIRP_INDEX),
    indexPerson: indexing(PEOPLE_INDEX),
    indexArticle: indexing(NEWS_INDEX),
  },
  jobs: { updateTrends },
};
