import fc from 'fast-check';

import { likeDay, recommend } from '@/domain/reels/ranking';
import { DAY_MS } from '@/domain/time';

const NOW = Date.UTC(2027, 0, 20, 12);
const tags = fc.subarray(['weather', 'science', 'sports', 'flood', 'robots']);
const reel = fc.record({
  tags,
  likeAgesInDays: fc.array(fc.nat(12), { maxLength: 6 }),
  saved: fc.boolean(),
  seenDaysAgo: fc.option(fc.nat(10)),
});

test('recommendations are the unseen Reels, by tag overlap and then by recent likes', () => {
  fc.assert(
    fc.property(fc.array(reel, { maxLength: 25 }), tags, (reels, interests) => {
      const cards = reels.map(({ tags, likeAgesInDays }, index) => {
        const likesByDay = {};
        for (const day of likeAgesInDays.map((age) => likeDay(NOW - age * DAY_MS)))
          likesByDay[day] = (likesByDay[day] ?? 0) + 1;
        return { id: String(index), authorId: 'ada', createdAt: index, tags, likesByDay };
      });
      const history = {
        savedIds: cards.filter(({ id }) => reels[id].saved).map(({ id }) => id),
        seenAt: Object.fromEntries(
          reels.flatMap(({ seenDaysAgo }, id) => (seenDaysAgo === null ? [] : [[id, NOW - seenDaysAgo * DAY_MS]])),
        ),
      };

      const isLiked = (tag: string) =>
        interests.includes(tag) || reels.some((other) => other.saved && other.tags.includes(tag));
      const score = (index: number) =>
        1e4 * reels[index].tags.filter(isLiked).length +
        100 * reels[index].likeAgesInDays.filter((age) => age < 7).length +
        index;
      const expected = [...reels.keys()]
        .filter((index) => (reels[index].seenDaysAgo ?? 7) >= 7)
        .sort((a, b) => score(b) - score(a));
      expect(recommend(cards, interests, history, NOW).map(({ id }) => Number(id))).toEqual(expected);
    }),
  );
});
