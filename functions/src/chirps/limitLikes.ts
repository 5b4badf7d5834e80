import type { Like } from '@/domain/marks';
import { pauseIfOverLimit } from '@/functions/src/core/allowance';
import type { Trigger } from '@/functions/src/core/feature';

/** Each thing liked pushes the liker's name to its author, so without a limit one account could push to everyone. */
export const limitLikes: Trigger<Like> = {
  collection: 'likes',
  async run(ctx, { after }) {
    // Liking the same thing again tells nobody, so it is free.
    if (after) await pauseIfOverLimit(ctx, { uid: after.userId, act: 'like', itemId: after.targetId });
  },
};
