import { foldText } from '@/domain/search/fold';

const SHORT_FORMS = new Map(Object.entries({ st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' }));

/** A name without its case, accents and punctuation. */
export function foldName(name: string): string {
  return foldText(name)
    .replace(/['‘’ʻʼ`]/g, '')
    .replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** What all spellings of a name share: "St. Étienne" and "saint-etienne" have one key. */
export function nameKey(name: string): string {
  return foldName(name).replace(/\b(?:ste?|mt|ft)(?= )/g, (short) => SHORT_FORMS.get(short) ?? short);
}
