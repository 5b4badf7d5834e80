import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { useLoad } from '@/lib/store/usePages';

import { LoadFailure } from './LoadFailure';

/**
 * A screen or sheet whose code loads when it is first shown, which keeps it off the path to the first post. Unlike
 * `React.lazy` it can try again after a failed fetch, and React does not hold its fallback on screen for 300 ms.
 */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;

  function Loading(props: Props): ReactElement {
    const { value: Screen, error, retry } = useLoad(useMemo(() => async () => (loaded = await load()), []));
    if (Screen) return <Screen {...props} />;
    return (
      <View className="min-h-40 flex-1 justify-center">
        {error ? <LoadFailure message={error} onRetry={retry} /> : <Spinner />}
      </View>
    );
  }

  return function LazyScreen(props: Props): ReactElement {
    const [Screen] = useState(() => loaded ?? Loading);
    return <Screen {...props} />;
  };
}
