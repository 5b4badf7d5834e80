import { TRENDS_PATH } from '@/domain/search/trends';
import { assertFails, assertSucceeds, rulesUnderTest } from '@/tests/support/rules';

const rules = rulesUnderTest();

test('anyone signed in reads the trends, and nobody writes them', async () => {
  await rules.given({ [TRENDS_PATH]: { hashtags: [] } });
  await assertSucceeds(rules.as('stranger').doc(TRENDS_PATH).get());
  await assertFails(rules.as(null).doc(TRENDS_PATH).get());
  for (const uid of ['owner', 'moderator', null]) {
    await assertFails(
      rules
        .as(uid)
        .doc(TRENDS_PATH)
        .set({ hashtags: [{ tag: 'buyme', score: 99 }] }),
    );
    await assertFails(rules.as(uid).doc(TRENDS_PATH).delete());
  }
});

test.each(['searchChirps', 'searchPeople', 'searchNews', 'hashtags', 'trendCounts'])(
  '%s is the server’s alone',
  async (name) => {
    await rules.given({ [`${name}/owner`]: { sourceId: 'owner' } });
    for (const uid of ['owner', 'stranger', null]) {
      await assertFails(rules.as(uid).doc(`${name}/owner`).get());
      await assertFails(rules.as(uid).collection(name).get());
      await assertFails(rules.as(uid).doc(`${name}/owner`).set({ count: 99 }));
    }
  },
);
