import type { Topic } from '@/domain/topics';

import { business } from './business';
import { community } from './community';
import { emergencies } from './emergencies';
import { entertainment } from './entertainment';
import { politics } from './politics';
import { science } from './science';
import { sports } from './sports';
import { technology } from './technology';
import type { Vocabulary } from './vocabulary';
import { weather } from './weather';

export const VOCABULARIES: Record<Topic, Vocabulary> = {
  politics,
  technology,
  sports,
  entertainment,
  business,
  science,
  weather,
  emergencies,
  community,
};
