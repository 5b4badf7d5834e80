import { SECOND_MS } from '@/domain/time';
import { readPushPermission, stopPushes } from '@/lib/device/notifications';
import { withTimeout } from '@/lib/firebase/timeout';
import type { AppThunk } from '@/lib/store/store';

/** Signing out must not wait long for a connection that is not there. */
const FORGET_TIMEOUT_MS = 3 * SECOND_MS;

const sendToken =
  (name: 'registerDevice' | 'forgetDevice'): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { call, push }) => {
    const token = push && (await readPushPermission()) === 'granted' ? await push.register() : null;
    if (token) await call(name, { token });
  };

/**
 * Makes this device's token the signed-in person's, and so nobody else's. It shows no prompt and never rejects, since
 * it runs again at each return to the foreground or to the network.
 */
export const syncThisDevice = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(sendToken('registerDevice')).catch(() => undefined);

/** Call it while still signed in. If the server can't be told, the next person's `syncThisDevice` takes the token. */
export const forgetThisDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { push }) => {
    if (!push) return;
    await withTimeout(dispatch(sendToken('forgetDevice')), FORGET_TIMEOUT_MS).catch(() => undefined);
    await withTimeout(stopPushes(), FORGET_TIMEOUT_MS).catch(() => undefined);
  };
