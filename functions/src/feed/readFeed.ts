import { readFeedSchema } from '@/domain/feed/calls';
import { PAGE_SIZE } from '@/domain/limits';
import type { Callable } from '@/functions/src/core/feature';

import { newInFollowing, selectFollowing } from './following';
import { forYouStart, newForYou, selectForYou } from './forYou';
import { pageContents } from './pageContents';
import { startReading } from './reading';
import { readChangeable, readPlaceholders } from './withdrawn';

const FIND_NEW = { forYou: newForYou, following: newInFollowing };

export const readFeed: Callable<'readFeed'> = {
  access: 'member',
  input: readFeedSchema,
  // While it starts again from a pack, an instance holds two pools and the pack's text.
  memory: '1GiB',
  async run(ctx, uid, request) {
    const reading = await startReading(ctx, uid);
    const loadedAt = reading.now;
    if (request.check) {
      const arrivals = FIND_NEW[request.section](reading, request.newSince ?? loadedAt, PAGE_SIZE + 1);
      const { chirpIds } = request.check;
      const updates = [readPlaceholders, readChangeable].map((read) => read(ctx.db, reading.pool, chirpIds));
      const chirps = (await Promise.all(updates)).flat();
      return { rows: [], bundle: { chirps }, next: null, loadedAt, newCount: arrivals.length };
    }
    const { picks, next } =
      request.section === 'forYou'
        ? selectForYou(reading, request.cursor ?? forYouStart(reading, request.newSince))
        : await selectFollowing(reading, request.cursor ?? null);
    return { ...(await pageContents(reading, picks)), next, loadedAt, newCount: 0 };
  },
};
