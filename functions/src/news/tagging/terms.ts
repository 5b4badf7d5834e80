import { stemmer } from 'stemmer';

import { TOPICS, type Topic } from '@/domain/topics';
import { listOf } from '@/functions/src/places/listOf';
import { once } from '@/functions/src/places/once';

import { VOCABULARIES } from './vocabulary';
import { FIGURES_OF_SPEECH } from './vocabulary/figuresOfSpeech';
import { readPassage, type Passage, type Word } from './words';

const TIERS = ['sure', 'likely', 'doubleNames', 'hints'] as const;
export type Tier = (typeof TIERS)[number];

interface Term {
  text: string;
  words: Word[];
  /** Empty for a figure of speech. */
  meanings: { topic: Topic; tier: Tier }[];
}

export interface TermMatch {
  term: Term;
  /** Its capital is not owed to the start of a sentence or to Title Case. */
  plainlyAName: boolean;
}

/** Up to this length an acronym needs all its capitals ("IT", "ICE"); longer ones are also written "Nasa". */
const SHORT_ACRONYM = 3;

/** By the stem of their first word, the most specific first. */
const termsByStem = once(() => {
  const terms = new Map<string, Term>();
  const termFor = (text: string): Term => {
    const term = terms.get(text) ?? { text, words: readPassage(text).words, meanings: [] };
    terms.set(text, term);
    return term;
  };
  listOf(FIGURES_OF_SPEECH).forEach(termFor);
  for (const topic of TOPICS) {
    for (const tier of TIERS) {
      listOf(VOCABULARIES[topic][tier]).forEach((text) => termFor(text).meanings.push({ topic, tier }));
    }
  }

  const index = new Map<string, Term[]>();
  const ordered = [...terms.values()].sort((a, b) => b.words.length - a.words.length || b.text.length - a.text.length);
  for (const term of ordered) {
    const stem = stemmer(term.words[0]?.key ?? '');
    index.set(stem, [...(index.get(stem) ?? []), term]);
  }
  return index;
});

function isFormOf(listed: Word, written: Word | undefined): boolean {
  if (!written) return false;
  if (listed.capitalised) {
    const needsAllCaps = listed.allCaps && listed.key.length <= SHORT_ACRONYM;
    return written.key === listed.key && (needsAllCaps ? written.allCaps : written.capitalised);
  }
  // A shared stem alone would take "earns" for "earnings", and "animation" for "animal".
  return written.key.startsWith(listed.key.replace(/[ey]$/, '')) && stemmer(written.key) === stemmer(listed.key);
}

/** The vocabulary's terms in a passage. The longest wins, so "food bank" is not also a bank. */
export function findTerms({ words, capitalsMarkNames }: Passage): TermMatch[] {
  const matches: TermMatch[] = [];
  let next = 0;
  for (const [at, word] of words.entries()) {
    if (at < next) continue;
    const candidates = termsByStem().get(stemmer(word.key));
    const term = candidates?.find((one) => one.words.every((listed, i) => isFormOf(listed, words[at + i])));
    if (!term) continue;
    matches.push({ term, plainlyAName: capitalsMarkNames && !word.startsSentence });
    next = at + term.words.length;
  }
  return matches;
}
