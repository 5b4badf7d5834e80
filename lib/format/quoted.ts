import { spansOf } from '@/domain/text/spans';

import { keptWhole } from './direction';

/** What a person wrote, to draw without links: its mentions, hashtags and addresses still read the right way round. */
export function quoted(text: string): string {
  return spansOf(text)
    .map((span) => (span.kind === 'plain' ? span.text : keptWhole(span.text, text)))
    .join('');
}
