import { assertFails, assertSucceeds, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();

const PUBLIC = ['newsItems/a1', 'clusters/c1', 'newsDesk/status'];
const INTERNAL = ['newsDesk/sources', 'newsWindow/0'];

beforeEach(() => rules.given(Object.fromEntries([...PUBLIC, ...INTERNAL].map((path) => [path, { breaking: null }]))));

test('news is read by anyone signed in, and by nobody else', async () => {
  for (const path of PUBLIC) {
    await assertSucceeds(rules.as('stranger').doc(path).get());
    await assertFails(rules.as(null).doc(path).get());
  }
  for (const collection of ['newsItems', 'clusters']) {
    await assertSucceeds(rules.as('stranger').collection(collection).get());
    await assertFails(rules.as(null).collection(collection).get());
  }
});

test('the job’s own state is closed', async () => {
  for (const path of INTERNAL) await assertFails(rules.as('moderator').doc(path).get());
  await assertFails(rules.as('moderator').collection('newsDesk').get());
});

test.each(['owner', 'moderator', null])('%s cannot forge, change or delete any of it', async (uid) => {
  for (const path of [...PUBLIC, ...INTERNAL]) {
    await assertFails(rules.as(uid).doc(`${path}x`).set({ title: 'Forged' }));
    await assertFails(rules.as(uid).doc(path).update({ breaking: true, itemCount: 99, available: false }));
    await assertFails(rules.as(uid).doc(path).delete());
  }
});
