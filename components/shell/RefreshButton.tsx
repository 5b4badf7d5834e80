import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Pages } from '@/lib/store/usePages';

/** A header action for web, where a list cannot be pulled. */
export function RefreshButton({ pages }: { pages: Pick<Pages<unknown>, 'activity' | 'refresh'> }): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  const busy = pages.activity === 'refreshing';
  return (
    <IconButton icon="refresh" label="Refresh" color={busy ? 'link' : 'ink'} aria-busy={busy} onPress={pages.refresh} />
  );
}
