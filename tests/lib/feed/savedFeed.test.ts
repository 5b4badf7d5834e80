import { waitFor } from '@testing-library/react-native';

import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import type { FeedRow } from '@/domain/feed/row';
import { toggleLike } from '@/lib/chirps/likes';
import { deleteChirp } from '@/lib/chirps/posting';
import { checkSavedChirps } from '@/lib/feed/checkFeed';
import { keepFeedSaved, restoreSavedFeed } from '@/lib/feed/savedFeed';
import { rowsLoaded } from '@/lib/feed/savedRowsSlice';
import { selectCountWithMark, selectIsMarked } from '@/lib/marks/marks';
import { setBlocked } from '@/lib/people/blocks';
import { sessionEnded } from '@/lib/store/actions';
import { aChirp, aUser } from '@/tests/support/samples';
import { createTestApp, type TestAppOptions } from '@/tests/support/testApp';

const rowsOf = (...ids: string[]): FeedRow[] => ids.map((id) => ({ kind: 'chirp', id }));

let stopSaving: () => void;
afterEach(() => stopSaving());

async function deviceShowing(rows: FeedRow[], options: TestAppOptions) {
  const database = memoryDatabase();
  const store = createTestApp({ ...options, database });
  await store.dispatch(restoreSavedFeed());
  store.dispatch(rowsLoaded({ list: 'forYou', rows }));
  stopSaving = store.dispatch(keepFeedSaved());
  const onDisk = async () => JSON.stringify(await store.runtime.local.readList('feed:forYou'));
  await onDisk();
  return { store, onDisk, restart: () => createTestApp({ database }) };
}

test('the latest 100 rows survive a restart, and a refresh pushes out only the oldest', async () => {
  const ids = Array.from({ length: 120 }, (_, n) => `c${n}`);
  const { store, onDisk, restart } = await deviceShowing(rowsOf(...ids.slice(10)), {
    bundle: { chirps: ids.map((id) => aChirp(id)) },
  });
  store.dispatch(rowsLoaded({ list: 'forYou', rows: rowsOf(...ids.slice(0, 20)) }));
  await waitFor(async () => expect(await onDisk()).toContain('Chirp c0'));
  expect(await restart().dispatch(restoreSavedFeed())).toEqual(rowsOf(...ids.slice(0, 100)));
});

test('text that is deleted, hidden, or by or through a blocked person leaves the disk', async () => {
  const chirps = [
    aChirp('kept'),
    aChirp('hid'),
    aChirp('mine', { authorId: 'viewer' }),
    aChirp('his', { authorId: 'bo' }),
    aChirp('passed'),
  ];
  const hidden = {
    rows: [],
    bundle: { chirps: [aChirp('hid', { status: 'hidden', text: '' })] },
    next: null,
    loadedAt: 0,
    newCount: 0,
  };
  const { store, onDisk } = await deviceShowing(
    [...rowsOf('kept', 'hid', 'mine', 'his'), { kind: 'chirp', id: 'passed', repostedById: 'bo' }],
    {
      bundle: { chirps, users: [aUser('ada'), aUser('bo')] },
      calls: { readFeed: () => hidden, deleteChirp: () => null },
    },
  );
  expect((await onDisk()).match(/Chirp \w+/g)).toHaveLength(5);

  store.dispatch(deleteChirp('mine'));
  store.dispatch(setBlocked(aUser('bo'), true));
  await store.dispatch(checkSavedChirps());
  await waitFor(async () => expect((await onDisk()).match(/Chirp \w+/g)).toEqual(['Chirp kept']), { timeout: 20_000 });
});

test('a like is saved, and counts once after a restart', async () => {
  const bundle = { chirps: [aChirp('c', { likeCount: 4 })], marks: { 'likes/viewer_c': false } };
  const { store, onDisk, restart } = await deviceShowing(rowsOf('c'), { bundle });
  store.dispatch(toggleLike('chirp', 'c'));
  await waitFor(async () => expect(await onDisk()).toContain('"likeCount":5'), { timeout: 20_000 });

  const restarted = restart();
  await restarted.dispatch(restoreSavedFeed());
  expect(selectIsMarked(restarted.getState(), 'likes/viewer_c')).toBe(true);
  expect(selectCountWithMark(restarted.getState(), 'likes/viewer_c', 5)).toBe(5);
});

test('a copy that was being read at sign-out does not enter the store', async () => {
  const { restart } = await deviceShowing(rowsOf('c'), { bundle: { chirps: [aChirp('c')] } });
  const store = restart();
  const restoring = store.dispatch(restoreSavedFeed());
  store.dispatch(sessionEnded({ onPurpose: true }));
  expect(await restoring).toEqual([]);
  expect(store.getState().entities.chirps).toEqual({});
});
