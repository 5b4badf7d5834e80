import { waitFor } from '@testing-library/react-native';

import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { MAX_MUTES } from '@/domain/mutes/mute';
import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';
import { ENDS_CHECKED_EVERY_MS, mutes } from '@/lib/mutes/feature';
import { selectMutes, setMute, unmute } from '@/lib/mutes/mutes';
import { setFollowing } from '@/lib/people/follows';
import { selectLens } from '@/lib/people/lens';
import { connectionChanged } from '@/lib/store/watchDevice';
import { accountMuting } from '@/tests/support/muteSamples';
import { createTestApp } from '@/tests/support/testApp';

const RAIN = { kind: 'word', value: 'rain' } as const;
const calls = { settleMute: () => null };

const sent = (app) => waitFor(() => expect(app.getState().outbox).toEqual([]), { timeout: 20_000 });
const seesRain = (app) => selectLens(app.getState())({ authorId: 'ada', text: 'Rain again' });

afterEach(() => jest.useRealTimers());

test('a mute holds without a gap from the tap onward, is changed in place, and can be removed', async () => {
  const app = createTestApp({ calls });
  app.dispatch(setMute(RAIN, 'day'));
  const seen = [seesRain(app)];
  app.subscribe(() => seen.push(seesRain(app)));
  await sent(app);
  app.dispatch(setMute({ kind: 'word', value: 'RAIN' }, 'forGood'));
  await sent(app);
  expect(seen).not.toContain(true);
  expect(selectMutes(app.getState())).toMatchObject([{ value: 'RAIN', until: null }]);

  const path = `mutes/viewer_${selectMutes(app.getState())[0].id}`;
  app.dispatch(unmute(RAIN));
  expect(seesRain(app)).toBe(true);
  await sent(app);
  expect(seesRain(app)).toBe(true);
  expect(jest.mocked(app.runtime.documents.merge).mock.calls.map(([written]) => written)).toEqual([path, path]);
  expect(app.runtime.documents.remove).toHaveBeenCalledWith(path);
});

test('one made offline outlasts a restart', async () => {
  const database = memoryDatabase();
  const app = createTestApp({ database });
  app.dispatch(connectionChanged(false));
  app.dispatch(setMute(RAIN, 'week'));
  await app.runtime.local.readOutbox();

  const restarted = createTestApp({ database });
  restarted.dispatch(connectionChanged(false));
  await waitFor(() => expect(seesRain(restarted)).toBe(false));
});

test('one that could not be sent still holds, and is sent at the next start', async () => {
  const database = memoryDatabase();
  const payload = { id: 'm0', mute: { ...RAIN, id: 'm0', until: null } };
  const failed = { state: 'failed', failures: 3, refusal: null, queuedAt: 0 } as const;
  await createTestApp({ database }).runtime.local.writeOutbox({
    id: 'w',
    lane: 'mutes',
    kind: 'mute',
    payload,
    ...failed,
  });

  const app = createTestApp({ database, calls });
  await waitFor(() => expect(seesRain(app)).toBe(false));
  app.dispatch(mutes.watch!('viewer'))();
  await sent(app);
  expect(app.runtime.documents.merge).toHaveBeenCalledTimes(1);
});

test('a refused one is undone and reported', async () => {
  const app = createTestApp({ documents: { merge: () => Promise.reject(new Refusal('permission-denied', 'No.')) } });
  app.dispatch(setMute(RAIN, 'day'));
  await sent(app);
  expect([seesRain(app), app.getState().toast?.tone]).toEqual([true, 'error']);
});

test('it ends by itself, also on a device that slept through the moment', () => {
  jest.useFakeTimers();
  const app = createTestApp({ account: accountMuting({ ...RAIN, until: Date.now() + DAY_MS }) });
  const stop = app.dispatch(mutes.watch!('viewer'));
  jest.advanceTimersByTime(ENDS_CHECKED_EVERY_MS);
  expect(seesRain(app)).toBe(false);
  jest.setSystemTime(Date.now() + DAY_MS);
  jest.advanceTimersByTime(ENDS_CHECKED_EVERY_MS);
  expect(seesRain(app)).toBe(true);
  stop();
});

test('the cap refuses one more, unless one has ended, whose document is then used again', () => {
  const words = Array.from({ length: MAX_MUTES }, (_, n) => ({ kind: 'word', value: `w${n}` }) as const);
  const full = createTestApp({ account: accountMuting(...words) });
  expect(full.dispatch(setMute(RAIN, 'day'))).toBe(false);
  expect(full.getState().toast?.message).toContain(`up to ${MAX_MUTES}`);

  const app = createTestApp({ account: accountMuting({ ...words[0], until: 1 }, ...words.slice(1)) });
  app.dispatch(connectionChanged(false));
  app.dispatch(setMute(RAIN, 'day'));
  expect(selectMutes(app.getState())).toContainEqual(expect.objectContaining({ id: 'm0', value: 'rain' }));
});

test('the lens keeps its identity through other changes, so lists don’t draw again', () => {
  const app = createTestApp({ account: accountMuting(RAIN) });
  const lens = selectLens(app.getState());
  app.dispatch(connectionChanged(false));
  app.dispatch(setFollowing('ada', true));
  expect(selectLens(app.getState())).toBe(lens);
});
