import type { Chirp } from '@/domain/chirps/chirp';
import { placeholderFields } from '@/domain/chirps/content';
import { CANNOT_REPLY, type ChirpDocument, isAdmitted, isRefused, type Submission } from '@/domain/chirps/submission';
import { Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { selectAccount, selectViewerId } from '@/lib/account/sessionSlice';
import { type Documents, SERVER_TIME, type Stop } from '@/lib/firebase/documents';
import { withTimeout } from '@/lib/firebase/timeout';
import { refusalText } from '@/lib/format/refusalText';
import type { OutboxEntry } from '@/lib/outbox/entry';
import { bundleReceived } from '@/lib/store/actions';
import type { Courier } from '@/lib/store/appFeature';
import { selectChirp } from '@/lib/store/entities';
import type { AppThunk } from '@/lib/store/store';
import { toast, toastError } from '@/lib/store/toastsSlice';

import { chirpDeleted, chirpPosted } from './ownChirpsSlice';

function submissionOf({ payload, queuedAt }: OutboxEntry<'chirp'>, authorId: string, now: number): Submission {
  const { text, topics, isReport, town, replyToId, newsRef } = payload;
  return {
    authorId,
    text,
    topics,
    isReport,
    townId: town?.townId ?? null,
    replyToId,
    newsItemId: newsRef?.id ?? null,
    waitedMs: Math.max(0, Math.round(now - queuedAt)),
  };
}

const submit =
  (entry: OutboxEntry<'chirp'>): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { documents, clock }) => {
    const submission = submissionOf(entry, selectViewerId(getState()), clock.now());
    try {
      await documents.createOnce(`chirps/${entry.id}`, { ...submission, createdAt: SERVER_TIME });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The rules give no reason, but the app can meet only these two.
      const pausedUntil = selectAccount(getState())?.standing.pausedUntil ?? 0;
      if (pausedUntil > clock.now()) {
        throw new Refusal('resource-exhausted', 'You’ve done a lot in a short time.', pausedUntil);
      }
      throw submission.replyToId ? new Refusal(error.code, CANNOT_REPLY) : error;
    }
  };

function untilAdmitted(documents: Documents, id: string): Promise<Chirp> {
  let stop: Stop;
  const verdict = new Promise<Chirp>((resolve, reject) => {
    const onDocument = (document: ChirpDocument | null): void => {
      if (isAdmitted(document)) resolve(document);
      if (!isRefused(document)) return;
      const { code, message, retryAt } = document.refusal;
      reject(new Refusal(code, message, retryAt));
    };
    stop = documents.watch(`chirps/${id}`, onDocument, reject);
  });
  return withTimeout(verdict).finally(() => stop());
}

export const chirpCourier: Courier<'chirp'> = {
  deliver:
    (entry) =>
    async (dispatch, getState, { documents }) => {
      await dispatch(submit(entry));
      const chirp = await untilAdmitted(documents, entry.id);
      if (chirp.authorId !== selectViewerId(getState())) return;
      dispatch(bundleReceived({ chirps: [chirp] }));
      dispatch(chirpPosted(chirp.id));
      dispatch(toast(chirp.replyToId ? 'Reply posted' : 'Chirp posted', routes.chirp(chirp.id)));
    },
  gaveUp:
    ({ refusal }) =>
    (dispatch, _getState, { clock }) =>
      void dispatch(
        toastError(refusal ? refusalText(refusal, clock.now()) : 'Your Chirp couldn’t be sent. It’s kept for you.'),
      ),
};

export const deletionCourier: Courier<'chirpDeletion'> = {
  deliver:
    ({ payload: { chirpId } }) =>
    async (dispatch, getState, { call }) => {
      await call('deleteChirp', { chirpId });
      const chirp = selectChirp(getState(), chirpId);
      if (chirp) dispatch(bundleReceived({ chirps: [{ ...chirp, ...placeholderFields('removed') }] }));
      dispatch(chirpDeleted(chirpId));
    },
  gaveUp:
    ({ id }) =>
    (dispatch, _getState, { outbox }) => {
      outbox.discard(id);
      dispatch(toastError('Couldn’t delete your Chirp. Try again.'));
    },
};
