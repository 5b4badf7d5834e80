import { addChirp, addLike } from '@/dev/harness/chirps';
import { seededRandom } from '@/dev/harness/random';
import { RATE_LIMITS } from '@/domain/limits';
import { likePath } from '@/domain/marks';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();

it('pauses an account that likes too many things, and counts each thing once', async () => {
  await Promise.all(['ada', 'ben'].map((id) => world.addMember({ id })));
  for (const id of ['last', 'over']) await addChirp(world.ctx, { id, authorId: 'ada', text: 'Otters are back' });
  const at = world.clock.now();
  const uses = Array.from({ length: RATE_LIMITS.like.max - 1 }, (_, i) => ({ itemId: `earlier${i}`, at }));
  await world.db.doc('accounts/ben/allowances/like').set({ uses });

  for (let round = 0; round < 2; round++) {
    await addLike(world.ctx, 'ben', 'chirp', 'last');
    await world.settle({ chaos: seededRandom() });
    await world.db.doc(likePath('ben', 'last')).delete();
    await world.settle();
  }
  expect(await world.read('accounts/ben')).toMatchObject({ pausedUntil: null });

  await addLike(world.ctx, 'ben', 'chirp', 'over');
  await world.settle();
  expect(await world.read('accounts/ben')).toMatchObject({ pausedUntil: at + RATE_LIMITS.like.windowMs });
});
