import type { ReactElement } from 'react';

import { Age } from '@/components/shell/Age';
import { Box } from '@/components/ui/elements';
import { Txt } from '@/components/ui/Txt';

/** "herald.example · 5m", with room at its end for a row's menu button. */
export function SourceLine({ domain, time }: { domain: string; time: number }): ReactElement {
  return (
    <Box className="flex-row items-center gap-1 pr-8">
      <Txt variant="small" weight="strong" color="soft" numberOfLines={1} className="shrink">
        {domain}
      </Txt>
      <Age time={time} prefix="· " />
    </Box>
  );
}
