import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { FOLLOW_BOOST, HALF_LIFE_MS, INTEREST_BOOST, LIKES_PER_REPOST, type RankFacts } from '@/domain/feed/ranking';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { topicLabel } from '@/domain/topics';
import { counted } from '@/lib/format/count';

export type FactorName = 'recency' | 'engagement' | 'interest' | 'follow';

export interface FactorWords {
  /** What is true of this item. */
  fact: string;
  /** How the ranking treats that. */
  rule: string;
}

/** "1.5", "0.794", "0.00391". */
export const factorFigure = (value: number): string => String(Number(value.toPrecision(3)));

function recencyWords({ ageMs }: RankFacts, isNews: boolean): FactorWords {
  const unit = ageMs < 2 * HOUR_MS ? 'minute' : 'hour';
  const age = ageMs < MINUTE_MS ? 'under a minute' : formatDistanceStrict(ageMs, 0, { unit });
  return {
    fact: `${isNews ? 'Its newest article' : 'It'} was ${age} old`,
    rule: `A score halves every ${HALF_LIFE_MS / HOUR_MS} hours`,
  };
}

function engagementWords({ likeCount, repostCount }: RankFacts, isNews: boolean): FactorWords {
  if (isNews) return { fact: 'No likes or reposts', rule: 'Only Chirps can have them' };
  return {
    fact: `${counted(likeCount, 'like')} and ${counted(repostCount, 'repost')}`,
    rule: `A repost counts as ${LIKES_PER_REPOST} likes, and each adds less than the last`,
  };
}

function interestWords({ interests }: RankFacts): FactorWords {
  if (interests.length === 0)
    return { fact: 'Not one of your interests', rule: `An interest would make this ×${INTEREST_BOOST}` };
  return {
    fact: `You’re interested in ${interests.map(topicLabel).join(' and ')}`,
    rule: 'Counts once, however many match',
  };
}

function followWords({ followed }: RankFacts, author: string | null): FactorWords {
  if (author === null) return { fact: 'No author to follow', rule: 'Every outlet counts the same' };
  return followed
    ? { fact: `You follow ${author}`, rule: 'People you follow rank higher' }
    : { fact: `You don’t follow ${author}`, rule: `Someone you follow gets ×${FOLLOW_BOOST}` };
}

/** The ranking's facts in plain words. `author` is null for news. */
export function explainFactors(facts: RankFacts, author: string | null): [FactorName, FactorWords][] {
  return [
    ['recency', recencyWords(facts, author === null)],
    ['engagement', engagementWords(facts, author === null)],
    ['interest', interestWords(facts)],
    ['follow', followWords(facts, author)],
  ];
}
