import { distinct } from '@/domain/collections';
import { TOPICS, type Topic } from '@/domain/topics';
import { listOf } from '@/functions/src/places/listOf';
import { foldName } from '@/functions/src/places/nameKey';
import { once } from '@/functions/src/places/once';

import type { ArticleText } from './article';
import { findTerms, type TermMatch, type Tier } from './terms';
import { VOCABULARIES } from './vocabulary';

const TIER_POINTS: Record<Tier, number> = { sure: 3.5, likely: 2, doubleNames: 1, hints: 1 };
const SECTION_POINTS = 4;
/** A summary or a keyword strays from the subject more often than the headline does. */
const BESIDE_THE_HEADLINE = 0.6;

const POINTS_NEEDED = 2;
const LEAD_NEEDED = 1;
/** A further topic needs as much as one sure term gives, and half of what the best topic has. */
const POINTS_FOR_FURTHER_TOPIC = TIER_POINTS.sure;
const MAX_TOPICS = 3;

interface Evidence {
  topic: Topic;
  points: number;
}

const topicBySection = once(
  () => new Map(TOPICS.flatMap((topic) => listOf(VOCABULARIES[topic].sections).map((name) => [name, topic] as const))),
);

function sectionEvidence(names: string[]): Evidence[] {
  const topics = distinct(names.map((name) => topicBySection().get(foldName(name))));
  // An article filed under everything is filed under nothing.
  return topics.map((topic) => ({ topic, points: SECTION_POINTS / topics.length }));
}

function termEvidence(headline: TermMatch[], rest: TermMatch[]): Evidence[] {
  const counted = new Set<TermMatch['term']>();
  return [...headline, ...rest].flatMap(({ term, plainlyAName }, i) => {
    if (counted.has(term)) return [];
    counted.add(term);
    const share = i < headline.length ? 1 : BESIDE_THE_HEADLINE;
    return term.meanings.map(({ topic, tier }) => ({
      topic,
      points: share * TIER_POINTS[tier === 'doubleNames' && plainlyAName ? 'likely' : tier],
    }));
  });
}

function clearTopics(evidence: Evidence[]): Topic[] {
  const totals = TOPICS.map((topic) => ({
    topic,
    points: evidence.reduce((sum, one) => sum + (one.topic === topic ? one.points : 0), 0),
  })).sort((a, b) => b.points - a.points);
  const [best = 0, second = 0] = totals.map(({ points }) => points);
  const bar = Math.max(POINTS_FOR_FURTHER_TOPIC, best / 2);
  // Two strong topics are both true; two weak ones are a guess.
  if (best < POINTS_NEEDED || (best - second < LEAD_NEEDED && second < bar)) return [];
  return totals.filter(({ points }, rank) => rank === 0 || points >= bar).map(({ topic }) => topic);
}

/** Best first, and none when the evidence is thin or divided. */
export function topicsOf(text: ArticleText, sourceTopic: Topic | undefined): Topic[] {
  const besideHeadline = [text.summary, ...text.keywords].flatMap(findTerms);
  const evidence = [...sectionEvidence(text.sections), ...termEvidence(findTerms(text.title), besideHeadline)];
  return distinct([sourceTopic, ...clearTopics(evidence)]).slice(0, MAX_TOPICS);
}
