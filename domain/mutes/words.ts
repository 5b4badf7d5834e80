import { distinct } from '@/domain/collections';
import { foldText } from '@/domain/search/fold';
import { SILENT_PUNCTUATION, UNSPACED } from '@/domain/search/terms';

/** A flag, or a pictograph with all that is joined to it. */
const EMOJI =
  /[\u{1f1e6}-\u{1f1ff}]{2}|\p{Extended_Pictographic}(?:\ufe0f|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*/gu;
const EMOJI_STYLING = /\ufe0f|[\u{1f3fb}-\u{1f3ff}]/gu;

const APOSTROPHES = /[’‘ʼ`´]/g;
const QUOTE_MARK = /(?<![\p{L}\p{N}])'|'(?![\p{L}\p{N}])/gu;
/** People leave apostrophes out, but without these ones "he'll" would be "hell". */
const OPTIONAL_APOSTROPHE = /'(?!(?:ll|d|re)\b)/g;

/** Spaces and punctuation, but for the signs that spell "C#", "AT&T", "f*ck" and ".NET". */
const GAP = /(?:(?![#@%&*']|(?<![\p{L}\p{N}.])\.\p{L})[\s\p{P}])+/gu;
const SIGNS = /[ #@*.]+/g;

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
const HANGUL = /[가-힣]/;
/** What Korean joins to the end of a noun. */
const PARTICLES =
  /^들?(?:[이가은는을를의에도만와과로랑나야]|에서|에게|으로|이랑|이나|부터|까지|보다|처럼|한테)?[는도만]?(?![가-힣])/;

/** As a word of its own, an emoji matches neither half of two flags nor a part of a family. */
function spelledOut(emoji: string): string {
  return ` emoji${[...emoji.replace(EMOJI_STYLING, '')].map((part) => part.codePointAt(0)).join('x')} `;
}

function wordsOf(text: string): string {
  return foldText(text.replace(EMOJI, spelledOut).replace(APOSTROPHES, "'"))
    .replace(SILENT_PUNCTUATION, '')
    .replace(/n't\b/g, 'nt')
    .replace(QUOTE_MARK, ' ')
    .replace(GAP, ' ')
    .trim();
}

/** What all the ways of typing a word or phrase have in common. */
export function phraseKey(typed: string): string {
  return wordsOf(typed).replace(OPTIONAL_APOSTROPHE, '');
}

/** A text in each of the ways that it can be read, so that "King's #Cross" has "king" and also "kings cross". */
export function readingsOf(text: string): string {
  const words = wordsOf(text);
  const joined = words.replace(OPTIONAL_APOSTROPHE, '');
  return distinct([words, joined, joined.replace(SIGNS, ' ')]).join('\n');
}

const isSpacedLetter = (character: string): boolean => WORD_CHARACTER.test(character) && !UNSPACED.test(character);

/** Chinese, Japanese and Thai don't mark where a word ends. Korean marks only where it starts. */
function isWhole(key: string, before: string, after: string): boolean {
  const [first, last] = [key.charAt(0), key.slice(-1)];
  if (HANGUL.test(first) && (HANGUL.test(before) || (key.length === 1 && !PARTICLES.test(after)))) return false;
  return ![before, first].every(isSpacedLetter) && ![last, after.charAt(0)].every(isSpacedLetter);
}

/** Whether a text's `readingsOf` have a `phraseKey` as whole words. */
export function hasPhrase(readings: string, key: string): boolean {
  if (key === '') return false;
  for (let at = readings.indexOf(key); at >= 0; at = readings.indexOf(key, at + 1)) {
    if (isWhole(key, readings.charAt(at - 1), readings.slice(at + key.length))) return true;
  }
  return false;
}
