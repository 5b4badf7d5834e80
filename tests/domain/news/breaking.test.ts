import fc from 'fast-check';

import { findBusyHours, isStillBreaking } from '@/domain/news/breaking';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

const published = (domains: string, minutes: number[]) =>
  minutes.map((minute, i) => ({ domain: domains[i]!, publishedAt: minute * MINUTE_MS }));

test('five publishers within 60 minutes make a burst, timed by the fifth', () => {
  expect(findBusyHours(published('abcdef', [0, 5, 10, 20, 30, 42]))[0]).toEqual({
    start: 0,
    end: 6,
    burst: { at: 30 * MINUTE_MS, sourceCount: 6, spanMs: 42 * MINUTE_MS },
  });
  expect(findBusyHours(published('abcde', [0, 1, 2, 3, 60]))).toHaveLength(1);
});

test('61 minutes, or one publisher twice, is not enough', () => {
  expect(findBusyHours(published('abcde', [0, 1, 2, 3, 61]))).toEqual([]);
  expect(findBusyHours(published('abcda', [0, 1, 2, 3, 4]))).toEqual([]);
});

test('the sliding window finds what trying every hour finds', () => {
  const article = fc.record({
    domain: fc.constantFrom(...'abcdefg'),
    publishedAt: fc.nat(180).map((m) => m * MINUTE_MS),
  });
  fc.assert(
    fc.property(fc.array(article, { minLength: 12, maxLength: 40 }), (articles) => {
      articles.sort((a, b) => a.publishedAt - b.publishedAt);
      const expected = articles.flatMap((first, start) => {
        const hour = articles.slice(start).filter(({ publishedAt }) => publishedAt - first.publishedAt <= HOUR_MS);
        const { size } = new Set(hour.map(({ domain }) => domain));
        return size >= 5 ? [[start, start + hour.length, size]] : [];
      });
      expect(findBusyHours(articles).map(({ start, end, burst }) => [start, end, burst.sourceCount])).toEqual(expected);
    }),
  );
});

test('news is breaking for six hours', () => {
  expect(isStillBreaking({ at: 0 }, 6 * HOUR_MS - 1)).toBe(true);
  expect(isStillBreaking({ at: 0 }, 6 * HOUR_MS)).toBe(false);
  expect(isStillBreaking(null, 0)).toBe(false);
});
