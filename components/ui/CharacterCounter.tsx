import type { ReactElement } from 'react';

import { Txt } from './Txt';

const NEARLY_FULL = 20;

/** "12/280", amber near the limit and red past it. */
export function CharacterCounter({ count, max }: { count: number; max: number }): ReactElement {
  const withinLimit = max - count < NEARLY_FULL ? 'alert' : 'faint';
  return (
    <Txt
      testID="character-counter"
      variant="small"
      weight="strong"
      color={count > max ? 'bad' : withinLimit}
      aria-live={count > max ? 'polite' : 'off'}
      className="tabular-nums"
    >
      {count}/{max}
    </Txt>
  );
}
