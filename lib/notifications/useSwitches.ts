import { useState } from 'react';

import type { NotificationSettings, NotificationSwitch } from '@/domain/notifications/kinds';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { AppThunk, RootState } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';
import { type Loaded, useLoad } from '@/lib/store/usePages';

const settingsPath = (state: RootState): string => `notificationSettings/${selectViewerId(state)}`;

const loadSettings: AppThunk<Promise<NotificationSettings>> = async (_dispatch, getState, { documents }) =>
  (await documents.get<NotificationSettings>(settingsPath(getState()))) ?? {};

const saveSettings =
  (path: string, changes: NotificationSettings): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { documents }) =>
    documents.merge(path, changes);

interface Switches extends Loaded<NotificationSettings> {
  flip(name: NotificationSwitch, on: boolean): void;
}

interface Flip {
  name: NotificationSwitch;
  on: boolean;
}

/** Saves go one at a time, so that the last tap is the last write. */
let saving: Promise<unknown> = Promise.resolve();

/** A switch moves at once, and moves back if the server could not be told. */
export function useSwitches(): Switches {
  const dispatch = useAppDispatch();
  const path = useAppSelector(settingsPath);
  const stored = useLoad(loadSettings);
  const [flips, setFlips] = useState<readonly Flip[]>([]);

  async function save(flip: Flip): Promise<void> {
    const saved = await dispatch(attempt(saveSettings(path, { [flip.name]: flip.on })));
    if (!saved) setFlips((earlier) => earlier.filter((each) => each !== flip));
  }

  return {
    ...stored,
    value: stored.value && { ...stored.value, ...Object.fromEntries(flips.map(({ name, on }) => [name, on])) },
    flip(name, on) {
      const flip = { name, on };
      setFlips((earlier) => [...earlier, flip]);
      saving = saving.then(() => save(flip));
    },
  };
}
