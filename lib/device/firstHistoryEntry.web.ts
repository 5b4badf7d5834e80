import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

/**
 * Expo Router notes the first history entry without the keys of screens that open in the first render, so Back would
 * build them anew and lose the reader's place. Setting the state to itself has it noted again, with them.
 */
export function useFirstHistoryEntry(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    // The navigators above this component are ready only after its effects.
    const timer = setTimeout(() => {
      // A group that is still waiting for the session notes its own state as it opens. Set now, it would forget the link.
      const { name = '' } = (navigation.getCurrentRoute() ?? {}) as { name?: string };
      if (!name.endsWith(')')) navigation.resetRoot(navigation.getRootState());
    });
    return () => clearTimeout(timer);
  }, [navigation]);
}
