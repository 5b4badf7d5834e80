import type { ReactElement } from 'react';

import { quoted } from '@/lib/format/quoted';

/** What a person wrote, with its line breaks and running in its own direction, as the app shows it. */
export function Written({ text = '', soft }: { text?: string; soft?: boolean }): ReactElement {
  return (
    <p className={soft ? 'written soft' : 'written'} dir="auto">
      {quoted(text)}
    </p>
  );
}
