import type { Chirp } from '@/domain/chirps/chirp';
import type { NewsCluster } from '@/domain/news/news';
import { notifiedItemsSchema } from '@/domain/notifications/calls';
import type { User } from '@/domain/people/user';
import { readDocs } from '@/functions/src/core/documents';
import type { Callable } from '@/functions/src/core/feature';

export const getNotifiedItems: Callable<'getNotifiedItems'> = {
  access: 'member',
  input: notifiedItemsSchema,
  async run({ db }, _uid, ids) {
    const [users, chirps, clusters] = await Promise.all([
      readDocs<User>(db, 'users', ids.users),
      readDocs<Chirp>(db, 'chirps', ids.chirps),
      readDocs<NewsCluster>(db, 'clusters', ids.clusters),
    ]);
    // A Chirp that the server has not admitted has no status, and is its author's alone.
    return { bundle: { users, chirps: chirps.filter((chirp) => 'status' in chirp), clusters } };
  },
};
