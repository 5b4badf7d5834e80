import { isInArea } from '@/functions/src/places/areas';
import type { TownRecord } from '@/functions/src/places/towns';

import { findPlaceNames, isJoinedToPrevious, type PlaceName } from './placeNames';
import {
  ANGLOPHONE_COUNTRIES,
  CIVIC_NOUNS,
  DETERMINERS,
  DOUBTFUL_NAMES,
  LOOSE_PREPOSITIONS,
  NAME_PREFIXES,
  NAMESAKE_NOUNS,
  NOT_TOWNS,
  PLACE_MODIFIERS,
  PLACE_PREPOSITIONS,
  SETTLEMENT_NOUNS,
  SPEECH_VERBS,
} from './placeWords';
import type { Passage, Word } from './words';

/**
 * How the wording shows that a name is a town's. In turn: "Bath, Maine", "BATH (AP) —", "Bath man", "in Bath",
 * "from Bath", and not at all.
 */
export type Cue = 'qualified' | 'dateline' | 'civic' | 'firm' | 'loose' | 'none';

export interface Mention {
  key: string;
  cue: Cue;
  /** The name is more often a word or a person. */
  doubtful: boolean;
  towns: TownRecord[];
}

export interface Mentions {
  towns: Mention[];
  /** The names of countries and regions. */
  areas: PlaceName[];
  /** Names that were used for something else, such as the Houston of "Whitney Houston". */
  namesakes: string[];
}

const DASH_OR_AGENCY = /[—–(|•]|\s-|-\s|--/;
const CITY_POPULATION = 100_000;
const LEADS_TO_A_PLACE = [PLACE_PREPOSITIONS, SETTLEMENT_NOUNS, PLACE_MODIFIERS];
const NOT_PART_OF_A_NAME = [...LEADS_TO_A_PLACE, LOOSE_PREPOSITIONS, DETERMINERS];

/** A country, or a state or county that readers of English know by name. */
export function isFamiliarArea(area: string): boolean {
  const [country = '', region] = area.split('.');
  return region === undefined || ANGLOPHONE_COUNTRIES.has(country);
}

function isDateline({ words, capitalsMarkNames }: Passage, { start, end }: PlaceName): boolean {
  const shouted = Boolean(words[start]?.allCaps) && capitalsMarkNames;
  const closed = DASH_OR_AGENCY.test(words[end]?.gap ?? '');
  const opensStory = start === 0 && Boolean(words[end]?.capitalised);
  return [shouted, closed, opensStory].filter(Boolean).length >= 2;
}

function wordAfter(words: Word[], { end }: PlaceName): Word | undefined {
  return isJoinedToPrevious(words, end) && !words[end - 1]?.possessive ? words[end] : undefined;
}

/** "Michael Jackson", "Paris Hilton", "Oxford Street", "Preston said". */
function isNamesake({ words, capitalsMarkNames }: Passage, name: PlaceName, cue: Cue): boolean {
  const before = words[name.start - 1];
  const after = wordAfter(words, name);
  if (before?.capitalised && NAME_PREFIXES.has(before.key)) return true;
  if (after?.capitalised && NAMESAKE_NOUNS.has(after.key)) return true;
  if (cue === 'none' && after && SPEECH_VERBS.has(after.key)) return true;
  if (!capitalsMarkNames) return false;
  if (after?.capitalised && cue !== 'civic' && !NOT_TOWNS.has(after.key)) return true;

  if (!before?.capitalised || before.possessive || !isJoinedToPrevious(words, name.start)) return false;
  return !NOT_PART_OF_A_NAME.some((list) => list.has(before.key)) && !(before.startsSentence && cue === 'civic');
}

function cueAround(words: Word[], name: PlaceName): Cue {
  if (CIVIC_NOUNS.has(wordAfter(words, name)?.key ?? '')) return 'civic';
  const before = words[name.start - 1]?.key ?? '';
  const lead = before === 'of' ? (words[name.start - 2]?.key ?? '') : before;
  if (LEADS_TO_A_PLACE.some((list) => list.has(lead))) return 'firm';
  return LOOSE_PREPOSITIONS.has(before) ? 'loose' : 'none';
}

/** "Ontario" alone is never the city in California, while "New York" and "Washington" can be cities. */
function townsMeantBy({ towns, areas }: PlaceName): TownRecord[] {
  if (!areas.some(isFamiliarArea)) return towns;
  const isItsCity = (town: TownRecord): boolean =>
    town.population >= CITY_POPULATION && areas.some((area) => isInArea(town, area));
  return towns.filter((town) => town.kind === 'capital' || isItsCity(town));
}

/** "Bali" is the island before it is the small town in India. */
function isOvershadowed({ population, countryCode }: TownRecord, areas: string[]): boolean {
  return areas.length > 0 && population < CITY_POPULATION && !areas.some((area) => area.startsWith(countryCode));
}

function toMention(passage: Passage, name: PlaceName, next: PlaceName | undefined): Mention | 'namesake' | null {
  const { key } = name;
  const qualifiers = next?.start === name.end && passage.words[name.end]?.gap.trim() === ',' ? next.areas : [];
  const qualified = name.towns.filter((town) => qualifiers.some((area) => isInArea(town, area)));
  if (qualified.length > 0) return { key, cue: 'qualified', doubtful: false, towns: qualified };

  // Its region is given, and the gazetteer has no such town there.
  const elsewhere =
    qualifiers.some((area) => area.includes('.') && isFamiliarArea(area)) && next && townsMeantBy(next).length === 0;
  const towns = townsMeantBy(name);
  if (!towns[0] || elsewhere || NOT_TOWNS.has(key)) return null;
  const doubtful = DOUBTFUL_NAMES.has(key) || isOvershadowed(towns[0], name.areas);
  if (isDateline(passage, name)) return { key, cue: 'dateline', doubtful, towns };

  const cue = cueAround(passage.words, name);
  if (isNamesake(passage, name, cue)) return 'namesake';
  // A town takes no article, so "the Phoenix" is a pub or a ship.
  const takesArticle = cue === 'none' && passage.words[name.start - 1]?.key === 'the';
  return { key, cue, doubtful: doubtful || takesArticle, towns };
}

export function findMentions(passage: Passage): Mentions {
  const names = findPlaceNames(passage.words);
  const mentions: Mentions = { towns: [], areas: [], namesakes: [] };
  let afterQualified = false;
  for (const [i, name] of names.entries()) {
    // The "New York" of "Bath, New York" is not a second town.
    const mention: ReturnType<typeof toMention> = afterQualified ? null : toMention(passage, name, names[i + 1]);
    afterQualified = mention !== 'namesake' && mention?.cue === 'qualified';
    if (mention === 'namesake') mentions.namesakes.push(name.key);
    else if (mention) mentions.towns.push(mention);
    if (name.areas.length > 0 && !afterQualified && !NOT_TOWNS.has(name.key)) mentions.areas.push(name);
  }
  return mentions;
}
