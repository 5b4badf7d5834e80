/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS = new Map(
  Object.entries({ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ħ: 'h', ə: 'a' }),
);

const SHORT_FORMS = new Map(Object.entries({ st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' }));

/** A name without its case, accents and punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻʼ`]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** What all spellings of a name share: "St. Étienne" and "saint-etienne" have one key. */
export function nameKey(name: string): string {
  return foldName(name).replace(/\b(?:ste?|mt|ft)(?= )/g, (short) => SHORT_FORMS.get(short) ?? short);
}
