import type { ReactElement } from 'react';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { Button } from '@/components/ui/Button';
import { openSheet } from '@/components/ui/sheets';
import { routes } from '@/domain/routes';
import { useAppDispatch, useRuntime } from '@/lib/store/hooks';

import { askToSignOut } from './askToSignOut';
import { DeleteAccountForm } from './DeleteAccountForm';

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
      <Button small look="quiet" title="Read the guidelines" href={routes.guidelines} />
      <Button small look="quiet" title="Sign out" onPress={() => void dispatch(askToSignOut())} />
      <Button
        small
        look="danger"
        title="Delete account"
        onPress={() => openSheet({ title: 'Delete account', render: () => <DeleteAccountForm /> })}
      />
    </MessageScreen>
  );
}
