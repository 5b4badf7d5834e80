import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { askToConfirm } from '@/components/ui/sheets';
import { selectIsUnblocking, setBlocked } from '@/lib/people/blocks';
import { useUser } from '@/lib/people/useUser';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

export function UnblockButton({ userId }: { userId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useUser(userId);
  const waiting = useAppSelector((state) => selectIsUnblocking(state, userId));
  if (!user) return null;

  const unblock = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: `Unblock @${user.handle}?`,
      message: 'They will be able to see your posts, follow you and message you. Earlier follows don’t come back.',
      confirm: 'Unblock',
    });
    if (confirmed) dispatch(setBlocked(user, false));
  };
  if (waiting) return <Button small disabled title="Unblocking…" />;
  return <Button small look="quiet" title="Unblock" label={`Unblock @${user.handle}`} onPress={unblock} />;
}
