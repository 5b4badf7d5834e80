import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { NewsItem } from '@/domain/news/news';
import { readDocs } from '@/functions/src/core/documents';
import { touched } from '@/functions/src/core/tally';

import type { Arrival } from './desk/arrivals';
import type { Card } from './desk/card';
import type { DeskChanges, NewsDesk } from './desk/desk';
import type { ArticleBody, FiledArticle } from './desk/filed';
import { loadDesk, saveDesk } from './packedDesk';

type Bodies = ReadonlyMap<string | null, ArticleBody>;

function itemFields(article: FiledArticle, bodies: Bodies): object {
  const { id, clusterId, title, domain, place, topics, breaking, publishedAt, seenAt } = article;
  const times = { publishedAt: new Date(publishedAt), seenAt: new Date(seenAt) };
  return { clusterId, title, domain, place, topics, breaking, ...times, ...bodies.get(id) };
}

function clusterFields({ id, pictureItemId, ...card }: Card, bodies: Bodies): object {
  return {
    ...card,
    ...bodies.get(card.leadItemId),
    imageUrl: bodies.get(pictureItemId)?.imageUrl ?? null,
    firstAt: new Date(card.firstAt),
    latestAt: new Date(card.latestAt),
    breaking: card.breaking && { ...card.breaking, at: new Date(card.breaking.at) },
    ...touched(),
  };
}

function writeChanges(db: Firestore, tx: Transaction, changes: DeskChanges, bodies: Bodies): void {
  // Other features keep fields of their own in these documents.
  const merge = (path: string, fields: object): void => void tx.set(db.doc(path), fields, { merge: true });
  for (const article of changes.articles) merge(`newsItems/${article.id}`, itemFields(article, bodies));
  for (const card of changes.cards) merge(`clusters/${card.id}`, clusterFields(card, bodies));
  for (const { id, mergedInto } of changes.redirects)
    merge(`clusters/${id}`, { mergedInto, breaking: null, ...touched() });
}

/** The bodies of the batch, and of the older articles that the changed cards quote. */
async function bodiesFor(db: Firestore, batch: readonly Arrival[], cards: readonly Card[]): Promise<Bodies> {
  const atHand = new Set<string | null>(batch.map(({ id }) => id));
  const quoted = cards.flatMap((card) => [card.leadItemId, card.pictureItemId]).filter((id) => !atHand.has(id));
  const articles = [...batch, ...(await readDocs<NewsItem>(db, 'newsItems', quoted))];
  return new Map(articles.map(({ id, summary, url, imageUrl }) => [id, { summary, url, imageUrl }]));
}

/** A feed can list an undated or redated article for weeks. Once its event has closed, it must not come back as new. */
async function withoutArchived(
  db: Firestore,
  desk: NewsDesk,
  batch: readonly Arrival[],
  now: number,
): Promise<Arrival[]> {
  const unknown = batch.map(({ id }) => id).filter((id) => !desk.isOpen(id));
  for (const { id } of await readDocs<NewsItem>(db, 'newsItems', unknown)) desk.noteArchived(id, now);
  return desk.nextBatch(batch);
}

/**
 * Files what is new or edited among `arrivals`. Each batch commits with the desk that it leaves, and the next batch
 * follows from that desk alone, so a run that is killed or overtaken leads to the same documents.
 */
export async function storeArrivals(db: Firestore, arrivals: readonly Arrival[], now: number): Promise<void> {
  if (arrivals.length === 0) return;
  let packed = await loadDesk(db);
  for (let next = packed.desk.nextBatch(arrivals); next.length > 0; next = packed.desk.nextBatch(arrivals)) {
    const batch = await withoutArchived(db, packed.desk, next, now);
    const changes = packed.desk.file(batch, now);
    const bodies = await bodiesFor(db, batch, changes.cards);
    packed = (await saveDesk(db, packed, (tx) => writeChanges(db, tx, changes, bodies))) ?? (await loadDesk(db));
  }
}
