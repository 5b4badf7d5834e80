import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { DELETED_COPY_KEPT_MS } from '@/domain/chirps/retention';
import { byIdSchema } from '@/domain/reels/calls';
import type { Reel, ReelComment } from '@/domain/reels/reel';
import { Refusal } from '@/domain/refusal';
import { fromStored } from '@/domain/stored';
import { deleteMatching, inPages, readDoc } from '@/functions/src/core/documents';
import type { Callable, Moderated, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { hasHolder } from '@/functions/src/media/holders';
import { queueRemoval } from '@/functions/src/media/removals';

/** Reels and comments are taken down alike. Their documents stay, for the counters; their content moves out. */
const KINDS = {
  reels: { shown: 'ready', emptied: { caption: '', tags: [], videoKey: null, thumbKey: null } },
  reelComments: { shown: 'visible', emptied: { text: '' } },
} as const;

type Kind = keyof typeof KINDS;
type Content = Partial<Pick<Reel, 'caption' | 'tags' | 'videoKey' | 'thumbKey'> & Pick<ReelComment, 'text'>>;

interface Post extends Content {
  authorId: string;
  status?: string;
  reelId?: string;
  createdAt: number;
}

/** `withheldReels/{kind}_{id}`. A hidden post's stays until it is restored; a deleted one's expires. */
interface Withheld {
  authorId: string;
  content: Content;
}

const WITHHELD = 'withheldReels';
const withheldPath = (kind: Kind, id: string): string => `${WITHHELD}/${kind}_${id}`;

/** A post as it was before it was taken down, with its status as it is now. */
async function readWhole(db: Firestore, kind: Kind, id: string, tx?: Transaction): Promise<Post | null> {
  const [post, withheld] = await Promise.all([
    readDoc<Post>(db, `${kind}/${id}`, tx),
    readDoc<Withheld>(db, withheldPath(kind, id), tx),
  ]);
  return post && { ...post, ...withheld?.content };
}

function contentOf(kind: Kind, post: Post): Content {
  return Object.fromEntries(Object.entries(post).filter(([field]) => field in KINDS[kind].emptied));
}

function takeDown({ db, clock }: ServerContext, kind: Kind, id: string, status: 'hidden' | 'removed'): Promise<null> {
  return db.runTransaction(async (tx) => {
    const post = await readWhole(db, kind, id, tx);
    if (!post || post.status === 'removed' || (status === 'hidden' && post.status !== KINDS[kind].shown)) return null;
    const expiry = status === 'removed' && { expiresAt: new Date(clock.now() + DELETED_COPY_KEPT_MS) };
    tx.set(db.doc(withheldPath(kind, id)), { authorId: post.authorId, content: contentOf(kind, post), ...expiry });
    tx.update(db.doc(`${kind}/${id}`), { ...KINDS[kind].emptied, status, ...touched() });
    return null;
  });
}

export function moderationOf(kind: Kind): Moderated {
  return {
    async capture({ db }, id) {
      const post = await readWhole(db, kind, id);
      if (!post || !(post.videoKey || post.text)) return null;
      const reel = post.reelId ? await readWhole(db, 'reels', post.reelId) : null;
      return {
        authorId: post.authorId,
        text: post.text ?? post.caption ?? '',
        media: post.videoKey ? { key: post.videoKey, type: 'video' } : null,
        createdAt: post.createdAt,
        context: reel ? [{ authorId: reel.authorId, text: reel.caption ?? '' }] : [],
      };
    },
    hide: async (ctx, id) => void (await takeDown(ctx, kind, id, 'hidden')),
    restore: ({ db }, id) =>
      db.runTransaction(async (tx) => {
        const post = await readWhole(db, kind, id, tx);
        if (post?.status !== 'hidden') return;
        tx.update(db.doc(`${kind}/${id}`), { ...contentOf(kind, post), status: KINDS[kind].shown, ...touched() });
        tx.delete(db.doc(withheldPath(kind, id)));
      }),
  };
}

const authorOf = async (db: Firestore, reelId: string): Promise<string | undefined> =>
  (await readDoc<Reel>(db, `reels/${reelId}`))?.authorId;

export const deleteReel: Callable<'deleteReel'> = {
  access: 'member',
  input: byIdSchema,
  async run(ctx, uid, { id }) {
    if ((await authorOf(ctx.db, id)) !== uid)
      throw new Refusal('permission-denied', 'You can delete only your own Reels.');
    return takeDown(ctx, 'reels', id, 'removed');
  },
};

export const deleteReelComment: Callable<'deleteReelComment'> = {
  access: 'member',
  input: byIdSchema,
  async run(ctx, uid, { id }) {
    const comment = await readDoc<ReelComment>(ctx.db, `reelComments/${id}`);
    if (!comment || (comment.authorId !== uid && (await authorOf(ctx.db, comment.reelId)) !== uid)) {
      throw new Refusal('permission-denied', 'You can delete only your own comments, and those on your own Reels.');
    }
    return takeDown(ctx, 'reelComments', id, 'removed');
  },
};

async function purge(ctx: ServerContext, withheld: Query): Promise<void> {
  for await (const page of inPages(withheld)) {
    const batch = ctx.db.batch();
    for (const snapshot of page) {
      const { videoKey, thumbKey } = fromStored<Withheld>(snapshot).content;
      queueRemoval(ctx, batch, videoKey, thumbKey);
      batch.delete(snapshot.ref);
    }
    await batch.commit();
  }
}

export function purgeDeletedReels(ctx: ServerContext): Promise<void> {
  return purge(ctx, ctx.db.collection(WITHHELD).where('expiresAt', '<=', new Date(ctx.clock.now())));
}

export async function eraseReels(ctx: ServerContext, uid: string): Promise<void> {
  const { db } = ctx;
  for (const kind of Object.keys(KINDS) as Kind[]) {
    for await (const page of inPages(db.collection(kind).where('authorId', '==', uid))) {
      await Promise.all(page.map(({ id }) => takeDown(ctx, kind, id, 'removed')));
    }
  }
  await purge(ctx, db.collection(WITHHELD).where('authorId', '==', uid));
  await deleteMatching(db.collection('saves').where('userId', '==', uid));
}

export const usesFile =
  (field: 'videoKey' | 'thumbKey') =>
  ({ db }: ServerContext, key: string): Promise<boolean> =>
    hasHolder(db, [
      db.collection('reels').where(field, '==', key),
      db.collection(WITHHELD).where(`content.${field}`, '==', key),
    ]);
