import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { recentDays, type ReelCard } from '@/domain/reels/ranking';
import type { Reel } from '@/domain/reels/reel';
import { fromStored } from '@/domain/stored';
import type { ServerContext } from '@/functions/src/core/feature';
import { MAX_PART_BYTES, packJson, unpackJson } from '@/functions/src/core/packedJson';
import { perInstance } from '@/functions/src/core/perInstance';
import { type Bookmark, LATE_COMMIT_MS, readChanges } from '@/functions/src/core/changes';

/** Only the newest are recommended. Older ones stay on profiles, in Saved and behind their links. */
const MAX_CARDS = 10_000;
const PACK_PATH = 'reelCatalog/pack';

interface Catalog {
  cards: Map<string, ReelCard>;
  bookmark: Bookmark;
}

function takeIn({ cards }: Catalog, docs: QueryDocumentSnapshot[]): void {
  for (const doc of docs) {
    const { id, authorId, tags, createdAt, likesByDay, status } = fromStored<Reel & ReelCard>(doc);
    if (status === 'ready') cards.set(id, { id, authorId, tags, createdAt, likesByDay });
    else cards.delete(id);
  }
}

function newest({ cards }: Catalog, count: number): ReelCard[] {
  return [...cards.values()].sort((a, b) => b.createdAt - a.createdAt).slice(0, count);
}

const byId = (cards: ReelCard[]): Catalog['cards'] => new Map(cards.map((card) => [card.id, card]));

async function openCatalog(db: Firestore): Promise<Catalog> {
  const pack = await db.doc(PACK_PATH).get();
  if (pack.exists) {
    const { cards, settledAt } = pack.data() as { cards: Buffer; settledAt: number };
    return { cards: byId(unpackJson<ReelCard[]>([cards])), bookmark: { settledAt } };
  }
  const catalog = { cards: byId([]), bookmark: { settledAt: pack.readTime.toMillis() - LATE_COMMIT_MS } };
  const ready = db.collection('reels').where('status', '==', 'ready').orderBy('createdAt', 'desc').limit(MAX_CARDS);
  takeIn(catalog, (await ready.get()).docs);
  return catalog;
}

async function catchUp(db: Firestore, held: Catalog | null): Promise<Catalog> {
  const catalog = held ?? (await openCatalog(db));
  const { docs, bookmark } = await readChanges(db.collection('reels'), catalog.bookmark);
  takeIn(catalog, docs);
  return { cards: catalog.cards.size > MAX_CARDS ? byId(newest(catalog, MAX_CARDS)) : catalog.cards, bookmark };
}

const memoryOf = perInstance(() => ({ latest: Promise.resolve<Catalog | null>(null) }));

/** Every recommendable Reel. An instance reads the pack once, and from then on only what has changed. */
export async function readCards(ctx: ServerContext): Promise<ReelCard[]> {
  const memory = memoryOf(ctx);
  // In turn, so that an older answer is never applied over a newer one.
  const current = memory.latest.then((held) => catchUp(ctx.db, held));
  memory.latest = current.catch(() => null);
  return [...(await current).cards.values()];
}

/** The job. It replaces one whole document, so a run that is killed or overtaken does no harm. */
export async function packReels({ db, clock }: ServerContext): Promise<void> {
  const catalog = await catchUp(db, null);
  const days = recentDays(clock.now());
  let kept = newest(catalog, MAX_CARDS).map(({ likesByDay = {}, ...card }) => ({
    ...card,
    likesByDay: Object.fromEntries(Object.entries(likesByDay).filter(([day]) => days.includes(day))),
  }));
  let cards = packJson(kept);
  while (cards.length > MAX_PART_BYTES) {
    kept = kept.slice(0, kept.length * 0.75);
    cards = packJson(kept);
  }
  await db.doc(PACK_PATH).set({ cards, settledAt: catalog.bookmark.settledAt });
}
