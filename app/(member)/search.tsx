import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const SearchScreen = lazyScreen(async () => (await import('@/components/search/SearchScreen')).SearchScreen);

export default function SearchRoute(): ReactElement {
  const { q = '', tab = '' } = useLocalSearchParams();
  return <SearchScreen query={String(q).trim()} chosenTab={String(tab)} />;
}
