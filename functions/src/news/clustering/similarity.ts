import { distanceKm, type Point } from '@/domain/places/geo';
import { HOUR_MS } from '@/domain/time';

/** 0 would be the mean cosine of all pairs, which splits large events; 1 the cosine of centroids, which swallows small ones. */
const COHESION_POWER = 0.75;
const HALF_LIFE_MS = 48 * HOUR_MS;

/** Reports this near to each other can be of one event. */
export const SAME_PLACE_KM = 100;

export interface Headline {
  id: string;
  title: string;
  publishedAt: number;
  place: Point | null;
  pinpointed: boolean;
  breaking: boolean;
}

export type TermWeights = ReadonlyMap<string, number>;

/** What some headlines have in common. */
export interface Profile {
  /** The mean of their unit vectors. */
  centroid: TermWeights;
  /** The centroid's length: 1 when all are worded alike, and less the more they differ. */
  cohesion: number;
  meanTime: number;
  /** Empty unless most of them have a place. */
  places: Point[];
  pinpointed: boolean;
}

export function toProfile<Item extends Headline>(
  headlines: readonly Item[],
  vectorOf: (headline: Item) => TermWeights,
): Profile {
  const count = headlines.length;
  const centroid = new Map<string, number>();
  for (const headline of headlines) {
    vectorOf(headline).forEach((weight, term) => centroid.set(term, (centroid.get(term) ?? 0) + weight / count));
  }
  const places = headlines.map(({ place }) => place).filter((place) => place !== null);
  return {
    centroid,
    cohesion: Math.hypot(...centroid.values()),
    meanTime: headlines.reduce((sum, { publishedAt }) => sum + publishedAt, 0) / count,
    places: places.length > count / 2 ? places : [],
    pinpointed: headlines.filter(({ pinpointed }) => pinpointed).length > count / 2,
  };
}

function wording(a: Profile, b: Profile): number {
  if (a.centroid.size > b.centroid.size) return wording(b, a);
  let product = 0;
  let shared = 0;
  a.centroid.forEach((weight, term) => {
    const other = b.centroid.get(term);
    if (other === undefined) return;
    product += weight * other;
    shared += 1;
  });
  return shared === 0 ? 0 : (product / (a.cohesion * b.cohesion) ** COHESION_POWER) * (shared === 1 ? 0.7 : 1);
}

/** "Warehouse fire in Leeds" and "Warehouse fire in Denver" are two events, however alike they read. */
function whereabouts(a: Profile, b: Profile): number {
  if (a.places.length === 0 || b.places.length === 0) return 1;
  if (a.places.some((here) => b.places.some((there) => distanceKm(here, there) <= SAME_PLACE_KM))) return 1;
  return a.pinpointed && b.pinpointed ? 0 : 0.5;
}

/** From 0 to 1: how likely two groups of headlines are to tell of one event. */
export function similarity(a: Profile, b: Profile): number {
  const timing = 0.5 ** (Math.abs(a.meanTime - b.meanTime) / HALF_LIFE_MS);
  return wording(a, b) * timing * whereabouts(a, b);
}
