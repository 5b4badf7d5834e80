import { stemmer } from 'stemmer';

import { distinct } from '@/domain/collections';

const MAX_TERMS = 40;

/** English function words, and the labels that newsrooms put on any story. */
const STOP_WORDS = new Set(
  `a about after again against all also am amid an and any are as at be because been before being between both but by
  can could did do does during each for from had has have he her here him his how i if in into is it its just may me
  might more most much must my new no nor not now of off on once only or other our out over said say says she should so
  some such than that the their them then there these they this those through to too under until up us very was we were
  what when where which while who whom why will with would you your
  analysis breaking exclusive latest live news opinion photos report update updates video watch`.split(/\s+/),
);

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
  return STOP_WORDS.has(lower) || /^\p{L}$/u.test(word) ? [] : [stemmer(lower)];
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
