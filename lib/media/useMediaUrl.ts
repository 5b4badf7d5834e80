import { useEffect, useState } from 'react';

import { isPublicMediaKey } from '@/domain/media/media';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppSelector, useRuntime } from '@/lib/store/hooks';

/** A public file's URL never changes, so a recycled row has it on its first draw. */
const publicUrls = new Map<string, string>();

/** The URL of a public file or one of the person's own. Null until it is known, and with no key or no store. */
export function useMediaUrl(key: string | null | undefined): string | null {
  const { media } = useRuntime();
  const online = useAppSelector(selectIsOnline);
  const [found, setFound] = useState<{ key: string; url: string }>();
  const url = key ? (publicUrls.get(key) ?? (found?.key === key ? found.url : null)) : null;

  // After a failure the caller's placeholder stays, and coming back online asks again.
  useEffect(() => {
    if (!key || !media || url) return;
    let wanted = true;
    media.urlFor(key).then(
      (answer) => {
        if (isPublicMediaKey(key)) publicUrls.set(key, answer);
        if (wanted) setFound({ key, url: answer });
      },
      () => undefined,
    );
    return () => void (wanted = false);
  }, [key, media, online, url]);

  return url;
}
