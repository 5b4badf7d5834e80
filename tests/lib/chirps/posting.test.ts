import { waitFor } from '@testing-library/react-native';

import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { Refusal } from '@/domain/refusal';
import { EMPTY_DRAFT } from '@/lib/chirps/draft';
import { toggleLike } from '@/lib/chirps/likes';
import { deliveredChirpsForgotten } from '@/lib/chirps/ownChirpsSlice';
import { deleteChirp, discardChirp, postChirp } from '@/lib/chirps/posting';
import { selectChirpBundle, selectOwnNewChirpIds, selectQueuedChirp, selectShownChirp } from '@/lib/chirps/selectors';
import { watchThread } from '@/lib/chirps/thread';
import { selectCountWithMark } from '@/lib/marks/marks';
import { bundleReceived } from '@/lib/store/actions';
import { connectionChanged } from '@/lib/store/watchDevice';
import { aChirp, aUser } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

const draft = { ...EMPTY_DRAFT, text: ' Road under water #Flood ' };

/** Listeners that the test answers. */
function listeners() {
  const open = new Map<string, (doc: unknown) => void>();
  const watch = jest.fn((path, onDoc) => {
    open.set(path, onDoc);
    return () => void open.delete(path);
  });
  async function emit(path: string, doc: unknown) {
    await waitFor(() => expect(open.has(path)).toBe(true));
    open.get(path)!(doc);
  }
  return { open, watch, emit };
}

beforeAll(() => import('@/lib/features'));

test('a Chirp shows at once, and leaves the outbox only when it is admitted', async () => {
  const { open, watch, emit } = listeners();
  const { dispatch, getState } = createTestApp({ documents: { watch } });
  const id = dispatch(postChirp(draft));
  expect(selectShownChirp(getState(), id)).toMatchObject({ text: 'Road under water #Flood', hashtags: ['flood'] });
  const pinned = selectOwnNewChirpIds(getState());
  expect(pinned).toEqual([id]);

  await emit(`chirps/${id}`, { authorId: 'viewer', text: draft.text });
  expect(selectQueuedChirp(getState(), id)?.state).toBe('sending');
  await emit(`chirps/${id}`, aChirp(id, { authorId: 'viewer' }));
  await waitFor(() => expect(getState().outbox).toEqual([]));
  expect(open.size).toBe(0);
  expect(selectOwnNewChirpIds(getState())).toBe(pinned);
  dispatch(deliveredChirpsForgotten());
  expect(selectOwnNewChirpIds(getState())).toEqual([]);
});

test('a refused Chirp keeps its text across a restart, and goes again under a new id', async () => {
  const { watch, emit } = listeners();
  const database = memoryDatabase();
  const first = createTestApp({ database, documents: { watch } });
  const id = first.dispatch(postChirp(draft));
  const refusal = {
    code: 'resource-exhausted',
    message: 'Too many.',
    retryAt: new Date(2999, 0, 1, 14, 4, 10).getTime(),
  };
  await emit(`chirps/${id}`, { authorId: 'viewer', refusal });
  await waitFor(() => expect(first.getState().toast?.message).toBe('Too many. You can post again at 14:05.'));
  await first.runtime.local.readOutbox();

  const { dispatch, getState } = createTestApp({ database });
  dispatch(connectionChanged(false));
  await waitFor(() => expect(selectQueuedChirp(getState(), id)).toMatchObject({ state: 'refused', refusal }));
  const again = dispatch(postChirp(selectQueuedChirp(getState(), id)!.payload, id));
  expect(again).not.toBe(id);
  expect(getState().outbox).toMatchObject([
    { id: again, payload: { text: 'Road under water #Flood' } },
    { kind: 'chirpDeletion', payload: { chirpId: id } },
  ]);
});

test('a reply that the rules deny comes to the top of the feed with a reason', async () => {
  const createOnce = () => Promise.reject(new Refusal('permission-denied', 'No.'));
  const { dispatch, getState } = createTestApp({ documents: { createOnce } });
  const id = dispatch(postChirp({ ...draft, replyToId: 'parent' }));
  expect(selectOwnNewChirpIds(getState())).toEqual([]);
  await waitFor(() => expect(selectOwnNewChirpIds(getState())).toEqual([id]));
  expect(selectQueuedChirp(getState(), id)?.refusal?.message).toBe('You can’t reply to this Chirp.');
});

test('a Chirp discarded while it waits is never sent, and is taken back in case it had arrived', async () => {
  const takeBack = jest.fn(() => null);
  const { dispatch, runtime } = createTestApp({ calls: { deleteChirp: takeBack } });
  dispatch(connectionChanged(false));
  const chirpId = dispatch(postChirp(draft));
  dispatch(discardChirp(chirpId));
  dispatch(connectionChanged(true));
  await waitFor(() => expect(takeBack).toHaveBeenCalledWith({ chirpId }));
  expect(runtime.documents.createOnce).not.toHaveBeenCalled();
});

describe('deleting', () => {
  const bundle = { chirps: [aChirp('mine', { authorId: 'viewer' })] };

  test('shows at once, also in the saved copy, and a late answer does not undo it', async () => {
    const { dispatch, getState } = createTestApp({ bundle, calls: { deleteChirp: () => null } });
    dispatch(deleteChirp('mine'));
    expect(selectChirpBundle(getState(), 'mine').chirps).toMatchObject([{ status: 'removed', text: '' }]);
    await waitFor(() => expect(getState().outbox).toEqual([]));
    dispatch(bundleReceived(bundle));
    expect(selectShownChirp(getState(), 'mine')).toMatchObject({ status: 'removed', text: '' });
  });

  test('is undone, with a message, if the server refuses', async () => {
    const calls = { deleteChirp: () => Promise.reject(new Refusal('permission-denied', 'No.')) };
    const { dispatch, getState } = createTestApp({ bundle, calls });
    dispatch(deleteChirp('mine'));
    await waitFor(() => expect(getState().toast?.message).toMatch(/Couldn’t delete/));
    expect(selectShownChirp(getState(), 'mine')?.text).toBe('Chirp mine');
  });
});

test('the viewer’s like counts once, in the saved copy and when the live count catches up', async () => {
  const { watch, emit } = listeners();
  const list = jest
    .fn()
    .mockImplementation(async ({ collection }) => (collection === 'likes' ? [{ id: 'viewer_c' }] : []));
  const marks = { 'likes/viewer_c': false, 'chirps/viewer_c': false };
  const bundle = { chirps: [aChirp('c', { likeCount: 5 })], users: [aUser('ada')], marks };
  const { dispatch, getState } = createTestApp({ bundle, documents: { watch, list } });
  dispatch(watchThread('c', jest.fn()));
  dispatch(toggleLike('chirp', 'c'));
  await waitFor(() => expect(getState().outbox).toEqual([]));
  expect(selectChirpBundle(getState(), 'c')).toMatchObject({
    chirps: [{ likeCount: 6 }],
    marks: { 'likes/viewer_c': true },
  });

  await emit('chirps/c', aChirp('c', { likeCount: 6 }));
  await waitFor(() => expect(selectShownChirp(getState(), 'c')?.likeCount).toBe(6));
  expect(selectCountWithMark(getState(), 'likes/viewer_c', 6)).toBe(6);
});
