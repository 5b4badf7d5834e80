import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const NewReelScreen = lazyScreen(async () => (await import('@/components/media/videoScreens')).NewReelScreen);

export default function NewReelRoute(): ReactElement {
  return <NewReelScreen retryId={useLocalSearchParams<{ retry?: string }>().retry} />;
}
