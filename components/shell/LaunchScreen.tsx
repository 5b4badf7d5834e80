import type { ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { WrenMark } from '@/components/ui/WrenMark';

/** The same picture as the native splash screen, so that one gives way to the other unseen. */
export function LaunchScreen(): ReactElement {
  return (
    <Box
      accessible
      role="progressbar"
      aria-label="Opening Wrenwire"
      className="flex-1 items-center justify-center bg-page"
    >
      <WrenMark size={144} />
    </Box>
  );
}
