import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const LegalScreen = lazyScreen(async () => (await import('@/components/legal/LegalScreen')).LegalScreen);

export default function LegalRoute(): ReactElement {
  const { page } = useLocalSearchParams<{ page: string }>();
  return <LegalScreen path={`/legal/${page}`} />;
}
