import { addFollow } from '@/dev/harness/members';
import type { SeedStep } from '@/dev/seed/seed';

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
  await Promise.all(
    Object.entries(FOLLOWS).flatMap(([followerId, followees]) => followees.map((id) => addFollow(ctx, followerId, id))),
  );
};

export default seedFollows;
