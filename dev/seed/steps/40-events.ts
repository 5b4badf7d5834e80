import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { addEventFollow, addVote } from '@/dev/harness/events';
import { BRISTOL_ID } from '@/dev/seed/chirps/sample';
import type { SeedStep } from '@/dev/seed/seed';
import type { Vote } from '@/domain/events/report';
import type { NewsCluster } from '@/domain/news/news';
import { MINUTE_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';
import { runCall } from '@/functions/src/core/run';

interface Sighting {
  id: string;
  authorId: string;
  minutesAgo: number;
  text: string;
  waitedMs?: number;
  votes: Record<string, Vote>;
}

const SIGHTINGS: Sighting[] = [
  {
    id: 'firstSighting',
    authorId: 'jonas',
    minutesAgo: 55,
    waitedMs: 11 * MINUTE_MS,
    text: 'The tide is coming over the quay by the boatyard and into the basements. Ankle deep and rising fast. No signal down here. #BristolFlood',
    votes: { riverwatch: 'confirm', yuki: 'confirm', grace: 'confirm', priya: 'confirm' },
  },
  {
    id: 'underpass',
    authorId: 'priya',
    minutesAgo: 38,
    text: 'The harbourside underpass is flooded to the handrail. Go round by the bridge.',
    votes: { maya: 'confirm', tom: 'confirm', samir: 'confirm', westtravel: 'dispute' },
  },
  {
    id: 'sandbags',
    authorId: 'grace',
    minutesAgo: 17,
    text: 'Free sandbags for flooded quayside homes at the depot on Albert Road, until nine.',
    votes: { crumb: 'confirm', jonas: 'dispute' },
  },
];

/** Gives the sample flood a report from before the news, one that is corrected, an all-clear, and followers. */
const seedEvents: SeedStep = async ({ ctx, settle }) => {
  const at = (minutesAgo: number): ServerContext => ({
    ...ctx,
    clock: { now: () => ctx.clock.now() - minutesAgo * MINUTE_MS },
  });
  // With --live-news this is some other story, or none.
  const [flood] = await readQuery<NewsCluster>(ctx.db.collection('clusters').orderBy('breaking.at', 'desc').limit(1));
  if (flood) await Promise.all(['maya', 'tom', 'priya'].map((uid) => addEventFollow(at(40), uid, flood.id)));

  for (const { minutesAgo, votes, ...written } of SIGHTINGS) {
    await addChirp(at(minutesAgo), { ...written, topics: ['emergencies'], townId: BRISTOL_ID });
    for (const [uid, vote] of Object.entries(votes)) await addVote(at(minutesAgo - 2), uid, written.id, vote);
  }
  await Promise.all([addRepost(at(15), 'maya', 'sandbags'), addLike(at(15), 'tom', 'chirp', 'sandbags')]);
  await settle();

  const text = 'The sandbags are at the sports hall, not the depot. Sorry to anyone who made the trip.';
  await runCall(at(8), 'grace', 'correctChirp', { chirpId: 'sandbags', text });
  await runCall(at(3), 'priya', 'resolveReport', { chirpId: 'underpass' });
};

export default seedEvents;
