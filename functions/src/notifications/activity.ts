import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import { type Follow, type Like, LIKE_TARGETS } from '@/domain/marks';
import { MAX_NOTIFIED_MARKS } from '@/domain/notifications/notification';
import { routes } from '@/domain/routes';
import { readDoc } from '@/functions/src/core/documents';
import type { ServerContext, Trigger } from '@/functions/src/core/feature';

import { notify, notifyAll } from './notify';

/** What Chirps, Reels and comments have in common. Only a comment has a `reelId`. */
interface Post {
  id: string;
  authorId: string;
  status?: string;
  text?: string;
  reelId?: string;
  likeCount: number;
  createdAt: number;
}

async function readShown<Doc extends Post>({ db }: ServerContext, path: string): Promise<Doc | null> {
  const post = await readDoc<Doc>(db, path);
  return post?.status === 'visible' || post?.status === 'ready' ? post : null;
}

/** Runs `announce` when the server admits a post, and not for its counters or its return from being hidden. */
function onAdmitted<Doc extends Post>(
  collection: string,
  announce: (ctx: ServerContext, post: Doc) => Promise<void>,
): Trigger<Post> {
  return {
    collection,
    async run(ctx, { path, before, after }) {
      if (before?.status !== undefined || after?.status !== 'visible') return;
      const post = await readShown<Doc>(ctx, path);
      if (post) await announce(ctx, post);
    },
  };
}

async function announceRepost(ctx: ServerContext, { id, authorId, repostOfId, createdAt }: Chirp): Promise<void> {
  const original = await readShown<Chirp>(ctx, `chirps/${repostOfId}`);
  if (!original || original.repostCount > MAX_NOTIFIED_MARKS) return;
  await notify(ctx, {
    id: `repost_${id}`,
    userId: original.authorId,
    type: 'repost',
    actorId: authorId,
    targetType: 'chirp',
    targetId: original.id,
    path: routes.chirp(original.id),
    at: createdAt,
  });
}

export const announceChirp = onAdmitted<Chirp>('chirps', async (ctx, chirp) => {
  if (chirp.repostOfId) return announceRepost(ctx, chirp);
  const parent = chirp.replyToId ? await readDoc<Chirp>(ctx.db, `chirps/${chirp.replyToId}`) : null;
  // Reply and mention share one id, so someone who is both answered and named hears once.
  const notice = {
    id: `chirp_${chirp.id}`,
    actorId: chirp.authorId,
    targetType: 'chirp',
    targetId: chirp.id,
    path: routes.chirp(chirp.id),
    subject: chirpSubject(chirp),
    at: chirp.createdAt,
  } as const;
  if (parent) await notify(ctx, { ...notice, type: 'reply', userId: parent.authorId });
  if (chirp.mentionIds.length > 0) await notifyAll(ctx, { ...notice, type: 'mention' }, chirp.mentionIds);
});

export const announceComment = onAdmitted('reelComments', async (ctx, { id, authorId, reelId, text, createdAt }) => {
  const reel = await readShown(ctx, `reels/${reelId}`);
  if (!reel) return;
  await notify(ctx, {
    id: `comment_${id}`,
    userId: reel.authorId,
    type: 'comment',
    actorId: authorId,
    targetType: 'comment',
    targetId: id,
    path: routes.reel(reel.id),
    subject: { text },
    at: createdAt,
  });
});

/** An entry outlasts its mark, and has the mark's id in its own, so toggling a like, repost or follow notifies once. */
export const announceLike: Trigger<Like> = {
  collection: 'likes',
  async run(ctx, { path, after }) {
    const like = after && (await readDoc<Like>(ctx.db, path));
    const target = like && (await readShown(ctx, `${LIKE_TARGETS[like.targetType]}/${like.targetId}`));
    if (!target || target.likeCount > MAX_NOTIFIED_MARKS) return;
    await notify(ctx, {
      id: `like_${like.id}`,
      userId: target.authorId,
      type: 'like',
      actorId: like.userId,
      targetType: like.targetType,
      targetId: target.id,
      path: like.targetType === 'chirp' ? routes.chirp(target.id) : routes.reel(target.reelId ?? target.id),
      at: like.createdAt,
    });
  },
};

export const announceFollow: Trigger<Follow> = {
  collection: 'follows',
  async run(ctx, { path, after }) {
    const follow = after && (await readDoc<Follow>(ctx.db, path));
    if (!follow) return;
    await notify(ctx, {
      id: `follow_${follow.followerId}`,
      userId: follow.followeeId,
      type: 'follow',
      actorId: follow.followerId,
      targetType: 'user',
      targetId: follow.followerId,
      path: null,
      at: follow.createdAt,
    });
  },
};
