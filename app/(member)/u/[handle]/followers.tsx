import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const FollowsScreen = lazyScreen(async () => (await import('@/components/people/FollowsScreen')).FollowsScreen);

export default function FollowersRoute(): ReactElement {
  return <FollowsScreen side="followers" handle={String(useLocalSearchParams().handle)} />;
}
