import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { TOPICS } from '@/domain/topics';

export const AUTHORS = ['ada', 'bo', 'cy', 'di'];

const count = fc.oneof(fc.nat(3), fc.nat(5000));

/** Ages fall half-way between hours, so that none crosses the 48-hour line while a test runs, and many tie. */
export const anItem = fc.record({
  authorId: fc.constantFrom(...AUTHORS),
  topics: fc.subarray([...TOPICS], { maxLength: 3 }),
  likeCount: count,
  repostCount: count,
  ageMs: fc.nat(55).map((hours) => hours * HOUR_MS + 30 * MINUTE_MS),
});

export const aTaste = fc.record({ interests: fc.subarray([...TOPICS]), following: fc.subarray(AUTHORS) });

/** The formula written out again, sharing no code with the ranking that it checks. */
export function bruteScore(item, { interests, following }): number {
  let score = Math.exp((-Math.LN2 * item.ageMs) / (6 * 3_600_000));
  score *= 1 + Math.log1p(item.likeCount + 2 * item.repostCount);
  if (item.topics.some((topic) => interests.includes(topic))) score *= 1.5;
  if (following.includes(item.authorId)) score *= 2;
  return score;
}

/** Scores that are equal on paper can differ in their last bit, so such items may come either way round. */
export function expectBestFirst(scores: number[]) {
  const best = [...scores].sort((a, b) => b - a);
  scores.forEach((score, place) => expect(score / best[place]).toBeCloseTo(1, 12));
}
