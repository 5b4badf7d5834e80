import type { Town } from '@/domain/places/place';

import { areasByName } from './areas';
import { toTown } from './gazetteer';
import { nameKey } from './nameKey';
import { townsByName, type TownRecord } from './towns';

const MAX_RESULTS = 12;
/** A town whose whole name was typed outranks one that only starts that way, unless that one is this much bigger. */
const WHOLE_NAME_BOOST = 50;

/** An abbreviation means just its areas ("IN" is not Indonesia); anything else may be the start of a name. */
function areasMatching(typed: string): Set<string> {
  const whole = areasByName().get(typed);
  if (whole?.abbreviated) return new Set(whole.areas);
  return new Set([...areasByName()].flatMap(([key, { areas }]) => (key.startsWith(typed) ? areas : [])));
}

/** Reads the words after a town's name as its region, its country, or one and then the other. */
function qualifierTest(words: string[]): (town: TownRecord) => boolean {
  if (words.length === 0) return () => true;
  const either = areasMatching(words.join(' '));
  const pairs = words.slice(1).map((_, i) => ({
    regions: areasMatching(words.slice(0, i + 1).join(' ')),
    countries: areasMatching(words.slice(i + 1).join(' ')),
  }));
  return ({ regionCode, countryCode }) =>
    either.has(regionCode) ||
    either.has(countryCode) ||
    pairs.some(({ regions, countries }) => regions.has(regionCode) && countries.has(countryCode));
}

/** Towns for a type-ahead, biggest first: "sao p", "Springfield, IL", "Bath UK". */
export function searchTowns(query: string): Town[] {
  const typed = nameKey(query);
  if (typed === '') return [];
  const ranks = new Map<TownRecord, number>();
  const offer = (towns: TownRecord[], boost: number): void =>
    towns.forEach((town) => ranks.set(town, Math.max(ranks.get(town) ?? 0, (town.population + 1) * boost)));

  for (const [key, towns] of townsByName()) if (key.startsWith(typed)) offer(towns, 1);
  const words = typed.split(' ');
  for (let length = words.length; length > 0; length--) {
    const named = townsByName().get(words.slice(0, length).join(' '));
    if (named) offer(named.filter(qualifierTest(words.slice(length))), WHOLE_NAME_BOOST);
  }
  return [...ranks]
    .sort(([, a], [, b]) => b - a)
    .slice(0, MAX_RESULTS)
    .map(([town]) => toTown(town));
}
