import type { Firestore } from 'firebase-admin/firestore';

import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { chunk, MAX_IN_VALUES } from '@/domain/collections';
import { idsOfEvent } from '@/domain/events/coverage';
import type { UpdateKind } from '@/domain/events/digest';
import { articleSubject } from '@/domain/events/timeline';
import type { NewsCluster, NewsItem } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { readChirp } from '@/functions/src/chirps/stored';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';
import { type Audience, queryOf, startFanOut } from '@/functions/src/notifications/fanOut';
import type { Notice } from '@/functions/src/notifications/notify';

import { readEvent } from './filing';

/** Only those that hold someone, since most events have no follower and are then worth no write. */
async function audiencesOf(db: Firestore, event: NewsCluster): Promise<Audience[]> {
  const audiences = chunk(idsOfEvent(event), MAX_IN_VALUES).map((ids): Audience => ({
    collection: 'eventFollows',
    where: { field: 'clusterId', op: 'in', value: ids },
    personField: 'userId',
  }));
  const samples = await Promise.all(audiences.map((audience) => queryOf(db, audience).limit(1).get()));
  return audiences.filter((_, index) => !samples[index]?.empty);
}

async function tellFollowers(
  ctx: ServerContext,
  clusterId: string,
  news: Required<Pick<Notice, 'update' | 'subject' | 'headline'>>,
): Promise<void> {
  const event = await readEvent(ctx.db, clusterId);
  const audiences = event ? await audiencesOf(ctx.db, event) : [];
  if (!event || audiences.length === 0) return;
  const notice: Notice = {
    id: `coverage_${event.id}`,
    type: 'coverage',
    targetType: 'cluster',
    targetId: event.id,
    path: routes.news(event.id),
    ...news,
  };
  // A merge changes the notice's id, so the entries alone would not recognise an update that is delivered again.
  const told = ctx.db.doc(`announcements/${clusterId}_${news.update.kind}_${news.update.id}`);
  await ctx.db.runTransaction(async (tx) => {
    if ((await tx.get(told)).exists) return;
    tx.create(told, { noticeId: notice.id });
    audiences.forEach((audience) => startFanOut(ctx, tx, notice, audience));
  });
}

export const announceArticle: Trigger<NewsItem> = {
  collection: 'newsItems',
  async run(ctx, { id, before, after }) {
    if (before || !after) return;
    const update = { kind: 'article', id } as const;
    await tellFollowers(ctx, after.clusterId, { update, subject: articleSubject(after), headline: after.title });
  },
};

/** A push never carries a person's words. */
function pushAbout(kind: UpdateKind, { place }: Chirp): string {
  return `A community report from ${place?.city} ${kind === 'allClear' ? 'was marked resolved' : 'has come in'}`;
}

/** For a report that has joined an event, or been resolved. A merge swaps one id for another, which is not news. */
export const announceReport: Trigger<Partial<Chirp>> = {
  collection: 'chirps',
  async run(ctx, { id, before, after }) {
    if (!before?.isReport || !after?.isReport) return;
    const [was, is] = [before.eventIds ?? [], after.eventIds ?? []];
    const resolved = after.resolvedAt && !before.resolvedAt;
    if (!resolved && is.length <= was.length) return;

    const report = await readChirp(ctx.db, id);
    if (report?.status !== 'visible') return;
    const kind = resolved ? 'allClear' : 'report';
    const news = { update: { kind, id }, subject: chirpSubject(report), headline: pushAbout(kind, report) } as const;
    for (const eventId of is.filter((each) => resolved || !was.includes(each))) await tellFollowers(ctx, eventId, news);
  },
};
