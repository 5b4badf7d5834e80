// Hermes has no Intl.Segmenter, and app and server must count alike.
import { countGraphemes as countClusters, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_BYTES_PER_CHAR } from '@/domain/limits';

const INVISIBLE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Text as it is stored: composed, with plain line ends and no outer space. Text with nothing to see is empty. */
export function tidyText(text: string): string {
  return INVISIBLE.test(text) ? '' : text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The number of "characters" in every limit and counter. */
export function countGraphemes(text: string): number {
  return countClusters(tidyText(text));
}

export function fitsLimit(text: string, maxChars: number): boolean {
  const maxBytes = maxChars * MAX_BYTES_PER_CHAR;
  return (
    text.length <= maxBytes && new TextEncoder().encode(text).length <= maxBytes && countGraphemes(text) <= maxChars
  );
}

export function firstGraphemes(text: string, count: number): string {
  return [...splitGraphemes(tidyText(text))].slice(0, count).join('');
}
