import { assertFails, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();
const entry = { kind: 'chirp', itemId: 'c1', authorId: 'owner', at: 1, audience: ['2654675'] };

test.each(['owner', 'stranger', 'moderator', null])('%s can neither read nor write Local’s index', async (uid) => {
  await rules.given({ 'localIndex/chirp-c1': entry });
  const index = rules.as(uid).collection('localIndex');
  await assertFails(index.doc('chirp-c1').get());
  await assertFails(index.where('authorId', '==', 'owner').get());
  await assertFails(index.doc('chirp-c2').set(entry));
  await assertFails(index.doc('chirp-c1').update({ at: 2 }));
  await assertFails(index.doc('chirp-c1').delete());
});
