import { addLike } from '@/dev/harness/chirps';
import { addComment, addReel, addSave } from '@/dev/harness/reels';
import { addStory } from '@/dev/harness/stories';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { queueRemoval } from '@/functions/src/media/removals';

import { later, type Scene } from '../support/scene';

let reelId: string, regrettedReelId: string, regrettedStoryId: string;

export default {
  async post({ call, ctx }) {
    reelId = await addReel(ctx, 'ada', { caption: 'High water #flood' });
    regrettedReelId = await addReel(ctx, 'ada');
    for (const id of ['stuck1', 'stuck2'])
      await call('ada', 'startReel', { id, caption: '', topics: [], durationSec: 5, portrait: true });
    for (const id of ['ada', 'bea', 'cyd']) await addStory(ctx, id);
    regrettedStoryId = (await addStory(ctx, 'ada')).id;
  },
  async respond({ ctx }) {
    for (const id of ['bea', 'cyd']) {
      await addComment(ctx, id, reelId, 'Stay safe');
      await addLike(ctx, id, 'reel', reelId);
      await addSave(ctx, id, reelId);
    }
  },
  async revise({ call }) {
    await call('ada', 'deleteReel', { id: regrettedReelId });
    await call('ada', 'deleteStory', { storyId: regrettedStoryId });
  },
  due: {
    expireStories: later(2 * DAY_MS),
    packReels: later(HOUR_MS),
    failAbandonedReels: later(2 * DAY_MS),
    purgeDeletedReels: later(60 * DAY_MS),
    async retryMediaRemovals({ ctx, db, media }) {
      const batch = db.batch();
      queueRemoval(ctx, batch, media.add('ada', 'chat'), media.add('bea', 'story'));
      await batch.commit();
    },
    async sweepOrphanedMedia({ clock, media, runJob }) {
      await runJob('sweepOrphanedMedia');
      for (const kind of ['avatar', 'chat', 'story', 'reel'] as const) media.add('ada', kind);
      clock.advance(2 * DAY_MS);
    },
  },
} satisfies Scene;
