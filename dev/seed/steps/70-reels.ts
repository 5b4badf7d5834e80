import { addLike } from '@/dev/harness/chirps';
import { addComment, addReel, addSave } from '@/dev/harness/reels';
import type { SeedStep } from '@/dev/seed/seed';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';
import type { ServerContext } from '@/functions/src/core/feature';

interface SampleReel {
  by: string;
  clip: string;
  hoursOld: number;
  caption: string;
  topics: Topic[];
  likedBy: string[];
  comments: Record<string, string>;
}

const REELS: readonly SampleReel[] = [
  {
    by: 'lena',
    clip: 'rain',
    hoursOld: 3,
    caption: 'This is what 12 mm an hour looks like. Another band follows after dark. #BristolWeather',
    topics: ['weather', 'science'],
    likedBy: ['tom', 'owen', 'riverwatch'],
    comments: { jonas: 'So you’re saying the match is on.', owen: 'My gauge in Bath agrees to the millimetre.' },
  },
  {
    by: 'riverwatch',
    clip: 'waves',
    hoursOld: 5,
    caption: 'The estuary an hour before high water. Lovely from up here; please keep off the slipways. #flood',
    topics: ['weather', 'emergencies'],
    likedBy: ['maya', 'lena'],
    comments: { westtravel: 'Ferries are tied up until the tide turns.' },
  },
  {
    by: 'yuki',
    clip: 'balloons',
    hoursOld: 20,
    caption: 'Five seconds of balloons. Ten days of work. #animation',
    topics: ['entertainment', 'community'],
    likedBy: ['priya', 'samir', 'crumb'],
    comments: { maya: 'Worth every one of those days.' },
  },
  {
    by: 'priya',
    clip: 'robot',
    hoursOld: 30,
    caption: 'It has learned to wave. Stopping is next week’s problem. #robots',
    topics: ['technology', 'science'],
    likedBy: ['yuki'],
    comments: {},
  },
  {
    by: 'owen',
    clip: 'stars',
    hoursOld: 52,
    caption: 'One clear night this month, and I spent it on Lansdown with a flask.',
    topics: ['science'],
    likedBy: ['lena'],
    comments: {},
  },
  {
    by: 'maya',
    clip: 'bridge',
    hoursOld: 28,
    caption: 'The long way home after a night shift.',
    topics: [],
    likedBy: ['grace', 'tom'],
    comments: { samir: 'Best commute in the country.' },
  },
];

const SAVED_BY_MAYA = ['balloons', 'stars'];

const seedReels: SeedStep = async ({ ctx }) => {
  const now = ctx.clock.now();
  const hoursAgo = (hours: number): ServerContext => ({ ...ctx, clock: { now: () => now - hours * HOUR_MS } });
  await Promise.all(
    REELS.map(async ({ by, hoursOld, likedBy, comments, ...details }) => {
      const id = await addReel(hoursAgo(hoursOld), by, details);
      const later = hoursAgo(hoursOld - 1);
      for (const uid of likedBy) await addLike(later, uid, 'reel', id);
      for (const [uid, text] of Object.entries(comments)) await addComment(later, uid, id, text);
      if (SAVED_BY_MAYA.includes(details.clip)) await addSave(later, 'maya', id);
    }),
  );
};

export default seedReels;
