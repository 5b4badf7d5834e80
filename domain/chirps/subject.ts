import type { Subject } from '@/domain/people/lens';

import type { Chirp } from './chirp';

/** A Chirp as the lens sees it. Its correction and its link card's headline reach the reader just as its text does. */
export function chirpSubject(chirp: Pick<Chirp, 'authorId' | 'text' | 'newsRef' | 'correction'>): Subject {
  const { authorId, newsRef, correction } = chirp;
  const text = correction ? `${chirp.text}\n${correction.text}` : chirp.text;
  return newsRef ? { authorId, text: `${text}\n${newsRef.title}`, publishers: [newsRef.domain] } : { authorId, text };
}
