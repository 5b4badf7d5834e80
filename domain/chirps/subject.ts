import type { Subject } from '@/domain/people/lens';

import type { Chirp } from './chirp';

/** A Chirp as the lens sees it. Its link card's headline reaches the reader just as its text does. */
export function chirpSubject({ authorId, text, newsRef }: Pick<Chirp, 'authorId' | 'text' | 'newsRef'>): Subject {
  return newsRef ? { authorId, text: `${text}\n${newsRef.title}`, publishers: [newsRef.domain] } : { authorId, text };
}
