import { MAX_CHARS, PAGE_SIZE } from '@/domain/limits';
import { createLens } from '@/domain/people/lens';
import type { User } from '@/domain/people/user';
import { pageOfSchema } from '@/domain/reels/calls';
import type { Reel, ReelComment } from '@/domain/reels/reel';
import { Refusal } from '@/domain/refusal';
import { textSchema } from '@/domain/schemas';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import { readDoc, readDocs } from '@/functions/src/core/documents';
import type { Callable, Trigger } from '@/functions/src/core/feature';
import { readMarks } from '@/functions/src/core/marks';
import { readNewestFirst } from '@/functions/src/core/newestFirst';
import { syncTally } from '@/functions/src/core/tally';
import { readCircle } from '@/functions/src/people/circle';

type StoredComment = Omit<ReelComment, 'status'> & Partial<Pick<ReelComment, 'status'>>;

const commentText = textSchema(MAX_CHARS.comment, 'A comment needs some text.');

/** Rules can only count bytes, so a comment that is blank or too long is stopped here. */
export const admitComment: Trigger<StoredComment> = {
  collection: 'reelComments',
  async run(ctx, { id, path, after }) {
    if (!after || after.status) return;
    await ctx.db.runTransaction(async (tx) => {
      const comment = await readDoc<StoredComment>(ctx.db, path, tx);
      if (!comment || comment.status) return;
      const { success, data: text = '' } = commentText.safeParse(comment.text);
      tx.update(ctx.db.doc(path), { text, likeCount: 0, status: success ? 'visible' : 'removed' });
    });
    await pauseIfOverLimit(ctx, { uid: after.authorId, act: 'comment', itemId: id });
  },
};

export const countComments: Trigger<StoredComment> = {
  collection: 'reelComments',
  async run({ db }, { path, before, after }) {
    if (before?.status === after?.status) return;
    await syncTally<StoredComment>(db, path, ({ status, reelId }) =>
      status === 'visible' ? [{ path: `reels/${reelId}`, field: 'commentCount' }] : [],
    );
  },
};

export const getReelComments: Callable<'getReelComments'> = {
  access: 'member',
  input: pageOfSchema,
  async run({ db, clock }, uid, { id: reelId, cursor: after }) {
    const [reel, circle] = await Promise.all([readDoc<Reel>(db, `reels/${reelId}`), readCircle(db, uid)]);
    if (reel?.status !== 'ready' || circle.blocked.includes(reel.authorId))
      throw new Refusal('not-found', 'This Reel isn’t available.');

    const query = db.collection('reelComments').where('reelId', '==', reelId).where('status', '==', 'visible');
    const { docs, cursor } = await readNewestFirst<ReelComment>(query, after, PAGE_SIZE);
    const items = docs.filter(createLens(uid, circle, clock.now()));
    const [ids, authorIds] = [items.map(({ id }) => id), items.map(({ authorId }) => authorId)];
    const [users, marks] = await Promise.all([
      readDocs<User>(db, 'users', authorIds),
      readMarks(db, ['likes'], uid, ids),
    ]);
    return { items, cursor, bundle: { users, marks } };
  },
};
