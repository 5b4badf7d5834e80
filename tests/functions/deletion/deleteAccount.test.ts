import { addChirp } from '@/dev/harness/chirps';
import { distinct } from '@/domain/collections';
import { jobsOf, runJob } from '@/functions/src/core/run';
import { LAST_PASS_AFTER_MS } from '@/functions/src/deletion/erasure';
import { joinedRules } from '@/scripts/support/firestoreFiles';
import { freshWorld } from '@/tests/support/world';

import { LEAVER, liveAFullLife, PERSONAL } from './aFullLife';
import { everyDocument, type FoundDocument } from './everyDocument';

const world = freshWorld();

/** The only places where a deleted account's id may remain. docs/moderation.md lists the same. */
const MAY_KEEP_THE_ID = {
  accounts: 'marked deleted, which refuses its unexpired tokens',
  users: 'an empty profile named "Deleted user"',
  chirps: 'empty placeholders, on which other people’s replies hang',
  feedPool: 'copies of those two, while someone’s repost of one is in the feed’s window',
  reels: 'empty placeholders, on which other people’s likes and comments are counted',
  reelComments: 'the same',
  conversations: 'direct chats stay with the other person',
  'conversations/messages': 'delivered text stays with its recipients',
  cases: 'staff-only, until the case expires',
  reports: 'other people’s reports of the account, until the case expires',
  auditLog: 'what staff did',
  'accounts/allowances': 'other people’s rate limits name what they followed, messaged or reported',
};
const MAY_KEEP_THEIR_WORDS = {
  cases: 'the staff-only copy, until the case expires',
  trendCounts: 'a hashtag, with a count of zero and no author, until its hour leaves the window',
};

const kindsHolding = (documents: FoundDocument[], word: string) =>
  distinct(documents.filter(({ text }) => text.includes(word)).map(({ kind }) => kind)).sort();

function collectionsThatClientsWrite() {
  const blocks = joinedRules().split('match /');
  return blocks
    .filter((block) => /allow [a-z, ]*(create|write)[a-z, ]*: if (?!false)/.test(block))
    .map((block) => block.split('/')[0]);
}

async function runEveryJob() {
  for (const name of Object.keys(jobsOf(world.ctx.features))) await world.runJob(name);
  await world.settle();
}

it('leaves nothing of a person who used every feature, but for what is listed', async () => {
  await liveAFullLife(world);
  await runEveryJob();
  const used = kindsHolding(await everyDocument(world.db), LEAVER).map((kind) => kind.split('/').at(-1));
  const missingFromAFullLife = collectionsThatClientsWrite().filter((name) => !used.includes(name));
  expect(missingFromAFullLife).toEqual([]);

  await world.call(LEAVER, 'deleteAccount', {});
  await world.settle();
  world.clock.advance(LAST_PASS_AFTER_MS);
  await runEveryJob();

  const left = await everyDocument(world.db);
  expect(kindsHolding(left, LEAVER)).toEqual(Object.keys(MAY_KEEP_THE_ID).sort());
  expect(kindsHolding(left, PERSONAL)).toEqual(Object.keys(MAY_KEEP_THEIR_WORDS));
  expect(kindsHolding(left, 'goodbye')).toContain('conversations/messages');
  expect(distinct([...world.media.files.keys()].map((key) => key.split('/')[0]))).toEqual(['friend']);
  expect(await world.read('users/friend')).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await world.read('chirps/friends')).toMatchObject({ likeCount: 0, replyCount: 0, repostCount: 0 });
  expect(await world.read('chirps/friendsSighting')).toMatchObject({ confirmCount: 0 });
});

it('ends a suspended account’s sign-in, profile and handle at once, and can be repeated', async () => {
  await world.addMember({ id: 'ada', bio: 'Hello' });
  await world.db.doc('accounts/ada').update({ state: 'suspended' });
  await world.call('ada', 'deleteAccount', {});
  await expect(world.ctx.auth.getUser('ada')).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await world.read('users/ada')).toMatchObject({ deleted: true, handle: '', bio: '' });
  await expect(world.call('ada', 'changeHandle', { handle: 'back' })).rejects.toThrow('deleted');

  await world.addMember({ id: 'heir', handle: 'ada' });
  await world.call('ada', 'deleteAccount', {});
  expect(await world.read('handles/ada')).toMatchObject({ uid: 'heir' });
});

it('goes on past a feature that fails, and tries again until none does', async () => {
  await world.addMember({ id: 'ada' });
  await addChirp(world.ctx, { id: 'c1', authorId: 'ada', text: 'Hello' });
  await world.call('ada', 'deleteAccount', {});
  const erase = jest.fn().mockRejectedValueOnce(new Error('Killed')).mockResolvedValue(undefined);
  const ctx = { ...world.ctx, features: [{ erase }, ...world.ctx.features] };

  world.clock.advance(LAST_PASS_AFTER_MS);
  await expect(runJob(ctx, 'finishDeletions')).rejects.toThrow('Killed');
  expect(await world.read('chirps/c1')).toMatchObject({ text: '' });
  expect(await world.read('deletions/ada')).not.toBeNull();

  world.clock.advance(LAST_PASS_AFTER_MS);
  await runJob(ctx, 'finishDeletions');
  expect(erase).toHaveBeenCalledTimes(2);
  expect(await world.read('deletions/ada')).toBeNull();
});
