import type { FeedServer } from '@/dev/harness/news';
import type { World } from '@/dev/harness/world';
import { BREAKING_PUBLISHERS } from '@/domain/news/breaking';
import { HOUR_MS } from '@/domain/time';

import type { Scene } from '../support/scene';
import { numbers } from '../support/size';

function publish({ ctx, clock }: World, publishers: FeedServer, slug: string, title: string) {
  const articles = numbers(BREAKING_PUBLISHERS).map((n) => ({
    title,
    url: `https://outlet${n}.co.uk/${slug}`,
    date: clock.now(),
  }));
  ctx.newsSources = [publishers.serve(slug, articles)];
}

export default {
  async post(world, publishers) {
    publish(world, publishers, 'flood', 'Storm and heavy rain flood streets in Bristol, England');
    await world.runJob('readNews');
  },
  due: {
    readNews: (world, publishers) =>
      publish(world, publishers, 'comet', 'Astronomers discover comet with new telescope'),
    async resumeFanOuts(world, publishers) {
      publish(world, publishers, 'snow', 'Blizzard and heavy snow close roads around Aberdeen');
      await world.runJob('readNews');
      // The announcement is queued, and the event that would start it is lost.
      await world.deliver(await world.collect());
      world.clock.advance(HOUR_MS);
    },
  },
} satisfies Scene;
