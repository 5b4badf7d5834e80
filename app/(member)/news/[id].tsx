import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const NewsScreen = lazyScreen(async () => (await import('@/components/news/NewsScreen')).NewsScreen);

export default function NewsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewsScreen clusterId={id} />;
}
