import { addChirp } from '@/dev/harness/chirps';
import { addMember } from '@/dev/harness/members';
import { addReport } from '@/dev/harness/moderation';
import { SAMPLE_MODERATOR } from '@/dev/seed/community';
import type { SeedStep } from '@/dev/seed/seed';
import type { ReportTarget } from '@/domain/moderation/target';
import { HOUR_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import { changeStaffRole } from '@/functions/src/moderation/role';

const chirp = (targetId: string): ReportTarget => ({ targetType: 'chirp', targetId });

const seedModeration: SeedStep = async ({ ctx }) => {
  await changeStaffRole(ctx, 'grant', SAMPLE_MODERATOR.handle);
  // The offending Chirps are too old for For you, so they are met only in the console.
  const hoursAgo = (hours: number): ServerContext => ({
    ...ctx,
    clock: { now: () => ctx.clock.now() - hours * HOUR_MS },
  });

  const { id: authorId } = await addMember(hoursAgo(60), {
    id: 'insider',
    handle: 'harbour_insider',
    displayName: 'Harbour Insider',
    bio: 'The council’s real alerts, before the council. Message me for the paid list.',
    interests: ['politics', 'business', 'technology'],
  });
  const question = await addChirp(hoursAgo(52), {
    authorId: 'jonas',
    text: 'Anyone got a spare ticket for Saturday? Mine went through the wash.',
  });
  const scam = await addChirp(hoursAgo(51), {
    authorId,
    replyToId: question,
    text: 'I have 40!! Half price today only, bank transfer first at https://tickets-4-u.example',
  });
  const rumour = await addChirp(hoursAgo(50), {
    authorId,
    text: 'The tap water is unsafe across the whole city and they are covering it up. Share before this is deleted.',
  });

  await addReport(ctx, 'jonas', chirp(scam), { reason: 'spam', note: 'The away end only holds 30.' });
  await addReport(ctx, 'lena', chirp(rumour), { reason: 'false_info' });
  await addReport(ctx, 'tom', chirp(rumour), {
    reason: 'false_info',
    note: 'I rang the water company. There is no such notice.',
  });
  await addReport(
    ctx,
    'westtravel',
    { targetType: 'user', targetId: authorId },
    { reason: 'other', note: 'Poses as an official source.' },
  );
};

export default seedModeration;
