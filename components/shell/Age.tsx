import type { ReactElement } from 'react';

import { classes } from '@/components/ui/classes';
import { Txt, type TxtProps } from '@/components/ui/Txt';
import { shortAge } from '@/lib/format/time';
import { useNow } from '@/lib/store/useNow';

/** "5m", kept up to date. */
export function Age({
  time,
  prefix = '',
  className,
  ...props
}: TxtProps & { time: number; prefix?: string }): ReactElement {
  return (
    <Txt variant="small" color="faint" className={classes('shrink-0', className)} {...props}>
      {prefix + useNow((now) => shortAge(time, now))}
    </Txt>
  );
}
