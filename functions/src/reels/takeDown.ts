import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { DELETED_COPY_KEPT_MS } from '@/domain/limits';
import type { Reel, ReelComment } from '@/domain/reels/reel';
import { readDoc } from '@/functions/src/core/documents';
import type { Moderated, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';
import { hasHolder } from '@/functions/src/media/holders';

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
export interface Withheld {
  authorId: string;
  content: Content;
}

export const WITHHELD = 'withheldReels';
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

export function takeDown(
  { db, clock }: ServerContext,
  kind: Kind,
  id: string,
  status: 'hidden' | 'removed',
): Promise<null> {
  return db.runTransaction(async (tx) => {
    const post = await readWhole(db, kind, id, tx);
    if (!post || post.status === 'removed' || (status === 'hidden' && post.status !== KINDS[kind].shown)) return null;
    const expiry = status === 'removed' && { expiresAt: new Date(clock.now() + DELETED_COPY_KEPT_MS) };
    tx.set(db.doc(withheldPath(kind, id)), { authorId: post.authorId, content: contentOf(kind, post), ...expiry });
    tx.update(db.doc(`${kind}/${id}`), { ...KINDS[kind].emptied, status, ...touched() });
    return null;
  });
}

/** If the comment has not arrived, an empty copy holds its id: the rules then refuse a stalled write of it. */
export function readCommentOrHoldId(
  { db, clock }: ServerContext,
  id: string,
  authorId: string,
): Promise<ReelComment | null> {
  return db.runTransaction(async (tx) => {
    const comment = await readDoc<ReelComment>(db, `reelComments/${id}`, tx);
    const expiresAt = new Date(clock.now() + DELETED_COPY_KEPT_MS);
    if (!comment) tx.set(db.doc(withheldPath('reelComments', id)), { authorId, content: {}, expiresAt });
    return comment;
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

/** A Reel that was taken down still needs its files, until its copy is purged. */
export const usesFile =
  (field: 'videoKey' | 'thumbKey') =>
  ({ db }: ServerContext, key: string): Promise<boolean> =>
    hasHolder(db, [
      db.collection('reels').where(field, '==', key),
      db.collection(WITHHELD).where(`content.${field}`, '==', key),
    ]);
