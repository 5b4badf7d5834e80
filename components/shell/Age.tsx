import type { ReactElement } from 'react';

import { Txt, type TxtProps } from '@/components/ui/Txt';
import { shortAge } from '@/lib/format/time';
import { useNow } from '@/lib/store/useNow';

/** "5m", kept up to date. */
export function Age({ time, prefix = '', ...props }: TxtProps & { time: number; prefix?: string }): ReactElement {
  return (
    <Txt variant="small" color="faint" {...props}>
      {prefix + useNow((now) => shortAge(time, now))}
    </Txt>
  );
}
