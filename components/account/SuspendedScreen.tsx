import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
import { endSession } from '@/lib/account/session';
import { useAppDispatch, useRuntime } from '@/lib/store/hooks';

export function SuspendedScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { contactEmail } = useRuntime();
  return (
    <MessageScreen
      icon="account-lock-outline"
      color="bad"
      title="Your account is suspended"
      message={`Moderators found that it broke the community guidelines. To appeal, write to ${contactEmail}.`}
    >
      <Button title="Sign out" look="quiet" onPress={() => void dispatch(endSession())} />
    </MessageScreen>
  );
}
