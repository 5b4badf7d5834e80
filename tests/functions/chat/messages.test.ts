import { addDirectChat, addGroup, addMessage, readChat } from '@/dev/harness/chat';
import { addBlock } from '@/dev/harness/members';
import { seededRandom } from '@/dev/harness/random';
import type { Conversation } from '@/domain/chat/conversation';
import type { Message } from '@/domain/chat/message';
import { MAX_CHARS, RATE_LIMITS } from '@/domain/limits';
import { MAX_MEDIA_BYTES } from '@/domain/media/limits';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { chat } from '@/functions/src/chat';
import { freshWorld } from '@/tests/support/world';

const world = freshWorld();
const moderated = chat.moderated!.message!;
let conversationId: string;

const stored = async (id: string, chatId = conversationId) =>
  (await world.read<Message>(`conversations/${chatId}/messages/${id}`))!;
const group = async () => (await world.read<Conversation>(`conversations/${conversationId}`))!;
const urlsFor = (uid: string, messageId: string) => world.call(uid, 'getMessageUrls', { conversationId, messageId });
const remove = (uid: string, messageId: string) => world.call(uid, 'deleteMessage', { conversationId, messageId });
const capture = (uid: string, messageId: string) => moderated.capture(world.ctx, `${conversationId}_${messageId}`, uid);

function say(senderId: string, said: Parameters<typeof addMessage>[3]) {
  world.clock.advance(SECOND_MS);
  return addMessage(world.ctx, conversationId, senderId, said);
}

async function sendPhoto(bytes = 1000) {
  const mediaKey = world.media.add('ada', 'chat', { bytes });
  return { mediaKey, id: await say('ada', { kind: 'image', mediaKey, aspect: 1 }) };
}

beforeEach(async () => {
  // Joining is stamped by Firestore's own clock, which must come after these messages.
  world.clock.advance(-MINUTE_MS);
  await Promise.all(['ada', 'ben', 'cy', 'di'].map((id) => world.addMember({ id, displayName: id.toUpperCase() })));
  conversationId = await addGroup(world.ctx, 'Weir crew', ['ada', 'ben', 'cy']);
});

describe('a new message', () => {
  test('pushes once to each other member, naming the sender and omitting the text', async () => {
    await world.settle();
    await say('ada', 'The code is 4471');
    const events = await world.collect();
    await world.deliver([...events, ...events]);
    expect(world.pushes.map(({ userId }) => userId).sort()).toEqual(['ben', 'cy']);
    expect(world.pushes[0]).toMatchObject({ title: 'ADA', path: `/chat/${conversationId}` });
    expect(JSON.stringify([world.pushes, await group()])).not.toContain('The code');
  });

  test('does not push to someone who muted the chat or blocked the sender', async () => {
    await addBlock(world.ctx, 'ben', 'ada');
    await world.db.doc(`chatMutes/cy_${conversationId}`).set({ userId: 'cy', conversationId });
    await world.settle();
    await say('ada', 'Anyone?');
    await world.settle();
    expect(world.pushes).toEqual([]);
  });

  test('leaves the chat at the newest message’s time, in whatever order the triggers come', async () => {
    let last = '';
    for (const text of ['one', 'two', 'three', 'four']) last = await say('ada', text);
    await world.settle({ chaos: seededRandom(), concurrency: 1 });
    expect((await group()).lastMessageAt).toBe((await stored(last)).createdAt);
  });

  test('is rejected if its file is too large or missing, or its text too long', async () => {
    const [atLimit, tooLarge] = [await sendPhoto(MAX_MEDIA_BYTES.chat), await sendPhoto(MAX_MEDIA_BYTES.chat + 1)];
    const missing = await say('ada', { kind: 'image', mediaKey: 'ada/chat/none' });
    const tooLong = await say('ada', 'x'.repeat(MAX_CHARS.message + 1));
    await expect(urlsFor('ben', tooLarge.id)).rejects.toThrow('no longer available');
    await world.settle();
    for (const id of [tooLarge.id, missing, tooLong]) expect((await stored(id)).status).toBe('rejected');
    expect([...world.media.files.keys()]).toEqual([atLimit.mediaKey]);
    expect(world.pushes).toHaveLength(2);
  });

  test('pauses a sender who is past the rate limit', async () => {
    const uses = Array.from({ length: RATE_LIMITS.message.max - 1 }, (_, i) => ({
      itemId: `m${i}`,
      at: world.clock.now(),
    }));
    await world.db.doc('accounts/ben/allowances/message').set({ uses });
    await say('ben', 'The last that fits');
    await world.settle();
    expect(await world.read('accounts/ben')).toMatchObject({ pausedUntil: null });
    await say('ben', 'One too many');
    await world.settle();
    expect(await world.read('accounts/ben')).toMatchObject({ pausedUntil: uses[0].at + RATE_LIMITS.message.windowMs });
  });
});

