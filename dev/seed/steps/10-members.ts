import { addMember } from '@/dev/harness/members';
import { SAMPLE_MODERATOR, SAMPLE_PEOPLE } from '@/dev/seed/community';
import type { SeedStep } from '@/dev/seed/seed';
import { DAY_MS } from '@/domain/time';

const seedMembers: SeedStep = async ({ ctx }) => {
  const joined = (index: number): number => ctx.clock.now() - (400 - 27 * index) * DAY_MS;
  await Promise.all(
    [...SAMPLE_PEOPLE, SAMPLE_MODERATOR].map((person, index) =>
      addMember({ ...ctx, clock: { now: () => joined(index) } }, person),
    ),
  );
};

export default seedMembers;
