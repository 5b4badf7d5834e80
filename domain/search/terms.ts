import { distinct } from '@/domain/collections';

import { foldText } from './fold';

/** Longer words, and longer beginnings, match on this many characters. */
const MAX_TERM_LENGTH = 50;

/** Scripts that put no space between words, or join endings on: Thai, Lao, Myanmar, Khmer, kana, Han and Hangul. */
export const UNSPACED =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3\u{20000}-\u{323af}]+)/u;

/** A word with any apostrophes or underscores inside it, a flag, or a pictograph. */
const TOKEN =
  /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['’_]+(?=[\p{L}\p{N}]))*|[\u{1f1e6}-\u{1f1ff}]{2}|\p{Extended_Pictographic}/gu;
const JOINERS = /['’ʼ_]+/;

/** The full stops in "U.S." and the commas in "1,000". */
export const SILENT_PUNCTUATION = /(?<=\b[a-z])\.(?=[a-z]\b)|(?<=\d),(?=\d{3}\b)/g;

const BEFORE_INNER_CAPITAL = /(?<=\p{Ll})(?=\p{Lu})/u;
const ENGLISH_ENDING = /(?<=^[a-z]{4,})(?:s|ed|ing)$/;

/** How to turn each piece of a text into terms. */
interface Reading {
  /** `parts` are what its apostrophes and underscores divide it into. */
  word(whole: string, parts: string[]): string[];
  unspaced(characters: string[]): string[];
}

function termsOf(text: string, { word, unspaced }: Reading): string[] {
  const tokens = foldText(text).replace(SILENT_PUNCTUATION, '').match(TOKEN) ?? [];
  const terms = tokens
    .flatMap((token) => token.split(UNSPACED))
    .flatMap((piece) => {
      const parts = piece.split(JOINERS);
      return UNSPACED.test(piece) ? unspaced([...piece]) : word(clip(parts.join('')), parts.map(clip));
    });
  return distinct(terms).filter((term) => term !== '');
}

function clip(word: string): string {
  return [...word].slice(0, MAX_TERM_LENGTH).join('');
}

function prefixesOf(word: string): string[] {
  return [...word].map((_, last, characters) => characters.slice(0, last + 1).join(''));
}

function pairsOf(characters: string[]): string[] {
  return characters.slice(1).map((character, before) => characters[before] + character);
}

const singlesAndPairs = (characters: string[]): string[] => [...characters, ...pairsOf(characters)];

/** What a Chirp or article is found by. "Flooding" and "#BristolFlood" are also found by "flood". */
export function textTerms(text: string): string[] {
  const tagWords = (text.match(/#[\p{L}\p{M}]+/gu) ?? []).flatMap((tag) => tag.split(BEFORE_INNER_CAPITAL));
  return termsOf([text, ...tagWords].join(' '), {
    word: (whole, parts) => [whole, ...parts, whole.replace(ENGLISH_ENDING, '')],
    unspaced: singlesAndPairs,
  });
}

/** What a name or handle is found by: the beginning of any of its words. */
export function nameTerms(name: string): string[] {
  return termsOf(name, { word: (whole, parts) => [whole, ...parts].flatMap(prefixesOf), unspaced: singlesAndPairs });
}

/** A text or name matches a query when it has every one of these. */
export function queryTerms(query: string): string[] {
  return termsOf(query, {
    word: (whole) => [whole],
    unspaced: (characters) => (characters.length > 1 ? pairsOf(characters) : characters),
  });
}

/** What a hashtag and a query for it have in common, so that "bristol fl" begins #BristolFlood and #bristol_flood. */
export function hashtagKey(text: string): string {
  const folded = foldText(text).replace(/[^\p{L}\p{N}\p{M}_]/gu, '');
  return clip(folded.replaceAll('_', '') || folded);
}

export const hashtagPrefixes = (tag: string): string[] => prefixesOf(hashtagKey(tag));
