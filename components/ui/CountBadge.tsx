import type { ReactElement } from 'react';

import { classes } from './classes';
import { Box } from './elements';
import { Txt } from './Txt';

/** Hidden from screen readers: put the count in the label of the control that it sits on. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <Box
      aria-hidden
      className={classes('min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-link px-1', className)}
    >
      <Txt variant="badge" color="page" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Txt>
    </Box>
  );
}