test('a file’s URL expires, and goes only to those who were members when it was sent and still are', async () => {
  const { id, mediaKey } = await sendPhoto();
  expect((await urlsFor('ben', id)).url).toContain(`${mediaKey}?expires=`);
  await expect(urlsFor('di', id)).rejects.toThrow('not in this chat');
  await world.call('ada', 'addToGroup', { conversationId, userIds: ['di'] });
  await world.call('ada', 'removeFromGroup', { conversationId, userId: 'ben' });
  await expect(urlsFor('di', id)).rejects.toThrow('no longer available');
  await expect(urlsFor('ben', id)).rejects.toThrow('not in this chat');
});

describe('deleting', () => {
  test('is for the sender, and takes the content and the file', async () => {
    const { id } = await sendPhoto();
    await world.settle();
    await expect(remove('ben', id)).rejects.toThrow('only your own');
    await remove('ada', id);
    await remove('ada', id);
    await world.settle();
    expect(await stored(id)).toEqual({
      id,
      conversationId,
      senderId: 'ada',
      kind: 'image',
      status: 'deleted',
      createdAt: expect.any(Number),
    });
    expect(await group()).toMatchObject({ revision: 1, revisedId: id });
    expect(world.media.files.size).toBe(0);
  });

  test('leaves the words reportable for a day', async () => {
    const id = await say('ada', 'Something nasty');
    await remove('ada', id);
    await world.runJob('purgeDeletedMessages');
    expect(await stored(id)).not.toHaveProperty('text');
    expect(await capture('ben', id)).toMatchObject({ text: 'Something nasty' });
    world.clock.advance(DAY_MS + SECOND_MS);
    await world.runJob('purgeDeletedMessages');
    expect(await capture('ben', id)).toBeNull();
  });
});

describe('moderation', () => {
  test('only a member who could read a message can report it, with only the context that they could read', async () => {
    await say('ben', 'Open?');
    const early = await say('ada', 'No');
    expect(await capture('ben', early)).toMatchObject({
      authorId: 'ada',
      text: 'No',
      context: [{ authorId: 'ben', text: 'Open?' }],
    });
    expect(await capture('di', early)).toBeNull();
    await world.call('ada', 'addToGroup', { conversationId, userIds: ['di'] });
    world.clock.advance(MINUTE_MS);
    expect(await capture('di', early)).toBeNull();
    expect(await capture('di', await say('ada', 'Go away'))).toMatchObject({ text: 'Go away', context: [] });
    expect(await moderated.capture(world.ctx, 'nonsense', 'ben')).toBeNull();
  });

  test('a report counts though its author left before it was filed, but not for what was said after', async () => {
    const targetId = `${conversationId}_${await say('ada', 'Go away')}`;
    const report = { reporterId: 'ben', targetType: 'message', targetId, reason: 'abuse', note: '' };
    await world.db.doc(`reports/ben_message_${targetId}`).set({ ...report, createdAt: new Date() });
    await world.call('ben', 'removeFromGroup', { conversationId, userId: 'ben' });
    await world.settle();
    expect(await world.read(`cases/message_${targetId}`)).toMatchObject({ status: 'open', copy: { text: 'Go away' } });

    world.clock.advance(2 * MINUTE_MS);
    expect(await capture('ben', await say('ada', 'Good riddance'))).toBeNull();
  });

  test('hiding withholds the file and can be undone, unless the sender has deleted it since', async () => {
    const { id, mediaKey } = await sendPhoto();
    const [key, sent] = [`${conversationId}_${id}`, await stored(id)];
    await world.settle();
    await moderated.hide(world.ctx, key);
    await world.settle();
    await expect(urlsFor('ben', id)).rejects.toThrow('no longer available');
    expect(await chat.usesMedia!.chat!(world.ctx, mediaKey)).toBe(true);
    await moderated.restore(world.ctx, key);
    await world.settle();
    expect(await stored(id)).toEqual(sent);
    expect(world.media.files.has(mediaKey)).toBe(true);

    await moderated.hide(world.ctx, key);
    await world.settle();
    await remove('ada', id);
    await moderated.restore(world.ctx, key);
    await world.settle();
    expect((await stored(id)).status).toBe('deleted');
    expect(world.media.files.size).toBe(0);
  });
});

test('erasing an account leaves its text with the recipients, and nothing else', async () => {
  const direct = await addDirectChat(world.ctx, 'ada', 'ben');
  const text = await addMessage(world.ctx, direct, 'ada', 'See you there');
  const photo = await sendPhoto();
  await readChat(world.ctx, direct, 'ada');
  await world.db.doc(`chatMutes/ada_${direct}`).set({ userId: 'ada', conversationId: direct });
  await world.settle();

  await chat.erase!(world.ctx, 'ada');
  await chat.erase!(world.ctx, 'ada');
  await world.settle();

  expect((await stored(text, direct)).text).toBe('See you there');
  expect((await stored(photo.id)).status).toBe('deleted');
  expect(await group()).toMatchObject({ memberIds: ['ben', 'cy'], adminId: 'ben' });
  expect(world.media.files.size).toBe(0);
  for (const name of ['receipts', 'chatMutes', 'withheldMessages'])
    expect((await world.db.collectionGroup(name).get()).size).toBe(0);
});
