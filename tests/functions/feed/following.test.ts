import { feedWorld, FOLLOWING, idsIn, numbered } from './feedWorld';

const { world, ago, load, chirp, repost, setCircle, page, pages } = feedWorld();
const DAY = 24 * 60;

test('it holds followed people’s and the viewer’s own Chirps and reposts, newest first', async () => {
  await setCircle({ following: ['ada'] });
  await load(
    chirp('mine', 1, { authorId: 'viewer' }),
    chirp('hers', 3),
    chirp('reply', 2, { replyToId: 'mine' }),
    chirp('unfollowed', 2, { authorId: 'bo' }),
    chirp('found', 9 * DAY, { authorId: 'bo' }),
    repost('viewer', 'found', 2),
    chirp('ancient', 400 * DAY),
    chirp('oldReply', 5 * DAY, { replyToId: 'ancient' }),
  );
  const { rows, next } = await page(FOLLOWING);
  expect(rows.map(({ id, repostedById }) => [id, repostedById])).toEqual([
    ['mine', undefined],
    ['found', 'viewer'],
    ['hers', undefined],
    ['ancient', undefined],
  ]);
  expect(next).toBeNull();
});

test('pages run on past 48 hours with no gap or repeat, across many authors and equal times', async () => {
  const authors = numbered(70, 'a');
  await setCircle({ following: authors });
  const start = ago(0);
  // Three at each moment, which come by id, highest first.
  const ids = numbered(75).map((_, n) => `c${999 - n}`);
  await load(
    ...ids.map((id, n) =>
      chirp(id, 0, { authorId: authors[(n * 13) % 70], createdAt: start - Math.floor(n / 3) * 5 * 3_600_000 }),
    ),
  );

  const first = await page(FOLLOWING);
  await load(chirp('late', 0, { authorId: 'a1' }));
  const all = [first, ...(await pages(first.next))];
  expect(idsIn(...all)).toEqual(ids);
  expect(all.map(({ rows }) => rows.length)).toEqual([20, 20, 20, 15]);
});

test('a Chirp comes once, at its newest repost, however many pages lie between them', async () => {
  await setCircle({ following: ['ada', 'bo', 'cy', 'di'] });
  const filler = numbered(30);
  await load(
    chirp('shared', 4 * DAY),
    repost('bo', 'shared', 1),
    repost('cy', 'shared', 60),
    repost('di', 'shared', 3 * DAY),
    ...filler.map((id, n) => chirp(id, 2 + n)),
  );
  const all = await pages(FOLLOWING);
  expect(idsIn(...all)).toEqual(['shared', ...filler]);
  expect(all[0].rows[0].repostedById).toBe('bo');
});

test('a repost of a deleted Chirp stays without its text; one of a hidden Chirp or a blocked author goes', async () => {
  await world.addMember({ id: 'bo' });
  await setCircle({ following: ['ada', 'bo'], blocked: ['cy'] });
  const originals = [
    chirp('deleted', 9, { authorId: 'bo' }),
    chirp('hidden', 9, { status: 'hidden' }),
    chirp('blocked', 9, { authorId: 'cy' }),
  ];
  await load(...originals, ...['deleted', 'hidden', 'blocked'].map((id) => repost('ada', id, 1)));
  await page(FOLLOWING);
  await world.call('bo', 'deleteChirp', { chirpId: 'deleted' });

  const { rows, bundle } = await page(FOLLOWING);
  expect(rows).toEqual([{ kind: 'chirp', id: 'deleted', repostedById: 'ada' }]);
  expect(bundle.chirps).toMatchObject([{ id: 'deleted', status: 'removed', text: '' }]);
});

test('an undone repost leaves memory and the pack, and another made in the same moment stays', async () => {
  await setCircle({ following: ['bo', 'cy'] });
  const createdAt = ago(1);
  await load(
    chirp('shared', 9),
    ...['bo', 'cy'].map((authorId) => chirp(`${authorId}_shared`, 0, { authorId, repostOfId: 'shared', createdAt })),
  );
  await world.settle();
  await world.runJob('packFeedPool');
  expect((await page(FOLLOWING)).rows).toMatchObject([{ repostedById: 'cy' }]);

  await world.db.doc('chirps/cy_shared').delete();
  await world.settle();
  for (const ctx of [world.ctx, { ...world.ctx }])
    expect(await pages(FOLLOWING, ctx)).toMatchObject([{ rows: [{ repostedById: 'bo' }] }]);
});

test('new posts count once for each Chirp', async () => {
  await setCircle({ following: ['ada', 'bo'] });
  await load(
    chirp('old', 9, { authorId: 'cy' }),
    repost('ada', 'old', 1),
    repost('bo', 'old', 1),
    chirp('fresh', 1),
    chirp('other', 1, { authorId: 'cy' }),
  );
  expect((await page({ ...FOLLOWING, newSince: ago(5), check: { chirpIds: [] } })).newCount).toBe(2);
});
