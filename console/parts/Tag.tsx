import type { ReactElement, ReactNode } from 'react';

import { type ColorName, colors } from '@/lib/theme/tokens';

export function Tag({ color = 'soft', children }: { color?: ColorName; children: ReactNode }): ReactElement {
  return (
    <span className="tag" style={{ color: colors[color] }}>
      {children}
    </span>
  );
}
