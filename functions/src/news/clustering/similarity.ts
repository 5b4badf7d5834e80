import type { Point } from '@/domain/places/geo';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';

import { agreedPlace, isSamePlace } from './agreedPlace';

/** At 0, wording is the mean cosine of all pairs, which splits big events. At 1, big events swallow small ones. */
const COHESION_POWER = 0.75;
/** The share of their strongest common word that two lone headlines lose, since one word in common is often chance. */
const CHANCE_DISCOUNT = 0.5;
const TOPIC_SWAY = 0.25;
const FAR_APART_FACTOR = 0.5;
const SAME_PUBLISHER_FACTOR = 0.75;
const HALF_LIFE_MS = 96 * HOUR_MS;

export interface Headline {
  id: string;
  title: string;
  domain: string;
  publishedAt: number;
  topics: Topic[];
  place: Point | null;
  pinpointed: boolean;
  breaking: boolean;
}

/** What some headlines have in common. */
export interface Profile<Term = unknown> {
  count: number;
  /** The mean of their vectors. */
  centroid: ReadonlyMap<Term, number>;
  /** The centroid's length: about 1 when all are worded alike, and less the more they differ. */
  cohesion: number;
  meanTime: number;
  /** Set when all come from one publisher. */
  soleDomain: string | undefined;
  /** How many of them have each topic as their best. */
  topics: ReadonlyMap<Topic, number>;
  /** Null unless most of them have a place. */
  place: Point | null;
  pinpointed: boolean;
}

export function toProfile<Term>(headlines: readonly Headline[], centroid: ReadonlyMap<Term, number>): Profile<Term> {
  const count = headlines.length;
  const topics = new Map<Topic, number>();
  for (const headline of headlines) {
    const [topic] = headline.topics;
    if (topic) topics.set(topic, (topics.get(topic) ?? 0) + 1);
  }
  const firstDomain = headlines[0]?.domain;
  return {
    count,
    centroid,
    cohesion: Math.hypot(...centroid.values()),
    meanTime: headlines.reduce((sum, { publishedAt }) => sum + publishedAt, 0) / count,
    soleDomain: headlines.every(({ domain }) => domain === firstDomain) ? firstDomain : undefined,
    topics,
    place: headlines.filter(({ place }) => place).length > count / 2 ? agreedPlace(headlines) : null,
    pinpointed: headlines.filter(({ pinpointed }) => pinpointed).length > count / 2,
  };
}

function wording(a: Profile, b: Profile): number {
  if (a.centroid.size > b.centroid.size) return wording(b, a);
  let overlap = 0;
  let strongest = 0;
  a.centroid.forEach((weight, term) => {
    const shared = weight * (b.centroid.get(term) ?? 0);
    overlap += shared;
    strongest = Math.max(strongest, shared);
  });
  const chance = (CHANCE_DISCOUNT * strongest) / Math.sqrt(Math.max(a.count, b.count));
  return overlap === 0 ? 0 : (overlap - chance) / (a.cohesion * b.cohesion) ** COHESION_POWER;
}

function subject({ topics: a }: Profile, { topics: b }: Profile): number {
  if (a.size === 0 || b.size === 0) return 1;
  const overlap = [...a].reduce((sum, [topic, count]) => sum + count * (b.get(topic) ?? 0), 0);
  const agreement = overlap / (Math.hypot(...a.values()) * Math.hypot(...b.values()));
  return 1 + TOPIC_SWAY * (2 * agreement - 1);
}

/** "Warehouse fire in Leeds" and "Warehouse fire in Denver" are two events, however alike they read. */
function whereabouts(a: Profile, b: Profile): number {
  if (!a.place || !b.place || isSamePlace(a.place, b.place)) return 1;
  return a.pinpointed && b.pinpointed ? 0 : FAR_APART_FACTOR;
}

/** One outlet's headlines share a style, and an alert service's differ only in where they apply, so that must agree. */
function houseStyle(a: Profile, b: Profile): number {
  if (!a.soleDomain || a.soleDomain !== b.soleDomain) return 1;
  const samePlace = a.place && b.place ? isSamePlace(a.place, b.place) : a.place === b.place;
  return samePlace ? SAME_PUBLISHER_FACTOR : 0;
}

/** How strongly two groups of headlines seem to tell of one event: 0 for nothing in common, about 1 for the same words. */
export function similarity(a: Profile, b: Profile): number {
  const timing = 0.5 ** (Math.abs(a.meanTime - b.meanTime) / HALF_LIFE_MS);
  return wording(a, b) * timing * houseStyle(a, b) * subject(a, b) * whereabouts(a, b);
}
