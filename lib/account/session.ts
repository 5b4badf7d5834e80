import type { AccountView, Standing } from '@/domain/account/account';
import { type Circle, EMPTY_CIRCLE } from '@/domain/people/circle';
import type { User } from '@/domain/people/user';
import type { Stop } from '@/lib/firebase/documents';
import { bundleReceived, sessionEnded } from '@/lib/store/actions';
import type { AppThunk } from '@/lib/store/store';
import { toastError } from '@/lib/store/toastsSlice';

import { accountChanged, phaseChanged, selectAccount, selectPhase, selectViewerId } from './sessionSlice';

const ACCOUNT_KEY = 'account';

const showAccount =
  (account: AccountView): AppThunk =>
  (dispatch) => {
    dispatch(bundleReceived({ users: [account.user] }));
    dispatch(accountChanged(account));
  };

/** Shows the account and keeps it on the device, so that the next start needs no connection. */
export const adoptAccount =
  (account: AccountView): AppThunk =>
  (dispatch, _getState, { local }) => {
    void local.writeValue(ACCOUNT_KEY, account);
    dispatch(showAccount(account));
  };

export const amendAccount =
  (changes: Partial<AccountView>): AppThunk =>
  (dispatch, getState) => {
    const account = selectAccount(getState());
    if (account) dispatch(adoptAccount({ ...account, ...changes }));
  };

/** Signs out and wipes the device: saved items, outbox and drafts. */
export const endSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { identity, local, outbox }) => {
    outbox.stop();
    dispatch(sessionEnded({ onPurpose: true }));
    await Promise.all([local.wipe(), identity.signOut()]);
  };

export const loadAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    try {
      const account = await call('getAccount', {});
      if (!account) dispatch(phaseChanged('onboarding'));
      else if (account.standing.state === 'deleted') await dispatch(endSession());
      else dispatch(adoptAccount(account));
    } catch {
      if (selectPhase(getState()) === 'starting') dispatch(phaseChanged('unreachable'));
    }
  };

const warnOfUnsent =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { local }) => {
    const unsent = await local.readOutbox();
    if (unsent.length > 0) dispatch(toastError('You’ve been signed out. Sign in again to send what’s waiting.'));
  };

const identityChanged =
  (uid: string | null): AppThunk =>
  (dispatch, getState, { local, outbox }) => {
    const shownId = selectViewerId(getState());
    const lapsed = uid === null ? selectPhase(getState()) !== 'signedOut' : shownId !== '' && shownId !== uid;
    if (lapsed) {
      // Drafts and unsent items stay on the device, in case the same person signs in again.
      outbox.stop();
      dispatch(sessionEnded({ onPurpose: false }));
      void local.writeValue(ACCOUNT_KEY, null);
      void local.clearLists();
      if (uid === null) void dispatch(warnOfUnsent());
    }
    if (uid === null) return;
    void local.claim(uid);
    if (shownId !== uid) dispatch(phaseChanged('starting'));
    void dispatch(loadAccount());
  };

/** The saved account and the server's race each other, and the app opens on whichever answers first. */
export const startSession =
  (): AppThunk<Stop> =>
  (dispatch, getState, { identity, local }) => {
    void local.readValue<AccountView>(ACCOUNT_KEY).then((saved) => {
      const waiting = ['starting', 'unreachable'].includes(selectPhase(getState()));
      const signedInId = identity.current()?.uid;
      if (saved && waiting && (!signedInId || signedInId === saved.user.id)) dispatch(showAccount(saved));
    });
    return identity.watch((uid) => dispatch(identityChanged(uid)));
  };

export const watchAccount =
  (uid: string): AppThunk<Stop> =>
  (dispatch, _getState, { documents }) => {
    const stops = [
      documents.watch<User>(`users/${uid}`, (user) => user && dispatch(amendAccount({ user }))),
      documents.watch<Circle>(`circles/${uid}`, (circle) =>
        dispatch(amendAccount({ circle: { ...EMPTY_CIRCLE, ...circle } })),
      ),
      documents.watch<Standing>(`accounts/${uid}`, (standing) => {
        if (standing?.state === 'deleted') void dispatch(endSession());
        else if (standing) dispatch(amendAccount({ standing }));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };
