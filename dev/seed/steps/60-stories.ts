import { addStory } from '@/dev/harness/stories';
import type { SeedStep } from '@/dev/seed/seed';
import type { Follow } from '@/domain/marks';
import { storyViewPath } from '@/domain/stories/story';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

const STORIES = [
  ['owen', 'photos/moon.jpg', 14],
  ['owen', 'clips/stars.mp4', 13],
  ['tom', 'clips/bridge.mp4', 9],
  ['crumb', 'photos/buns.jpg', 6],
  ['priya', 'clips/robot.mp4', 4],
  ['lena', 'clips/rain.mp4', 3],
  ['lena', 'photos/storm.jpg', 2],
  ['yuki', 'photos/harbour.jpg', 1.5],
  ['yuki', 'clips/balloons.mp4', 1],
] as const;

const seedStories: SeedStep = async ({ ctx }) => {
  const now = ctx.clock.now();
  const hoursAgo = (hours: number): ServerContext => ({ ...ctx, clock: { now: () => now - hours * HOUR_MS } });
  for (const [authorId, sample, age] of STORIES) await addStory(hoursAgo(age), authorId, sample);

  const { id: storyId } = await addStory(hoursAgo(5), 'maya', 'photos/allotment.jpg');
  const follows = await readQuery<Follow>(ctx.db.collection('follows').where('followeeId', '==', 'maya').limit(5));
  await Promise.all(
    follows.map(({ followerId: viewerId }, index) =>
      ctx.db
        .doc(storyViewPath(viewerId, storyId))
        .set({ storyId, viewerId, viewedAt: new Date(now - (index + 1) * 37 * MINUTE_MS) }),
    ),
  );
};

export default seedStories;
