import { MAX_VOICE_SEC } from '@/domain/chat/message';
import { encodeRanges, MAX_READ_RANGES, type ReadRange } from '@/domain/chat/receipt';
import { waveformOf } from '@/domain/chat/waveform';
import { MAX_BYTES_PER_CHAR, MAX_CHARS } from '@/domain/limits';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();

const START = new Date(0);
const BEFORE_JOINING = new Date(Date.UTC(2026, 0, 1));
const JOINED = new Date(Date.UTC(2026, 0, 2));
const DIRECT = 'conversations/friend_owner';
const GROUP = 'conversations/crew';

const message = (chat: string, senderId: string, fields: object = { kind: 'text', text: 'At the weir' }) => ({
  conversationId: chat.split('/')[1],
  senderId,
  status: 'sent',
  createdAt: serverTimestamp(),
  ...fields,
});
const conversation = (type: string, memberIds: string[], joinedAt = {}) => ({
  type,
  memberIds,
  adminId: 'owner',
  joinedAt: { ...Object.fromEntries(memberIds.map((id) => [id, START])), ...joinedAt },
});
const send = (uid: string, chat: string, fields?: object) =>
  rules
    .as(uid)
    .collection(`${chat}/messages`)
    .add(message(chat, uid, fields));
const RECEIPT = { deliveredTo: JOINED, read: '1-2;' };

/** Everything that a member does in a chat. */
function everyUse(uid: string | null, chat: string) {
  const db = rules.as(uid);
  const id = uid ?? 'owner';
  return {
    'read the chat': () => db.doc(chat).get(),
    'read a message': () => db.doc(`${chat}/messages/late`).get(),
    'list messages': () => db.collection(`${chat}/messages`).where('createdAt', '>=', JOINED).get(),
    send: () => db.collection(`${chat}/messages`).add(message(chat, id)),
    'read receipts': () => db.collection(`${chat}/receipts`).get(),
    'write a receipt': () => db.doc(`${chat}/receipts/${id}`).set(RECEIPT),
    'read typing': () => db.collection(`${chat}/typing`).get(),
    type: () => db.doc(`${chat}/typing/${id}`).set({ at: serverTimestamp() }),
  };
}

