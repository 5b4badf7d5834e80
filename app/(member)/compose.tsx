import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { ComposeParams } from '@/components/chirps/ComposeScreen';
import { lazyScreen } from '@/components/shell/lazyScreen';
import { routes } from '@/domain/routes';

const ComposeScreen = lazyScreen(async () => (await import('@/components/chirps/ComposeScreen')).ComposeScreen);

export default function ComposeRoute(): ReactElement {
  const params = useLocalSearchParams<ComposeParams>();
  return <ComposeScreen key={routes.compose(params)} {...params} />;
}
