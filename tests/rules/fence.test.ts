import { fencePath } from '@/lib/firebase/writeFence';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();

const fence = (uid: string | null, ownerId = 'owner') => rules.as(uid).doc(fencePath(ownerId));
const MOVED = { movedAt: serverTimestamp() };

test.each(['owner', 'paused'])('%s reads their own fence, and moves it again and again', async (uid) => {
  await assertSucceeds(fence(uid, uid).get());
  await assertSucceeds(fence(uid, uid).set(MOVED));
  await assertSucceeds(fence(uid, uid).set(MOVED));
});

test('nobody else can, nor an account that is no longer active', async () => {
  for (const uid of ['stranger', null]) {
    await assertFails(fence(uid).get());
    await assertFails(fence(uid).set(MOVED));
  }
  for (const uid of ['suspended', 'deleted']) await assertFails(fence(uid, uid).set(MOVED));
});

test('it holds only the server’s time, and cannot be deleted', async () => {
  await assertFails(fence('owner').set({ movedAt: new Date(0) }));
  await assertFails(fence('owner').set({ ...MOVED, note: 'Free storage' }));
  await assertFails(fence('owner').delete());
});
