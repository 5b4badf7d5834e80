import { clusterSubject } from '@/domain/feed/subject';
import { isStillBreaking } from '@/domain/news/breaking';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { fromStored } from '@/domain/stored';
import type { Topic } from '@/domain/topics';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';

import { startFanOut } from './fanOut';
import type { Notice } from './notify';

/** `announcements/{clusterId}`: the notice under which an event went out, and to which topics' readers. */
interface Announcement {
  noticeId: string;
  topics: Topic[];
}

function breakingNotice(id: string, cluster: NewsCluster): Notice {
  return {
    id,
    type: 'breaking',
    targetType: 'cluster',
    targetId: cluster.id,
    path: routes.news(cluster.id),
    subject: clusterSubject(cluster),
    headline: cluster.title,
    headlineBy: cluster.domain,
  };
}

/** A cluster inherits the notice of any that was merged into it, and goes out again only to topics that it has gained. */
function announce(ctx: ServerContext, clusterPath: string): Promise<void> {
  const announcements = ctx.db.collection('announcements');
  return ctx.db.runTransaction(async (tx) => {
    const cluster = await readDoc<NewsCluster>(ctx.db, clusterPath, tx);
    if (!cluster?.breaking || cluster.mergedInto) return;
    const stored = await tx.getAll(...[cluster.id, ...cluster.formerIds].map((id) => announcements.doc(id)));
    const earlier = stored.filter(({ exists }) => exists).map((snapshot) => fromStored<Announcement>(snapshot));
    const covered = new Set(earlier.flatMap(({ topics }) => topics));
    const gained = cluster.topics.filter((topic) => !covered.has(topic));
    if (gained.length === 0) return;

    const noticeId = earlier[0]?.noticeId ?? `breaking_${cluster.id}`;
    tx.set(announcements.doc(cluster.id), { noticeId, topics: [...covered, ...gained] } satisfies Announcement);
    startFanOut(ctx, tx, breakingNotice(noticeId, cluster), {
      collection: 'users',
      where: { field: 'interests', op: 'array-contains-any', value: gained },
      personField: null,
    });
  });
}

export const announceBreaking: Trigger<NewsCluster> = {
  collection: 'clusters',
  async run(ctx, { path, after }) {
    if (after?.breaking && isStillBreaking(after.breaking, ctx.clock.now())) await announce(ctx, path);
  },
};
