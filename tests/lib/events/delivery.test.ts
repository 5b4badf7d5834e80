import { waitFor } from '@testing-library/react-native';

import { Refusal } from '@/domain/refusal';
import { toggleRepost } from '@/lib/chirps/likes';
import { receiveUnmarked } from '@/lib/chirps/loading';
import { selectShownChirp } from '@/lib/chirps/selectors';
import { correctChirp, correctionDraftKey } from '@/lib/events/amendments';
import { watchOwnVotes } from '@/lib/events/voteDelivery';
import { selectOwnVote, selectVoteCount, toggleVote } from '@/lib/events/votes';
import { selectCountWithMark } from '@/lib/marks/marks';
import { bundleReceived } from '@/lib/store/actions';
import { aChirp } from '@/tests/support/samples';
import { createTestApp, type TestAppOptions } from '@/tests/support/testApp';

const REPORT = aChirp('r', { isReport: true, confirmCount: 3, disputeCount: 1 });

function start(options: TestAppOptions = {}) {
  const store = createTestApp({ bundle: { chirps: [REPORT] }, ...options });
  const report = () => selectShownChirp(store.getState(), 'r')!;
  return {
    ...store,
    report,
    totals: () => (['confirm', 'dispute'] as const).map((vote) => selectVoteCount(store.getState(), report(), vote)),
    hear: (fields = {}) => store.dispatch(bundleReceived({ chirps: [{ ...REPORT, ...fields }] })),
    sent: () => waitFor(() => expect(store.getState().outbox).toEqual([])),
  };
}

test('a vote counts once: in the outbox, once sent, and when the server’s total has it', async () => {
  const { dispatch, runtime, totals, hear, sent } = start();
  runtime.outbox.setOnline(false);
  dispatch(toggleVote('r', 'confirm'));
  expect(totals()).toEqual([4, 1]);

  runtime.outbox.setOnline(true);
  await sent();
  hear();
  expect(totals()).toEqual([4, 1]);
  hear({ confirmCount: 4 });
  expect(totals()).toEqual([4, 1]);

  dispatch(toggleVote('r', 'dispute'));
  await sent();
  expect(totals()).toEqual([3, 2]);
  dispatch(toggleVote('r', 'dispute'));
  await sent();
  expect(totals()).toEqual([3, 1]);
  expect(runtime.documents.remove).toHaveBeenCalledWith('reportVotes/viewer_r');
});

test('a refused vote is undone', async () => {
  const merge = () => Promise.reject(new Refusal('permission-denied', 'No.'));
  const { dispatch, totals, sent } = start({ documents: { merge } });
  dispatch(toggleVote('r', 'confirm'));
  await sent();
  expect(totals()).toEqual([3, 1]);
});

test('the viewer’s votes are known offline, from the device', async () => {
  const { dispatch, getState, runtime } = start({ documents: { watchList: () => () => undefined } });
  await runtime.local.writeValue('reportVotes', { r: 'confirm' });
  dispatch(watchOwnVotes('viewer'));
  await waitFor(() => expect(selectOwnVote(getState(), 'r')).toBe('confirm'));
});

test('a refused correction leaves the Chirp, and keeps its draft', async () => {
  const refuse = () => Promise.reject(new Refusal('resource-exhausted', 'Wait a little.'));
  const { dispatch, runtime, report, sent } = start({ calls: { correctChirp: refuse } });
  await runtime.local.writeValue(correctionDraftKey('r'), 'Mill Road');
  dispatch(correctChirp('r', 'Mill Road'));
  expect(report().correction?.text).toBe('Mill Road');
  await sent();
  expect(report().correction).toBeUndefined();
  expect(await runtime.local.readValue(correctionDraftKey('r'))).toBe('Mill Road');
});

test('a correction that reaches a reposter doesn’t count their repost twice', async () => {
  const { dispatch, getState, report, sent } = start();
  dispatch(toggleRepost('r'));
  await sent();
  const corrected = { ...REPORT, repostCount: 1, correction: { text: 'Mill Road', at: 1 } };
  await dispatch(receiveUnmarked(Promise.resolve({ bundle: { chirps: [corrected] } })));
  expect(report().correction).toEqual(corrected.correction);
  expect(selectCountWithMark(getState(), 'chirps/viewer_r', report().repostCount)).toBe(1);
});
