import type { Firestore } from 'firebase-admin/firestore';

import type { ChirpContent } from '@/domain/chirps/content';
import { newsRefOf } from '@/domain/chirps/newsRef';
import type { Submission } from '@/domain/chirps/submission';
import { chirpTextProblem } from '@/domain/chirps/text';
import { distinct } from '@/domain/collections';
import type { NewsItem, NewsRef } from '@/domain/news/news';
import type { Place } from '@/domain/places/place';
import { Refusal } from '@/domain/refusal';
import { tidyText } from '@/domain/text/graphemes';
import { hashtagsIn, mentionsIn } from '@/domain/text/spans';
import { readDoc, readDocs } from '@/functions/src/core/documents';
import { townById } from '@/functions/src/places/gazetteer';

function placeOf(townId: number): Place {
  const town = townById(townId);
  if (!town) throw new Refusal('invalid-argument', 'We don’t know that town. Choose another.');
  return { townId, city: town.city, lat: town.lat, lng: town.lng };
}

async function readNewsRef(db: Firestore, newsItemId: string): Promise<NewsRef> {
  const item = await readDoc<NewsItem>(db, `newsItems/${newsItemId}`);
  if (!item) throw new Refusal('not-found', 'That article is no longer available. Remove it and post again.');
  return newsRefOf(item);
}

/** Works out what a submission says, or throws the `Refusal` that its author will see. */
export async function deriveContent(
  db: Firestore,
  submission: Pick<Submission, 'text' | 'topics' | 'isReport' | 'townId' | 'newsItemId'>,
): Promise<ChirpContent> {
  const { topics, isReport, townId, newsItemId } = submission;
  const problem = chirpTextProblem(submission.text);
  if (problem) throw new Refusal('invalid-argument', problem);

  const text = tidyText(submission.text);
  const place = townId === null ? null : placeOf(townId);
  const [handles, newsRef] = await Promise.all([
    readDocs<{ uid: string }>(db, 'handles', mentionsIn(text)),
    newsItemId === null ? null : readNewsRef(db, newsItemId),
  ]);
  const mentionIds = distinct(handles.map(({ uid }) => uid));
  return { text, hashtags: hashtagsIn(text), mentionIds, topics, isReport, place, newsRef };
}
