import { useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';

const SearchScreen = lazyScreen(async () => (await import('@/components/search/SearchScreen')).SearchScreen);

export default function SearchRoute(): ReactElement {
  // useLocalSearchParams decodes a second time, which would rewrite a pasted link's %20 in the field.
  const { q = '', tab = '' }: { q?: unknown; tab?: unknown } = useRoute().params ?? {};
  return <SearchScreen query={String(q).trim()} chosenTab={String(tab)} />;
}
