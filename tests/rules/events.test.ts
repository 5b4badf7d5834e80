import { VOTE_COUNTERS, VOTING_LASTS_MS } from '@/domain/events/report';
import { MINUTE_MS } from '@/domain/time';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();

const aReport = (fields = {}, ageMs = 0) => ({
  authorId: 'friend',
  status: 'visible',
  isReport: true,
  createdAt: new Date(Date.now() - ageMs),
  ...fields,
});
const write = (uid: string | null, path: string, fields: object) =>
  rules
    .as(uid)
    .doc(path)
    .set({ createdAt: serverTimestamp(), ...fields });
const vote = (userId: string, chirpId = 'report', fields = {}) =>
  write(userId, `reportVotes/${userId}_${chirpId}`, { userId, chirpId, vote: 'confirm', ...fields });

beforeEach(() => rules.given({ 'chirps/report': aReport(), 'clusters/flood': { title: 'Flood' } }));

describe.each([
  ['reportVotes', 'report', { chirpId: 'report', vote: 'confirm' }],
  ['eventFollows', 'flood', { clusterId: 'flood' }],
])('%s', (collection, target, fields) => {
  const path = `${collection}/owner_${target}`;
  const own = { userId: 'owner', ...fields };

  it('are their owner’s alone', async () => {
    const list = (uid: string | null) => rules.as(uid).collection(collection).where('userId', '==', 'owner').get();
    for (const uid of ['friend', null]) await assertFails(write(uid, path, own));
    await assertSucceeds(write('owner', path, own));
    for (const uid of ['friend', 'moderator', null]) {
      await assertFails(rules.as(uid).doc(path).get());
      await assertFails(list(uid));
      await assertFails(rules.as(uid).doc(path).delete());
    }
    await assertSucceeds(rules.as('owner').doc(path).get());
    await assertSucceeds(list('owner'));
    await assertSucceeds(rules.as('owner').doc(path).delete());
  });

  it('take no second id, other field or other time', async () => {
    await assertFails(write('owner', `${path}_2`, own));
    for (const forged of [{ weight: 9 }, { userId: 'friend' }, { createdAt: new Date(0) }])
      await assertFails(write('owner', path, { ...own, ...forged }));
  });

  it('need an account in good standing', async () => {
    for (const userId of ['suspended', 'deleted', 'paused', 'newcomer'])
      await assertFails(write(userId, `${collection}/${userId}_${target}`, { ...own, userId }));
  });
});

it('lets a vote be changed to either answer, and to nothing else', async () => {
  for (const answer of Object.keys(VOTE_COUNTERS)) await assertSucceeds(vote('owner', 'report', { vote: answer }));
  await assertFails(vote('owner', 'report', { vote: 'likeCount' }));
});

it('takes votes only on someone else’s open report, and not across a block', async () => {
  await rules.given({
    'chirps/plain': aReport({ isReport: false }),
    'chirps/hidden': aReport({ status: 'hidden' }),
    'chirps/resolved': aReport({ resolvedAt: new Date() }),
    'chirps/ageing': aReport({}, VOTING_LASTS_MS - MINUTE_MS),
    'chirps/old': aReport({}, VOTING_LASTS_MS + MINUTE_MS),
    'blocks/friend_stranger': { blockerId: 'friend', blockedId: 'stranger' },
  });
  await assertSucceeds(vote('owner', 'ageing'));
  for (const id of ['plain', 'hidden', 'resolved', 'old', 'missing']) await assertFails(vote('owner', id));
  for (const uid of ['friend', 'stranger']) await assertFails(vote(uid));
});

it('takes no follow of an event that doesn’t exist', async () => {
  await assertFails(write('owner', 'eventFollows/owner_missing', { userId: 'owner', clusterId: 'missing' }));
});

it('leaves totals, corrections, all-clears and coverage to the server', async () => {
  const written = { authorId: 'friend', text: 'Hi', topics: [], isReport: true, townId: 1 };
  const submission = { ...written, replyToId: null, newsItemId: null, waitedMs: 0 };
  const forgeries = {
    confirmCount: 9,
    disputeCount: 9,
    resolvedAt: 1,
    correction: { text: 'No' },
    eventIds: ['flood'],
  };
  for (const [field, value] of Object.entries(forgeries)) {
    await assertFails(
      rules
        .as('friend')
        .doc('chirps/report')
        .update({ [field]: value }),
    );
    await assertFails(write('friend', 'chirps/new', { ...submission, [field]: value }));
  }
  await assertSucceeds(write('friend', 'chirps/new', submission));
});
