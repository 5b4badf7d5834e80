import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

/** `unreachable` shows it also when the device has a network but the server did not answer. */
export function OfflineBanner({ unreachable }: { unreachable?: boolean }): ReactElement | null {
  const online = useAppSelector(selectIsOnline);
  if (online && !unreachable) return null;
  return (
    <Notice tone="warning" icon="cloud-off-outline" message="Offline — showing saved items" className="mx-4 mb-2" />
  );
}
