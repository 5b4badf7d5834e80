import fc from 'fast-check';

import { rank, rankableCluster, rankFactors, type Taste } from '@/domain/feed/ranking';
import { HOUR_MS } from '@/domain/time';
import { aChirp, aCluster } from '@/tests/support/samples';

import { anItem, aTaste, bruteScore, expectBestFirst } from './bruteForce';

const now = Date.UTC(2027, 0, 7);
const taste: Taste = { interests: new Set(['weather', 'science']), following: new Set(['ada']) };

test('the factors are the formula’s, and each boost applies once', () => {
  const chirp = aChirp('c', {
    createdAt: now - 12 * HOUR_MS,
    likeCount: 3,
    repostCount: 2,
    topics: ['weather', 'science'],
  });
  const engagement = 1 + Math.log(8);
  expect(rankFactors(chirp, taste, now)).toEqual({
    recency: 0.25,
    engagement,
    interest: 1.5,
    follow: 2,
    score: expect.closeTo(0.75 * engagement, 12),
    facts: {
      at: now,
      ageMs: 12 * HOUR_MS,
      likeCount: 3,
      repostCount: 2,
      interests: ['weather', 'science'],
      followed: true,
    },
  });
});

test('a story is as recent as its newest article', () => {
  const story = rankableCluster(aCluster('n', { firstAt: now - 30 * HOUR_MS, latestAt: now - 6 * HOUR_MS }));
  expect(rankFactors(story, taste, now)).toMatchObject({
    recency: 0.5,
    engagement: 1,
    interest: 1,
    follow: 1,
    score: 0.5,
  });
});

test('a time in the future earns nothing', () => {
  expect(rankFactors(aChirp('c', { createdAt: now + HOUR_MS }), taste, now).recency).toBe(1);
});

test('the order is the brute-force one, whatever order the items came in', () => {
  fc.assert(
    fc.property(fc.array(anItem, { maxLength: 40, size: 'max' }), aTaste, (drawn, likes) => {
      const items = drawn.map((item, index) => ({ ...item, id: `c${index}`, createdAt: now - item.ageMs }));
      const sets = { interests: new Set(likes.interests), following: new Set(likes.following) };
      const ranked = rank(items, sets, now);
      expect(ranked).toHaveLength(items.length);
      expectBestFirst(ranked.map((item) => bruteScore(item, likes)));
      expect(rank([...items].reverse(), sets, now)).toEqual(ranked);
    }),
  );
});
