import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';
import { SessionGate } from '@/components/shell/SessionGate';

const OnboardingScreen = lazyScreen(async () => (await import('@/components/account/profileScreens')).OnboardingScreen);

export default function OnboardingRoute(): ReactElement {
  return (
    <SessionGate stage="onboarding">
      <OnboardingScreen />
    </SessionGate>
  );
}
