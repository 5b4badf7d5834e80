import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const ThreadScreen = lazyScreen(async () => (await import('@/components/chirps/ThreadScreen')).ThreadScreen);

export default function ThreadRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen chirpId={id} />;
}
