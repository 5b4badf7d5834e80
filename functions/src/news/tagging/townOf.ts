import { distanceKm, type Point } from '@/domain/places/geo';
import { isInArea } from '@/functions/src/places/areas';
import type { TownRecord } from '@/functions/src/places/towns';

import type { Cue, Mention, Mentions } from './mentions';
import { ANGLOPHONE_COUNTRIES } from './placeWords';

// A name's towns compete by weight: population, multiplied by whatever else in the article points to each.
const BOOST = {
  nearHome: 1000,
  inNamedRegion: 100,
  nearNamedTown: 50,
  inNamedCountry: 30,
  inFiledArea: 20,
  capital: 3,
  // The rules read English, whose news is more often about the countries that speak it.
  anglophone: 3,
  // "Paris man" is how a paper speaks of its own town, and seldom of a foreign one.
  anglophoneCivic: 30,
};
const NEAR_KM = 80;
/** The gazetteer gives some small towns a population of 0. */
const LEAST_POPULATION = 1000;

/**
 * The heaviest town must outweigh each rival this many times over. Even a small town has a paper that takes its name for
 * granted, while a foreign one is seldom named in English without its country.
 */
const leadNeededOver = (rival: TownRecord): number => (ANGLOPHONE_COUNTRIES.has(rival.countryCode) ? 20 : 4);
/** The vaguer the wording, the better known a town must be. */
const WEIGHT_NEEDED: Record<Cue, { plain: number; doubtful: number }> = {
  qualified: { plain: 0, doubtful: 0 },
  dateline: { plain: 0, doubtful: 100_000 },
  civic: { plain: 300_000, doubtful: 3_000_000 },
  firm: { plain: 15_000, doubtful: 300_000 },
  loose: { plain: 100_000, doubtful: 3_000_000 },
  none: { plain: 300_000, doubtful: Infinity },
};
const CUES_BY_CLARITY = Object.keys(WEIGHT_NEEDED);

/** Every town of every name is compared with every other, so a list of places is cut short. */
const MAX_MENTIONS = 12;

/** What the publisher gives away outside the text. */
export interface Publisher {
  home: Point | undefined;
  /** The countries and regions of its domain, and of the sections that it filed the article under. */
  filedUnder: string[];
}

interface Weighed {
  town: TownRecord;
  weight: number;
}

function weigh({ key, cue, towns }: Mention, context: Mentions, { home, filedUnder }: Publisher): Weighed[] {
  const areas = context.areas.flatMap((name) => (name.key === key ? [] : name.areas));
  const neighbours = context.towns.flatMap((other) => (other.key === key || other.cue === 'none' ? [] : other.towns));
  return towns.map((town) => {
    const isNear = (point: Point): boolean => distanceKm(town, point) <= NEAR_KM;
    let weight = Math.max(town.population, LEAST_POPULATION);
    if (home && isNear(home)) weight *= BOOST.nearHome;
    if (areas.includes(town.regionCode)) weight *= BOOST.inNamedRegion;
    else if (areas.includes(town.countryCode)) weight *= BOOST.inNamedCountry;
    else if (filedUnder.some((area) => isInArea(town, area))) weight *= BOOST.inFiledArea;
    if (neighbours.some(isNear)) weight *= BOOST.nearNamedTown;
    if (town.kind === 'capital') weight *= BOOST.capital;
    if (ANGLOPHONE_COUNTRIES.has(town.countryCode))
      weight *= cue === 'civic' ? BOOST.anglophoneCivic : BOOST.anglophone;
    return { town, weight };
  });
}

function resolve(mention: Mention, context: Mentions, publisher: Publisher): TownRecord | null {
  const [first, ...rivals] = weigh(mention, context, publisher).sort((a, b) => b.weight - a.weight);
  const vague = mention.cue === 'none' || mention.cue === 'loose';
  const doubtful = mention.doubtful || (vague && context.namesakes.includes(mention.key));
  if (!first || first.weight < WEIGHT_NEEDED[mention.cue][doubtful ? 'doubtful' : 'plain']) return null;
  const isClear = rivals.every(({ town, weight }) => first.weight >= weight * leadNeededOver(town));
  return isClear || mention.cue === 'qualified' ? first.town : null;
}

/** The town that an article is most surely about, or null if none of its names is clear enough. */
export function townOf(headline: Mentions, summary: Mentions, publisher: Publisher): TownRecord | null {
  const context = {
    towns: [...headline.towns, ...summary.towns].slice(0, MAX_MENTIONS),
    areas: [...headline.areas, ...summary.areas],
    namesakes: [...headline.namesakes, ...summary.namesakes],
  };
  // What the headline names is the story's place; a dateline may only be where the reporter sat.
  const inHeadline = ({ key }: Mention): number => Number(headline.towns.some((named) => named.key === key));
  const vagueness = ({ cue }: Mention): number => CUES_BY_CLARITY.indexOf(cue);
  const ordered = [...context.towns].sort((a, b) => inHeadline(b) - inHeadline(a) || vagueness(a) - vagueness(b));
  for (const mention of ordered) {
    const town = resolve(mention, context, publisher);
    if (town) return town;
  }
  return null;
}
