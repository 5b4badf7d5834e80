import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const ReelsScreen = lazyScreen(async () => (await import('@/components/media/videoScreens')).ReelsScreen);

export default function ReelRoute(): ReactElement {
  return <ReelsScreen reelId={useLocalSearchParams<{ id: string }>().id} />;
}
