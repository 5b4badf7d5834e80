import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const StoryViewerScreen = lazyScreen(async () => (await import('@/components/media/videoScreens')).StoryViewerScreen);

export default function StoriesRoute(): ReactElement {
  const { authorId } = useLocalSearchParams<{ authorId: string }>();
  return <StoryViewerScreen key={authorId} authorId={authorId} />;
}
