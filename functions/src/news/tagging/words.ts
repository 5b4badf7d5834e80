import { foldName } from '@/functions/src/places/nameKey';

export interface Word {
  /** As written, without a possessive ending. */
  text: string;
  /** In lower case, without accents or full stops. */
  key: string;
  /** What stands between it and the word before. */
  gap: string;
  possessive: boolean;
  capitalised: boolean;
  allCaps: boolean;
  startsSentence: boolean;
}

export interface Passage {
  words: Word[];
  /** False in Title Case and CAPITALS, where a capital does not mark a name. */
  capitalsMarkNames: boolean;
}

const WORD = /(?:\p{Lu}\.){2,}|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)*/gu;
const POSSESSIVE = /['’]s$/i;
const SENTENCE_BREAK = /[.!?:|—–]|\s-+\s|--|[“‘"']$/;
/** Title Case leaves short words in lower case, so only longer ones show which style a headline has. */
const LONG_WORD = 4;
const TITLE_CASE_SHARE = 0.85;

function toWord(written: string, gap: string, first: boolean): Word {
  const text = written.replace(POSSESSIVE, '');
  const capitalised = text !== text.toLowerCase();
  return {
    text,
    key: /^\w+$/.test(text) ? text.toLowerCase() : foldName(text),
    gap,
    possessive: text !== written,
    capitalised,
    allCaps: capitalised && text === text.toUpperCase(),
    startsSentence: first || SENTENCE_BREAK.test(gap),
  };
}

export function readPassage(text: string): Passage {
  const words: Word[] = [];
  let end = 0;
  for (const { 0: written, index } of text.matchAll(WORD)) {
    words.push(toWord(written, text.slice(end, index), words.length === 0));
    end = index + written.length;
  }
  const long = words.filter((word) => word.text.length >= LONG_WORD && /^\p{L}/u.test(word.text));
  const capitals = long.filter((word) => word.capitalised).length;
  return { words, capitalsMarkNames: capitals < long.length * TITLE_CASE_SHARE };
}
