import { waitFor } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { selectCountWithMark, selectIsMarked, wishMark } from '@/lib/marks/marks';
import { bundleReceived } from '@/lib/store/actions';
import { createTestApp } from '@/tests/support/testApp';

const path = 'likes/viewer_c1';
const wish = (on: boolean) => wishMark({ path, fields: on ? {} : null, failure: 'Couldn’t like that.' });
const shown = (store, serverCount: number) => [
  selectIsMarked(store.getState(), path),
  selectCountWithMark(store.getState(), path, serverCount),
];
const drained = (store) => waitFor(() => expect(store.getState().outbox).toEqual([]));

test('a mark shows at once, and is counted once before and after the server catches up', async () => {
  const store = createTestApp({ bundle: { marks: { [path]: false } } });
  store.dispatch(wish(true));
  expect(shown(store, 4)).toEqual([true, 5]);
  await drained(store);
  expect(shown(store, 4)).toEqual([true, 5]);

  store.dispatch(bundleReceived({ marks: { [path]: false } }, Date.now() - 1000));
  expect(shown(store, 4)).toEqual([true, 5]);
  store.dispatch(bundleReceived({ marks: { [path]: true } }));
  expect(shown(store, 5)).toEqual([true, 5]);
});

test('of many quick taps the last wins, in at most two writes', async () => {
  const store = createTestApp({ bundle: { marks: { [path]: false } } });
  for (let tap = 0; tap < 8; tap++) store.dispatch(wish(tap % 2 === 0));
  await drained(store);
  expect(shown(store, 4)).toEqual([false, 4]);
  expect(store.runtime.documents.createOnce).toHaveBeenCalledTimes(1);
  expect(store.runtime.documents.remove).toHaveBeenCalledTimes(1);
});

test('a refusal undoes the mark and says so', async () => {
  const store = createTestApp({
    documents: { createOnce: () => Promise.reject(new Refusal('permission-denied', 'No.')) },
  });
  store.dispatch(wish(true));
  await drained(store);
  expect(shown(store, 4)).toEqual([false, 4]);
  expect(store.getState().toast?.message).toBe('Couldn’t like that.');
});
