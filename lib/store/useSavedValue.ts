import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppDispatch, useRuntime } from './hooks';
import { toastError } from './toastsSlice';

/**
 * State that survives a restart, such as a draft. It is undefined until the device has answered, and null if it held
 * nothing. Whatever is set before that answer wins over it.
 */
export function useSavedValue<Value>(
  key: string,
): [value: Value | null | undefined, save: (value: Value | null) => void] {
  const { local } = useRuntime();
  const dispatch = useAppDispatch();
  const [held, setHeld] = useState<{ key: string; value: Value | null }>();
  const warned = useRef(false);

  useEffect(() => {
    let wanted = true;
    void local
      .readValue<Value>(key)
      .then((value) => wanted && setHeld((old) => (old?.key === key ? old : { key, value })));
    return () => void (wanted = false);
  }, [key, local]);

  const save = useCallback(
    (value: Value | null) => {
      setHeld({ key, value });
      void local.writeValue(key, value).then((kept) => {
        if (kept || value === null || warned.current) return;
        warned.current = true;
        dispatch(toastError('Couldn’t save that on this device. It will be gone if you leave.'));
      });
    },
    [dispatch, key, local],
  );

  return [held?.key === key ? held.value : undefined, save];
}
