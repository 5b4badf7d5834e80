import type { Firestore } from 'firebase-admin/firestore';

import type { Save } from '@/domain/marks';
import { createBlocksLens, type Lens } from '@/domain/people/lens';
import type { User } from '@/domain/people/user';
import { byIdSchema, pageOfSchema, type ReelPage, savedReelsSchema } from '@/domain/reels/calls';
import { type Reel, REELS_PER_PAGE, type ReelStatus, reelSubject } from '@/domain/reels/reel';
import { readDocs } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';
import { readMarks } from '@/functions/src/core/marks';
import { readNewestFirst } from '@/functions/src/core/newestFirst';
import { readCircle } from '@/functions/src/people/circle';

/** An author also sees their Reels that are on their way, failed or hidden. */
function statusesShown(viewerId: string, authorId: string): ReelStatus[] {
  return viewerId === authorId ? ['processing', 'ready', 'failed', 'hidden'] : ['ready'];
}

async function readBlocksLens(db: Firestore, viewerId: string): Promise<Lens> {
  return createBlocksLens(await readCircle(db, viewerId));
}

/** Those of the Reels that the viewer may see, with their authors and the viewer's likes and saves. */
export async function present(
  db: Firestore,
  viewerId: string,
  lens: Lens,
  found: Reel[],
): Promise<Omit<ReelPage, 'cursor'>> {
  const reels = found.filter(
    (reel) => statusesShown(viewerId, reel.authorId).includes(reel.status) && lens(reelSubject(reel)),
  );
  const items = reels.map(({ id }) => id);
  const authorIds = reels.map(({ authorId }) => authorId);
  const [users, marks] = await Promise.all([
    readDocs<User>(db, 'users', authorIds),
    readMarks(db, ['likes', 'saves'], viewerId, items),
  ]);
  return { items, bundle: { reels, users, marks } };
}

export const getReel: Callable<'getReel'> = {
  access: 'member',
  input: byIdSchema,
  async run({ db }, uid, { id }) {
    const [lens, found] = await Promise.all([readBlocksLens(db, uid), readDocs<Reel>(db, 'reels', [id])]);
    return { bundle: (await present(db, uid, lens, found)).bundle };
  },
};

export const getAuthorReels: Callable<'getAuthorReels'> = {
  access: 'member',
  input: pageOfSchema,
  async run({ db }, uid, { id: authorId, cursor: after }) {
    const query = db
      .collection('reels')
      .where('authorId', '==', authorId)
      .where('status', 'in', statusesShown(uid, authorId));
    const [lens, { docs, cursor }] = await Promise.all([
      readBlocksLens(db, uid),
      readNewestFirst<Reel>(query, after, REELS_PER_PAGE),
    ]);
    return { ...(await present(db, uid, lens, docs)), cursor };
  },
};

export const getSavedReels: Callable<'getSavedReels'> = {
  access: 'member',
  input: savedReelsSchema,
  async run({ db }, uid, { cursor: after }) {
    const query = db.collection('saves').where('userId', '==', uid);
    const [lens, { docs, cursor }] = await Promise.all([
      readBlocksLens(db, uid),
      readNewestFirst<Save>(query, after, REELS_PER_PAGE),
    ]);
    const reelIds = docs.map(({ reelId }) => reelId);
    return { ...(await present(db, uid, lens, await readDocs<Reel>(db, 'reels', reelIds))), cursor };
  },
};
