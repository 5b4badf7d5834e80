import { useEffect, useState } from 'react';

import { askToUse, type CaptureDevice, isRefused } from '@/lib/device/capturePermissions';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import { useAppSelector } from '@/lib/store/hooks';

interface CaptureAccess {
  refused: Record<CaptureDevice, boolean>;
  /** Asks for each in turn, and resolves to whether all were allowed. */
  ask(devices: readonly CaptureDevice[]): Promise<boolean>;
}

export function useCaptureAccess(): CaptureAccess {
  const foreground = useAppSelector(selectIsForeground);
  const [refused, setRefused] = useState({ camera: false, microphone: false });

  // Looks again on the way back from the system's settings.
  useEffect(() => {
    if (!foreground) return;
    void Promise.all([isRefused('camera'), isRefused('microphone')]).then(([camera, microphone]) =>
      setRefused({ camera, microphone }),
    );
  }, [foreground]);

  async function ask(devices: readonly CaptureDevice[]): Promise<boolean> {
    for (const device of devices) {
      if (await askToUse(device)) continue;
      setRefused((old) => ({ ...old, [device]: true }));
      return false;
    }
    return true;
  }

  return { refused, ask };
}
