import { areasByName } from '@/functions/src/places/areas';
import { nameKey } from '@/functions/src/places/nameKey';
import { townsByName, type TownRecord } from '@/functions/src/places/towns';

import { COUNTRY_BY_NATIONALITY } from './nationalities';
import type { Word } from './words';

/** A run of words that the gazetteer knows, whatever the writer meant by it. */
export interface PlaceName {
  key: string;
  start: number;
  /** The index of the first word after it. */
  end: number;
  towns: TownRecord[];
  areas: string[];
}

const MAX_NAME_WORDS = 5;
const SHORT_FORM = /^(?:St|Ste|Mt|Ft|W)$/i;
/** Codes that are read as areas wherever they stand. Any other, such as "OR" or "Mass.", only after a comma. */
const FAMILIAR_CODES = new Set(['us', 'usa', 'uk', 'uae', 'nsw', 'drc']);

export function isJoinedToPrevious(words: Word[], at: number): boolean {
  const gap = words[at]?.gap ?? '';
  return /^(?:\s+|-)$/.test(gap) || (gap.trim() === '.' && SHORT_FORM.test(words[at - 1]?.text ?? ''));
}

function areasNamed(key: string, first: Word, following: Word | undefined): string[] {
  const nationality = COUNTRY_BY_NATIONALITY.get(key);
  if (nationality) return [nationality];
  const { areas = [], abbreviated = false } = areasByName().get(key) ?? {};
  if (!abbreviated) return areas;
  const looksAbbreviated = first.allCaps || (following?.gap ?? '.').startsWith('.');
  return looksAbbreviated && (first.gap.includes(',') || FAMILIAR_CODES.has(key)) ? areas : [];
}

function longestNameAt(words: Word[], start: number): PlaceName | null {
  const first = words[start];
  if (!first?.capitalised) return null;
  let reach = start + 1;
  while (reach - start < MAX_NAME_WORDS && isJoinedToPrevious(words, reach)) reach++;

  for (let end = reach; end > start; end--) {
    if (!words[end - 1]?.capitalised) continue;
    const run = words.slice(start, end).map((word) => word.key);
    const key = nameKey(run.join(' '));
    const towns = townsByName().get(key) ?? [];
    const areas = areasNamed(key, first, words[end]);
    if (towns.length > 0 || areas.length > 0) return { key, start, end, towns, areas };
  }
  return null;
}

/** In order, and the longest wins: "New Mexico" holds no Mexico. */
export function findPlaceNames(words: Word[]): PlaceName[] {
  const names: PlaceName[] = [];
  for (let at = 0; at < words.length;) {
    const name = longestNameAt(words, at);
    if (name) names.push(name);
    at = name?.end ?? at + 1;
  }
  return names;
}
