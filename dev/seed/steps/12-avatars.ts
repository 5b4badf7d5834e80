import { putSampleMedia } from '@/dev/harness/media';
import { SAMPLE_MODERATOR, SAMPLE_PEOPLE } from '@/dev/seed/community';
import type { SeedStep } from '@/dev/seed/seed';

const seedAvatars: SeedStep = async ({ ctx }) => {
  await Promise.all(
    [...SAMPLE_PEOPLE, SAMPLE_MODERATOR].map(async ({ id }) =>
      ctx.db.doc(`users/${id}`).update({ photoKey: await putSampleMedia(ctx, id, 'avatar', `avatars/${id}.jpg`) }),
    ),
  );
};

export default seedAvatars;
