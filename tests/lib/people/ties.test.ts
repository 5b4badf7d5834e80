import { waitFor } from '@testing-library/react-native';

import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { followPath } from '@/domain/marks';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { MAX_FOLLOWING } from '@/domain/people/limits';
import { Refusal } from '@/domain/refusal';
import { amendAccount, startSession } from '@/lib/account/session';
import { selectIsBlocked, setBlocked } from '@/lib/people/blocks';
import { selectFollowerCount, selectIsFollowing, setFollowing } from '@/lib/people/follows';
import { selectLens } from '@/lib/people/lens';
import { bundleReceived } from '@/lib/store/actions';
import { connectionChanged } from '@/lib/store/watchDevice';
import { anAccount, aUser } from '@/tests/support/samples';
import { createTestApp } from '@/tests/support/testApp';

const ada = aUser('ada', { followerCount: 4 });
const bundle = { users: [ada], marks: { [followPath('viewer', 'ada')]: false } };

const sent = (app) => waitFor(() => expect(app.getState().outbox).toEqual([]), { timeout: 20_000 });
const circleArrives = (app, circle) => app.dispatch(amendAccount({ circle: { ...EMPTY_CIRCLE, ...circle } }));
const shown = (app) => [selectIsFollowing(app.getState(), 'ada'), selectFollowerCount(app.getState(), 'ada')];
const seesAda = (app) => selectLens(app.getState())({ authorId: 'ada' });

test('a follow counts once, from the tap until the server has caught up, and another device can undo it', async () => {
  const app = createTestApp({ bundle });
  app.dispatch(setFollowing('ada', true));
  expect(shown(app)).toEqual([true, 5]);
  await sent(app);
  circleArrives(app, { following: ['someone'] });
  expect(shown(app)).toEqual([true, 5]);
  app.dispatch(bundleReceived({ users: [{ ...ada, followerCount: 5 }] }));
  expect(shown(app)).toEqual([true, 5]);
  circleArrives(app, { following: ['ada'] });
  expect(shown(app)).toEqual([true, 5]);
  circleArrives(app, { following: [] });
  expect(shown(app)).toEqual([false, 4]);
});

test('a refused follow is undone and reported, and so is one past the cap', async () => {
  const app = createTestApp({
    bundle,
    documents: { createOnce: () => Promise.reject(new Refusal('permission-denied', 'No.')) },
  });
  app.dispatch(setFollowing('ada', true));
  await sent(app);
  expect([...shown(app), app.getState().toast?.message]).toEqual([false, 4, 'Couldn’t follow @ada.']);

  circleArrives(app, { following: Array.from({ length: MAX_FOLLOWING }, (_, i) => `p${i}`) });
  app.dispatch(setFollowing('ada', true));
  expect([...shown(app), app.getState().toast?.message]).toEqual([false, 4, expect.stringContaining('up to 5000')]);
});

test('a block made offline works at once, ends the follow and outlasts a restart', async () => {
  const options = {
    database: memoryDatabase(),
    account: anAccount('viewer', { circle: { ...EMPTY_CIRCLE, following: ['ada'] } }),
  };
  const app = createTestApp(options);
  app.dispatch(connectionChanged(false));
  app.dispatch(setBlocked(ada, true));
  expect([seesAda(app), selectIsFollowing(app.getState(), 'ada')]).toEqual([false, false]);
  await app.runtime.local.readOutbox();

  const restarted = createTestApp(options);
  restarted.dispatch(connectionChanged(false));
  await restarted.runtime.local.readOutbox();
  expect(seesAda(restarted)).toBe(false);
});

test('a block never lapses on its way to the server, even with a restart before the listener hears of it', async () => {
  const database = memoryDatabase();
  const app = createTestApp({ database, calls: { settleBlock: () => ({ blocked: true }) } });
  app.dispatch(setBlocked(ada, true));
  const sightings = new Set();
  app.subscribe(() => sightings.add(seesAda(app)));
  await sent(app);
  await app.runtime.local.readOutbox();
  expect([...sightings]).toEqual([false]);

  const restarted = createTestApp({ database, account: null });
  restarted.dispatch(startSession());
  await waitFor(() => expect(selectIsBlocked(restarted.getState(), 'ada')).toBe(true));
});

test.each([true, false])('after an unblock, the other person’s own block (%s) decides', async (blocked) => {
  const app = createTestApp({ calls: { settleBlock: () => ({ blocked }) } });
  circleArrives(app, { blocked: ['ada'] });
  app.dispatch(setBlocked(ada, false));
  expect(seesAda(app)).toBe(false);
  await sent(app);
  expect(seesAda(app)).toBe(!blocked);
});

test('the lens stays the same object while other things pass through the outbox', async () => {
  const app = createTestApp({ bundle });
  const lens = selectLens(app.getState());
  app.dispatch(setFollowing('ada', true));
  expect(selectLens(app.getState())).toBe(lens);
  await sent(app);
});
