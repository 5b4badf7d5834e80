import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const HashtagScreen = lazyScreen(async () => (await import('@/components/chirps/ChirpListScreens')).HashtagScreen);

export default function HashtagRoute(): ReactElement {
  const { tag } = useLocalSearchParams<{ tag: string }>();
  return <HashtagScreen typed={tag} />;
}
