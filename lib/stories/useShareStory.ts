import { useEffect, useRef, useState } from 'react';

import { describeFailure, Refusal } from '@/domain/refusal';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { PreparedMedia } from '@/lib/media/prepared';
import { abandonUpload, uploadMedia } from '@/lib/media/uploadMedia';
import { useAppDispatch, useAppSelector, useRuntime } from '@/lib/store/hooks';

import { storyShared } from './storiesSlice';

interface Sharing {
  /** The share uploaded, or null when nothing is under way. */
  progress: number | null;
  problem: string | null;
  /** Resolves to true if the Story is up and the person is still on the screen. After a failure, call it again. */
  share(): Promise<boolean>;
}

/** Shares one file. Leaving the screen cancels its upload. */
export function useShareStory(media: PreparedMedia): Sharing {
  const dispatch = useAppDispatch();
  const { call } = useRuntime();
  const authorId = useAppSelector(selectViewerId);
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  // Kept for a retry: if only the answer was lost, the same key finds the same Story instead of making a second.
  const uploadedKey = useRef<string | null>(null);
  const attempt = useRef<AbortController | null>(null);
  useEffect(() => () => attempt.current?.abort(), []);

  async function share(): Promise<boolean> {
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    setProblem(null);
    setProgress(0);
    try {
      uploadedKey.current ??= await dispatch(uploadMedia(media, 'story', { signal, onProgress: setProgress }));
      const story = await call('createStory', { mediaKey: uploadedKey.current, durationSec: media.durationSec });
      dispatch(storyShared({ authorId, story }));
      return !signal.aborted;
    } catch (error) {
      if (error instanceof Refusal && uploadedKey.current) {
        dispatch(abandonUpload(uploadedKey.current));
        uploadedKey.current = null;
      }
      setProblem(describeFailure(error));
      setProgress(null);
      return false;
    }
  }

  return { progress, problem, share };
}
