import { addFollow } from '@/dev/harness/members';
import type { SeedStep } from '@/dev/seed/seed';
import { MINUTE_MS } from '@/domain/time';

/** Whom each sample person follows. Maya is left a few to discover. */
const FOLLOWS: Record<string, string[]> = {
  maya: ['tom', 'riverwatch', 'lena', 'priya', 'jonas', 'yuki', 'crumb', 'samir'],
  tom: ['maya', 'westtravel', 'riverwatch', 'grace', 'owen'],
  priya: ['yuki', 'maya', 'owen', 'lena'],
  riverwatch: ['lena', 'tom', 'westtravel'],
  jonas: ['grace', 'crumb', 'maya', 'westtravel'],
  lena: ['riverwatch', 'owen', 'priya', 'maya'],
  samir: ['westtravel', 'yuki', 'tom', 'riverwatch', 'maya'],
  crumb: ['jonas', 'samir', 'yuki', 'tom'],
  yuki: ['priya', 'lena', 'crumb', 'samir', 'tom', 'maya'],
  westtravel: ['riverwatch', 'lena'],
  grace: ['jonas', 'tom'],
  owen: ['tom', 'lena', 'riverwatch'],
};

const seedFollows: SeedStep = async ({ ctx }) => {
  const now = ctx.clock.now();
  await Promise.all(
    Object.entries(FOLLOWS).flatMap(([followerId, followees], place) => {
      // From minutes to weeks ago, so that follows are spread through everyone's notifications.
      const clock = { now: () => now - 14 * 2 ** place * MINUTE_MS };
      return followees.map((id) => addFollow({ ...ctx, clock }, followerId, id));
    }),
  );
};

export default seedFollows;
