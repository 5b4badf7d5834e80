import { waitFor } from '@testing-library/react-native';

import { endSession } from '@/lib/account/session';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { rowsLoaded, selectSavedList } from '@/lib/feed/savedRowsSlice';
import { withFeedHeadStart } from '@/lib/launch/feedHeadStart';
import { keepFirstScreen } from '@/lib/launch/firstScreen';
import { setBlocked } from '@/lib/people/blocks';
import { selectChirp } from '@/lib/store/entities';
import { aChirp, aUser } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

test('the first screen is there at once on the next start, follows blocks, and goes at sign-out', async () => {
  let kept = 'null';
  const storage = { read: () => JSON.parse(kept), write: (value: unknown) => void (kept = JSON.stringify(value)) };
  const chirps = [aChirp('c1'), aChirp('c2', { authorId: 'troll' })];
  const first = createTestApp({ bundle: { users: [aUser('ada'), aUser('troll')], chirps } });
  keepFirstScreen(first, storage);
  first.dispatch(rowsLoaded({ list: 'forYou', rows: chirps.map(({ id }) => ({ kind: 'chirp', id })) }));
  await waitFor(() => expect(kept).toContain('Chirp c2'));
  first.dispatch(setBlocked(aUser('troll'), true));
  await waitFor(() => expect(kept).not.toContain('Chirp c2'));

  const next = createTestApp({ account: null });
  keepFirstScreen(next, storage);
  const state = next.getState();
  expect([selectViewerId(state), selectSavedList(state, 'forYou').rows, selectChirp(state, 'c1')]).toEqual([
    'viewer',
    [{ kind: 'chirp', id: 'c1' }],
    chirps[0],
  ]);
  await next.dispatch(endSession());
  expect(kept).toBe('null');
});

describe('the feed’s head start', () => {
  beforeEach(() => jest.useFakeTimers());
  const numbered = () => {
    let answers = 0;
    return jest.fn(async () => ++answers);
  };
  async function started(call) {
    const connection = withFeedHeadStart({ call, identity: { token: async () => 'token' } });
    await jest.advanceTimersByTimeAsync(1);
    return connection;
  }
  const forYou = { section: 'forYou' };

  test('answers the first request for that page, and no other', async () => {
    const { call } = await started(numbered());
    expect([
      await call('readFeed', { section: 'following' }),
      await call('readFeed', forYou),
      await call('readFeed', forYou),
    ]).toEqual([2, 1, 3]);
  });

  test('is dropped when it has failed, or grown old', async () => {
    const failed = await started(numbered().mockRejectedValueOnce(new Error('Nobody is signed in.')));
    expect(await failed.call('readFeed', forYou)).toBe(1);
    const old = await started(numbered());
    await jest.advanceTimersByTimeAsync(5000);
    expect(await old.call('readFeed', forYou)).toBe(2);
  });
});