async function allowedUses(uid: string | null, chat: string) {
  const outcomes = Object.entries(everyUse(uid, chat)).map(([name, use]) =>
    use().then(
      () => [name],
      (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
    ),
  );
  return (await Promise.all(outcomes)).flat();
}

beforeEach(() =>
  rules.given({
    [DIRECT]: conversation('direct', ['owner', 'friend']),
    [GROUP]: conversation('group', ['owner', 'friend', 'paused', 'suspended', 'deleted'], { friend: JOINED }),
    [`${DIRECT}/messages/late`]: { ...message(DIRECT, 'owner'), createdAt: JOINED },
    [`${GROUP}/messages/early`]: { ...message(GROUP, 'owner'), createdAt: BEFORE_JOINING },
    [`${GROUP}/messages/late`]: { ...message(GROUP, 'owner'), createdAt: JOINED },
    'withheldMessages/crew_gone': { senderId: 'owner', text: 'Taken back' },
  }),
);

describe('who can use a chat', () => {
  test.each([DIRECT, GROUP])('a member of %s can do everything', async (chat) => {
    expect(await allowedUses('friend', chat)).toEqual(Object.keys(everyUse('friend', chat)));
  });

  test.each(['stranger', 'moderator', 'suspended', 'deleted', null])('%s can do nothing', async (uid) => {
    expect(await allowedUses(uid, GROUP)).toEqual([]);
  });

  test('a removed member can do nothing', async () => {
    await rules.given({ [GROUP]: conversation('group', ['owner', 'paused'], { friend: JOINED }) });
    expect(await allowedUses('friend', GROUP)).toEqual([]);
  });

  test.each(['owner', 'friend'])('after a block, %s keeps the history and sees no more of the other', async (uid) => {
    await rules.given({ 'blocks/owner_friend': { blockerId: 'owner', blockedId: 'friend' } });
    expect(await allowedUses(uid, DIRECT)).toEqual([
      'read the chat',
      'read a message',
      'list messages',
      'write a receipt',
    ]);
    await assertFails(
      rules
        .as(uid)
        .doc(`${DIRECT}/receipts/${uid === 'owner' ? 'friend' : 'owner'}`)
        .get(),
    );
  });

  test('a paused account reads but does not send', async () => {
    const allowed = await allowedUses('paused', GROUP);
    expect(allowed).toContain('list messages');
    expect(allowed).not.toContain('send');
  });

  test('nobody writes to a deleted account', async () => {
    await rules.given({ 'conversations/deleted_owner': conversation('direct', ['deleted', 'owner']) });
    await assertFails(send('owner', 'conversations/deleted_owner'));
  });

  test('a new member reads nothing from before they joined', async () => {
    const db = rules.as('friend');
    await assertFails(db.doc(`${GROUP}/messages/early`).get());
    await assertFails(db.collection(`${GROUP}/messages`).get());
    await assertFails(db.collection(`${GROUP}/messages`).where('createdAt', '>=', BEFORE_JOINING).get());
    await assertFails(db.collectionGroup('messages').where('senderId', '==', 'owner').get());
  });

  test('people list only their own chats', async () => {
    const chatsOf = (uid: string) =>
      rules.as(uid).collection('conversations').where('memberIds', 'array-contains', 'owner');
    await assertSucceeds(chatsOf('owner').get());
    await assertFails(chatsOf('stranger').get());
  });

  test('not even the admin writes a conversation or reads what was withdrawn', async () => {
    const db = rules.as('owner');
    await assertFails(db.doc('conversations/mine').set(conversation('group', ['owner', 'stranger'])));
    await assertFails(db.doc(GROUP).update({ memberIds: ['owner', 'stranger'] }));
    await assertFails(db.doc(GROUP).delete());
    await assertFails(rules.as('friend').doc(GROUP).update({ adminId: 'friend' }));
    await assertFails(db.doc('withheldMessages/crew_gone').get());
  });
});

describe('a message', () => {
  const TEXT = { kind: 'text', text: 'Hello' };
  const IMAGE = { kind: 'image', mediaKey: 'owner/chat/a1', aspect: 0.75 };
  const VIDEO = { ...IMAGE, kind: 'video', thumbKey: 'owner/chat/a2', durationSec: 9 };
  const VOICE = { kind: 'voice', mediaKey: 'owner/chat/a1', durationSec: MAX_VOICE_SEC, waveform: waveformOf([-9]) };
  const longest = 'x'.repeat(MAX_CHARS.message * MAX_BYTES_PER_CHAR);

  test('can be of each kind, up to its limit', async () => {
    const shares = ['chirpShare', 'reelShare'].map((kind) => ({ kind, sharedId: 'abc' }));
    for (const body of [{ ...TEXT, text: longest }, IMAGE, VIDEO, VOICE, ...shares])
      await assertSucceeds(send('owner', DIRECT, body));
  });

  test.each<[string, object]>([
    ['another sender', { ...TEXT, senderId: 'friend' }],
    ['a time of its own', { ...TEXT, createdAt: JOINED }],
    ['another chat’s id', { ...TEXT, conversationId: 'crew' }],
    ['a status of its own', { ...TEXT, status: 'hidden' }],
    ['a receipt of its own', { ...TEXT, readAt: JOINED }],
    ['the kind of a group event', { ...TEXT, kind: 'renamed' }],
    ['no text', { ...TEXT, text: '' }],
    ['too much text', { ...TEXT, text: `${longest}x` }],
    ['someone else’s file', { ...IMAGE, mediaKey: 'friend/chat/a1' }],
    ['someone else’s thumbnail', { ...VIDEO, thumbKey: 'friend/chat/a1' }],
    ['a file of another kind', { ...IMAGE, mediaKey: 'owner/story/a1' }],
    ['too long a recording', { ...VOICE, durationSec: MAX_VOICE_SEC + 1 }],
    ['a path for a shared id', { kind: 'chirpShare', sharedId: 'a/b' }],
  ])('is refused with %s', (_, body) => assertFails(send('owner', DIRECT, body)));

  test('cannot be changed or removed directly, even by its sender', async () => {
    const sent = rules.as('owner').doc(`${DIRECT}/messages/late`);
    await assertFails(sent.set(message(DIRECT, 'owner')));
    await assertFails(sent.delete());
  });
});

test('a receipt is its member’s own, well formed, and not from the future', async () => {
  const write = (uid: string, fields: object) =>
    rules
      .as('owner')
      .doc(`${DIRECT}/receipts/${uid}`)
      .set({ ...RECEIPT, ...fields });
  const micros = Date.now() * 1000;
  const ranges = (count: number) => encodeRanges(Array<ReadRange>(count).fill([micros, micros]));
  await assertSucceeds(write('owner', { read: ranges(MAX_READ_RANGES) }));
  await assertSucceeds(write('owner', { read: '' }));
  await assertFails(write('owner', { read: ranges(MAX_READ_RANGES + 1) }));
  await assertFails(write('friend', {}));
  await assertFails(write('owner', { deliveredTo: new Date(Date.UTC(2999, 0)) }));
  await assertFails(write('owner', { read: 'hello' }));
  await assertFails(write('owner', { note: 'hello' }));
});

test('a typing signal is its member’s own, at the server’s time', async () => {
  const signal = (uid: string) => rules.as('owner').doc(`${DIRECT}/typing/${uid}`);
  await assertFails(signal('friend').set({ at: serverTimestamp() }));
  await assertFails(signal('owner').set({ at: new Date(Date.UTC(2999, 0)) }));
  await assertFails(signal('owner').set({ at: serverTimestamp(), text: 'hello' }));
});

test('a mute is private, and only for one’s own chats', async () => {
  const mute = (userId: string) => ({ userId, conversationId: 'friend_owner', createdAt: serverTimestamp() });
  const path = 'chatMutes/owner_friend_owner';
  await assertSucceeds(rules.as('owner').doc(path).set(mute('owner')));
  await assertSucceeds(rules.as('owner').collection('chatMutes').where('userId', '==', 'owner').get());
  for (const uid of ['friend', null]) {
    await assertFails(rules.as(uid).doc(path).get());
    await assertFails(rules.as(uid).doc(path).delete());
    await assertFails(rules.as(uid).collection('chatMutes').where('conversationId', '==', 'friend_owner').get());
  }
  await assertFails(rules.as('owner').doc('chatMutes/friend_friend_owner').set(mute('friend')));
  await assertFails(rules.as('stranger').doc('chatMutes/stranger_friend_owner').set(mute('stranger')));
  await assertSucceeds(rules.as('owner').doc(path).delete());
});
