import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';
import { SessionGate } from '@/components/shell/SessionGate';

const SignInScreen = lazyScreen(async () => (await import('@/components/account/SignInScreen')).SignInScreen);

export default function SignInRoute(): ReactElement {
  return (
    <SessionGate stage="signedOut">
      <SignInScreen />
    </SessionGate>
  );
}
