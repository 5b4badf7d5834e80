import { bulkLoad } from '@/dev/bench/suite';
import { addChirp, addLike, addRepost } from '@/dev/harness/chirps';
import { seededRandom } from '@/dev/harness/random';
import { CITY_CHIRPS } from '@/dev/seed/chirps/city';
import { FLOOD_CHIRPS } from '@/dev/seed/chirps/flood';
import type { SampleChirp } from '@/dev/seed/chirps/sample';
import { smallTalk } from '@/dev/seed/chirps/smallTalk';
import { WORLD_CHIRPS } from '@/dev/seed/chirps/world';
import { SAMPLE_PEOPLE } from '@/dev/seed/community';
import type { SeedStep } from '@/dev/seed/seed';
import type { NewsItem } from '@/domain/news/news';
import { MINUTE_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

const seedChirps: SeedStep = async ({ ctx, large }) => {
  const now = ctx.clock.now();
  const articles = await readQuery<NewsItem>(ctx.db.collection('newsItems'));
  const at = (minutesAgo: number): ServerContext => ({ ...ctx, clock: { now: () => now - minutesAgo * MINUTE_MS } });

  async function add(sample: SampleChirp, replyToId: string | null): Promise<void> {
    const { by: authorId, minutesAgo, about, likes = 0, repostedBy = [], replies = [], ...written } = sample;
    // With --live-news there is no such headline, and the Chirp goes without its link card.
    const newsItemId = about && articles.find(({ title }) => title.includes(about))?.id;
    const id = await addChirp(at(minutesAgo), { ...written, authorId, replyToId, newsItemId });

    // A generator for each Chirp, since they are added in no fixed order.
    const random = seededRandom(minutesAgo * MINUTE_MS);
    const since = (): ServerContext => at(minutesAgo * (0.6 + 0.4 * random.next()));
    const admirers = random.shuffle(SAMPLE_PEOPLE.filter((person) => person.id !== authorId)).slice(0, likes);
    await Promise.all([
      ...admirers.map((person) => addLike(since(), person.id, 'chirp', id)),
      ...repostedBy.map((uid) => addRepost(since(), uid, id)),
      ...replies.map((reply) => add(reply, id)),
    ]);
  }

  await Promise.all([...FLOOD_CHIRPS, ...CITY_CHIRPS, ...WORLD_CHIRPS].map((sample) => add(sample, null)));
  if (large) await bulkLoad(ctx.db, smallTalk(now, seededRandom()));
};

export default seedChirps;
