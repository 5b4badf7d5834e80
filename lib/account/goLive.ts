import { afterLaunch } from '@/lib/device/launch';
import type { Stop } from '@/lib/firebase/documents';
import { listenOnceLoaded } from '@/lib/firebase/keepListening';
import type { AppThunk } from '@/lib/store/store';

/** Starts what runs for as long as a member is signed in: the outbox now, and every feature's listeners after launch. */
export const goLive =
  (uid: string): AppThunk<Stop> =>
  (dispatch, _getState, { loadFeatures, outbox }) => {
    void outbox.start();
    const stopWatching = listenOnceLoaded(
      () => afterLaunch().then(loadFeatures),
      (features) => {
        const stops = features.flatMap(({ watch }) => (watch ? [dispatch(watch(uid))] : []));
        return () => stops.forEach((stop) => stop());
      },
    );
    return () => {
      stopWatching();
      outbox.stop();
    };
  };
