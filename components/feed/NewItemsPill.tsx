import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/elements';
import { PAGE_SIZE } from '@/domain/limits';

/** Floats over the list, so that its coming moves nothing, and at its foot, so that it covers no Story ring. */
export function NewItemsPill({ count, onPress }: { count: number; onPress(): void }): ReactElement {
  return (
    <Box aria-live="polite" className="absolute bottom-5 z-10 self-center">
      {count > 0 && (
        <Button small icon="arrow-up" title={`${count > PAGE_SIZE ? `${PAGE_SIZE}+` : count} new`} onPress={onPress} />
      )}
    </Box>
  );
}
