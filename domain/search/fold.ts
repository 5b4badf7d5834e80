/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
    ħ: 'h',
    ə: 'a',
    ς: 'σ',
  }),
);

/** What writers leave off at will: accents, and Hebrew and Arabic vowel points. Kana and Indic marks spell the word. */
const OPTIONAL_MARKS = /(?=\p{M})[\u0300-\u036f\u0591-\u06ff]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

/** These end a word, but folding would join them to it: the zero-width space and ™. */
const WORD_ENDS = /[\u200b™]/g;

/** Text without its case, accents, width or invisible characters. */
export function foldText(text: string): string {
  return text
    .replace(WORD_ENDS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .normalize('NFC');
}
