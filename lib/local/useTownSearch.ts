import { useEffect, useState } from 'react';

import type { Town } from '@/domain/places/place';
import { describeFailure } from '@/domain/refusal';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector, useRuntime } from '@/lib/store/hooks';

const TYPING_PAUSE_MS = 200;

interface Answer {
  query: string;
  towns: Town[];
  error: string | null;
}

/** The last answer stays while the next is on its way, so that the list doesn't blink at each letter. */
export function useTownSearch(typed: string): { answer: Answer | null; retry(): void } {
  const { call } = useRuntime();
  const online = useAppSelector(selectIsOnline);
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [retries, setRetries] = useState(0);
  const query = typed.trim();
  if (query === '' && answer) setAnswer(null);

  useEffect(() => {
    if (query === '') return;
    let wanted = true;
    const timer = setTimeout(() => {
      call('searchTowns', { query }).then(
        (towns) => wanted && setAnswer({ query, towns, error: null }),
        (error: unknown) => wanted && setAnswer({ query, towns: [], error: describeFailure(error) }),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [call, online, query, retries]);

  function retry(): void {
    setAnswer(null);
    setRetries(retries + 1);
  }
  return { answer, retry };
}
