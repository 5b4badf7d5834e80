import { stemmer } from 'stemmer';

import { distinct } from '@/domain/collections';

import { EVERYDAY_WORDS, STOP_WORDS } from './commonWords';

const MAX_TERMS = 40;
const IGNORED = new Set(STOP_WORDS);
const EVERYDAY_TERMS = new Set(EVERYDAY_WORDS.map(stemmer));

const UNSPACED = String.raw`\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}`;
const WORD = /[\p{L}\p{M}\p{N}]+(?:\.\d+)*/gu;
const RUN = new RegExp(`([${UNSPACED}]+)|[^${UNSPACED}]+`, 'gu');

/** Scripts that do not set their words apart are compared by overlapping pairs of characters. */
function pairsOf(run: string): string[] {
  const characters = [...run];
  return characters.length < 2 ? characters : characters.slice(1).map((second, i) => characters[i] + second);
}

function stemOf(word: string): string[] {
  const lower = word.toLowerCase();
  if (word === 'US' || word === 'WHO') return [word];
  return IGNORED.has(lower) || /^\p{L}$/u.test(word) ? [] : [stemmer(lower)];
}

export function isEveryday(term: string): boolean {
  return EVERYDAY_TERMS.has(term);
}

/** The words of a headline that can tell one event from another, each once. */
export function termsOf(headline: string): string[] {
  const text = headline
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\p{L}+n['’]t\b|['’](?:s|re|ll|ve|d)\b/giu, '')
    .replace(/\b([A-Z])\.(?=[A-Z]\b)/g, '$1')
    .replace(/(\d),(?=\d{3})/g, '$1');
  const runs = (text.match(WORD) ?? []).flatMap((word) => [...word.matchAll(RUN)]);
  return distinct(runs.flatMap(([run, unspaced]) => (unspaced ? pairsOf(run) : stemOf(run)))).slice(0, MAX_TERMS);
}
