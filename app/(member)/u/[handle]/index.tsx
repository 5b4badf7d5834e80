import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const ProfileScreen = lazyScreen(async () => (await import('@/components/people/ProfileScreen')).ProfileScreen);

export default function ProfileRoute(): ReactElement {
  return <ProfileScreen handle={String(useLocalSearchParams().handle)} />;
}
