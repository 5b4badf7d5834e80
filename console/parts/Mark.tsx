import type { ReactElement } from 'react';

import { MARK_BIRD, MARK_BOX, MARK_WIRE } from '@/lib/theme/mark';

export function Mark({ size }: { size: number }): ReactElement {
  return (
    <svg aria-hidden className="mark" width={size} viewBox={`0 0 ${MARK_BOX} ${MARK_BOX}`}>
      <path className="wire" d={MARK_WIRE} />
      <path className="bird" d={MARK_BIRD} />
    </svg>
  );
}
