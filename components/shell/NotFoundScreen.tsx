import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { routes } from '@/domain/routes';
import { useWindowTitle } from '@/lib/device/windowTitle';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  useWindowTitle('Page not found');
  return (
    <MessageScreen
      icon="sign-direction-remove"
      title="Page not found"
      message="The link may be mistyped, or what it led to has gone."
    >
      <Button title="Go to your feed" href={routes.feed} />
    </MessageScreen>
  );
}
