import { assertFails, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();

test.each(['feedPool', 'undoneReposts'])('no client can read or write %s', async (collection) => {
  await rules.given({ [`${collection}/0`]: { sliceCount: 1 } });
  for (const person of ['owner', 'stranger', 'moderator', null]) {
    const documents = rules.as(person).collection(collection);
    await assertFails(documents.get());
    await assertFails(documents.doc('0').get());
    await assertFails(documents.doc('1').set({ sliceCount: 2 }));
    await assertFails(documents.doc('0').delete());
  }
});
