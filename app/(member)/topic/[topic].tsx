import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const TopicScreen = lazyScreen(async () => (await import('@/components/chirps/ChirpListScreens')).TopicScreen);

export default function TopicRoute(): ReactElement {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  return <TopicScreen typed={topic} />;
}
