import { addMute } from '@/dev/harness/mutes';
import type { SeedStep } from '@/dev/seed/seed';
import { MUTE_SPANS } from '@/domain/mutes/mute';

const seedMutes: SeedStep = async ({ ctx }) => {
  await addMute(ctx, 'maya', 'word', 'season finale', MUTE_SPANS.week);
  await addMute(ctx, 'maya', 'hashtag', 'giveaway');
};

export default seedMutes;
