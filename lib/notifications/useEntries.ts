import { useMemo } from 'react';

import type { Notification } from '@/domain/notifications/notification';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useAppSelector } from '@/lib/store/hooks';
import { useLivePages } from '@/lib/store/useLivePages';
import type { Pages } from '@/lib/store/usePages';

import { entriesOf } from './entries';

export function useEntries(): Pages<Notification> {
  const uid = useAppSelector(selectViewerId);
  return useLivePages(useMemo(() => entriesOf(uid), [uid]));
}
