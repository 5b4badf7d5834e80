import { addMessage, readChat } from '@/dev/harness/chat';
import { addBlock } from '@/dev/harness/members';
import { type Conversation, GROUP_SIZE } from '@/domain/chat/conversation';
import type { Message } from '@/domain/chat/message';
import { readQuery } from '@/functions/src/core/documents';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const conversationId = 'weircrew';
const group = async () => (await world.read<Conversation>(`conversations/${conversationId}`))!;
const history = () =>
  readQuery<Message>(world.db.collection(`conversations/${conversationId}/messages`).orderBy('createdAt'));
const create = (userIds = ['ben', 'cy'], name = ' Weir\ncrew ') =>
  world.call('ada', 'createGroup', { conversationId, name, userIds });
const remove = (uid: string, userId: string) => world.call(uid, 'removeFromGroup', { conversationId, userId });

beforeEach(() => Promise.all(['ada', 'ben', 'cy', 'di'].map((id) => world.addMember({ id }))));

test('a pair has one direct chat, whoever starts it, and it is unlisted until something is said', async () => {
  const first = await world.call('ben', 'startDirectChat', { userId: 'ada' });
  expect(await world.call('ada', 'startDirectChat', { userId: 'ben' })).toEqual(first);
  expect(first).toMatchObject({ id: 'ada_ben', type: 'direct', lastMessageAt: null });
  await expect(world.call('ada', 'addToGroup', { conversationId: first.id, userIds: ['cy'] })).rejects.toThrow('admin');
  await expect(world.call('ada', 'removeFromGroup', { conversationId: first.id, userId: 'ada' })).rejects.toThrow(
    'not a group',
  );
});

test('there is no chat with oneself, with nobody, or across a block', async () => {
  await addBlock(world.ctx, 'ben', 'ada');
  await expect(world.call('ada', 'startDirectChat', { userId: 'ada' })).rejects.toThrow('other than yourself');
  await expect(world.call('ada', 'startDirectChat', { userId: 'nobody' })).rejects.toThrow(
    'can’t message this account',
  );
  await expect(world.call('ada', 'startDirectChat', { userId: 'ben' })).rejects.toThrow('can’t message @ben');
  await expect(world.call('ben', 'startDirectChat', { userId: 'ada' })).rejects.toThrow('can’t message @ada');
});

test('a group needs a name and 3 to 50 different people, and asking twice makes one', async () => {
  await expect(create(['ben', 'ben', 'ada'])).rejects.toThrow('at least 2 other people');
  await expect(create(Array.from({ length: GROUP_SIZE.max }, (_, i) => `p${i}`))).rejects.toThrow('at most 50');
  await expect(create(undefined, '\u200b ')).rejects.toThrow('Give the group a name.');
  expect(await create()).toMatchObject({ name: 'Weir crew', adminId: 'ada', memberIds: ['ada', 'ben', 'cy'] });
  await create();
  expect(await history()).toMatchObject([{ kind: 'created' }]);
  await expect(
    world.call('di', 'createGroup', { conversationId, name: 'Mine', userIds: ['ben', 'cy'] }),
  ).rejects.toThrow('not in this chat');
});

test('a blocked person cannot reach the blocker through a group', async () => {
  await addBlock(world.ctx, 'ben', 'ada');
  await expect(create(['ben', 'cy'])).rejects.toThrow('can’t message @ben');
  await create(['cy', 'di']);
  await expect(world.call('ada', 'addToGroup', { conversationId, userIds: ['ben'] })).rejects.toThrow(
    'can’t message @ben',
  );
  await addMessage(world.ctx, conversationId, 'ada', 'Hello all');
  await world.settle();
  expect(world.pushes.map(({ userId }) => userId).sort()).toEqual(['cy', 'di']);
});

test('only the admin renames, adds and removes, and each change is in the history', async () => {
  await create();
  await readChat(world.ctx, conversationId, 'cy');
  const changes = [
    (uid: string) => world.call(uid, 'renameGroup', { conversationId, name: 'Lock crew' }),
    (uid: string) => world.call(uid, 'addToGroup', { conversationId, userIds: ['di', 'ben'] }),
    (uid: string) => remove(uid, 'cy'),
  ];
  for (const change of changes) {
    await expect(change('ben')).rejects.toThrow('Only a group’s admin');
    await change('ada');
    await change('ada');
  }

  const events = await history();
  expect(events.map(({ kind }) => kind)).toEqual(['created', 'renamed', 'added', 'removed']);
  expect(await group()).toMatchObject({ name: 'Lock crew', memberIds: ['ada', 'ben', 'di'] });
  expect((await group()).joinedAt).toEqual({ ada: 0, ben: 0, di: events[2].createdAt });
  expect(await world.read(`conversations/${conversationId}/receipts/cy`)).toBeNull();
});

test('a full group takes nobody more', async () => {
  await create();
  const memberIds = ['ada', ...Array.from({ length: GROUP_SIZE.max - 1 }, (_, i) => `p${i}`)];
  await world.db.doc(`conversations/${conversationId}`).update({ memberIds });
  await expect(world.call('ada', 'addToGroup', { conversationId, userIds: ['di'] })).rejects.toThrow('at most 50');
});

test('anyone can leave, the admin role passes on, and the last to go takes the messages and files', async () => {
  await create();
  await addMessage(world.ctx, conversationId, 'ben', { kind: 'image', mediaKey: world.media.add('ben', 'chat') });
  await remove('ada', 'ada');
  expect(await group()).toMatchObject({ adminId: 'ben', memberIds: ['ben', 'cy'] });
  await remove('cy', 'cy');
  await world.settle();
  await remove('ben', 'ben');
  await world.settle();
  expect(await history()).toEqual([]);
  expect(world.media.files.size).toBe(0);
});
