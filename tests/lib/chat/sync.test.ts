import { memoryDatabase } from '@/dev/harness/memoryDatabase';
import { TYPING_EVERY_MS, TYPING_LASTS_MS } from '@/domain/chat/message';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { endSession } from '@/lib/account/session';
import { selectChat } from '@/lib/chat/chatsSlice';
import { draftKey } from '@/lib/chat/conversations';
import { chat } from '@/lib/chat/feature';
import { fetchOlder, watchMessages } from '@/lib/chat/history';
import { setChatMuted } from '@/lib/chat/mutes';
import { selectPreview } from '@/lib/chat/preview';
import { markSeen } from '@/lib/chat/receipts';
import { sendMessage } from '@/lib/chat/sendMessage';
import { selectThread } from '@/lib/chat/thread';
import { signalTyping, watchTyping } from '@/lib/chat/typing';
import { restoreUploads, sendAttachment } from '@/lib/chat/uploads';
import { deviceChanged } from '@/lib/store/deviceSlice';
import { connectionChanged } from '@/lib/store/watchDevice';
import { aMessage, pretendGroup } from '@/tests/support/chatSamples';
import { anAccount } from '@/tests/support/samples';
import { createTestApp, type TestAppOptions } from '@/tests/support/testApp';

let server: ReturnType<typeof pretendGroup>;
let database: ReturnType<typeof memoryDatabase>;
let store: ReturnType<typeof createTestApp>;
let quit: (() => void) | undefined;

const NO_CONNECTION = { watch: () => () => undefined, watchList: () => () => undefined };
const pass = (ms = 2 * SECOND_MS) => jest.advanceTimersByTimeAsync(ms);
const rows = () => selectThread(store.getState(), 'crew');
const texts = () => rows().map(({ message }) => message.text);
const numbered = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, i) => `Message ${from + i}`);
const send = (text: string) => store.dispatch(sendMessage('crew', { kind: 'text', text }));
const openChat = () => store.dispatch(watchMessages('crew', () => undefined));

async function launch(options: TestAppOptions = {}) {
  quit?.();
  const launched = (store = createTestApp({ database, documents: server.documents, ...options }));
  const stop = launched.dispatch(chat.watch!('viewer'));
  quit = () => {
    stop();
    launched.runtime.outbox.stop();
  };
  await pass();
}

beforeEach(async () => {
  server = pretendGroup();
  database = memoryDatabase();
  await database.open();
  jest.useFakeTimers();
});
afterEach(() => {
  quit?.();
  jest.useRealTimers();
});

describe('the saved copy', () => {
  test('has the last 50 messages of a chat that was never opened', async () => {
    server.say(70);
    await launch();
    expect(store.getState().badges.chats).toBe(70);
    await launch({ documents: NO_CONNECTION });
    expect(texts()).toEqual(numbered(21, 70));
    expect(selectPreview(store.getState(), 'crew')).toBe('Ada: Message 70');
  });

  test('leaves no hole after a long absence', async () => {
    server.say(50);
    await launch();
    quit!();
    server.say(130);
    await launch();
    while (!selectChat(store.getState(), 'crew')!.history!.reachedStart) await store.dispatch(fetchOlder('crew'));
    expect(texts()).toEqual(numbered(1, 180));
  });

  test.each([[['m2']], [['m1', 'm2']]])('loses the words of %j, deleted while the app was closed', async (ids) => {
    server.say(3);
    await launch();
    quit!();
    server.withdraw(...ids);
    await launch();
    await launch({ documents: NO_CONNECTION });
    expect(rows().flatMap(({ message }) => (message.text ? [] : [message.id]))).toEqual(ids);
  });

  test('goes, with the draft, for someone removed while the app was closed', async () => {
    server.say(3);
    await launch();
    await store.runtime.local.writeValue(draftKey('crew'), 'Half a thought');
    quit!();
    server.change({ memberIds: ['ada', 'ben'] });
    await launch();
    const { local } = store.runtime;
    expect([await local.readList('chats'), await local.readList('chat:crew'), rows()]).toEqual([[], [], []]);
    expect(await local.readValue(draftKey('crew'))).toBeNull();
  });

  test('goes at sign-out, with what was queued', async () => {
    server.say(1);
    await launch();
    store.dispatch(connectionChanged(false));
    send('Never sent');
    server.say(1);
    await store.dispatch(endSession());
    store.dispatch(connectionChanged(true));
    await pass();
    await launch({ documents: NO_CONNECTION });
    expect(rows()).toEqual([]);
    expect(server.texts()).toEqual(numbered(1, 2));
  });
});

describe('sending', () => {
  test('stores one message when the acknowledgement is lost and the app restarts', async () => {
    await launch();
    const create = server.documents.createOnce.getMockImplementation()!;
    server.documents.createOnce.mockImplementationOnce((...args) =>
      create(...args).then(() => new Promise(() => undefined)),
    );
    send('At the weir');
    await pass();
    expect(texts()).toEqual(['At the weir']);
    await launch();
    expect(rows()).toMatchObject([{ message: { text: 'At the weir' }, unsent: null }]);
    expect([server.texts(), store.getState().outbox]).toEqual([['At the weir'], []]);
  });

  test('waits out half an hour offline, last in the chat despite a slow clock, then goes in order', async () => {
    server.say(1);
    await launch({ services: { clock: { now: () => aMessage(1).createdAt - 10 * MINUTE_MS } } });
    store.dispatch(connectionChanged(false));
    ['one', 'two', 'three'].forEach(send);
    await pass(30 * MINUTE_MS);
    expect(rows().at(-1)).toMatchObject({
      message: { text: 'three', createdAt: aMessage(1).createdAt },
      unsent: { failure: null },
    });
    store.dispatch(connectionChanged(true));
    await pass();
    expect(server.texts()).toEqual(['Message 1', 'one', 'two', 'three']);
  });

  test('fails after three attempts online, and can be retried', async () => {
    await launch();
    for (let i = 0; i < 3; i++) server.documents.createOnce.mockRejectedValueOnce(new Error('Unavailable'));
    send('Anyone?');
    await pass(MINUTE_MS);
    expect(rows()[0].unsent!.failure).toBe('Failed to send.');
    store.dispatch(rows()[0].unsent!.retry);
    await pass();
    expect(server.texts()).toEqual(['Anyone?']);
  });

  test('keeps a file that could not be uploaded, across a restart, for a retry', async () => {
    const media = { upload: jest.fn(async () => 'viewer/chat/a1'), urlFor: jest.fn(), remove: jest.fn() };
    const file = { uri: 'file:///photo.jpg', mimeType: 'image/jpeg', bytes: 1000 };
    await launch({ services: { media } });
    store.dispatch(connectionChanged(false));
    await store.dispatch(sendAttachment('crew', { file, thumbnail: null, body: { kind: 'image', aspect: 1 } }));
    expect(rows()[0].unsent!.failure).toContain('Uploads need a connection');
    await pass();
    await launch({ services: { media } });
    await store.dispatch(restoreUploads());
    store.dispatch(rows()[0].unsent!.retry);
    await pass();
    expect(rows()).toMatchObject([{ message: { mediaKey: 'viewer/chat/a1' }, unsent: null }]);
  });
});

describe('a new message', () => {
  test('raises the badge and a toast that opens the chat, but what was waiting at launch only the badge', async () => {
    server.say(1);
    await launch();
    expect(store.getState()).toMatchObject({ badges: { chats: 1 }, toast: null });
    server.say(1);
    await pass(0);
    expect(store.getState()).toMatchObject({
      badges: { chats: 2 },
      toast: { message: 'Ada in Weir crew: Message 2', href: '/chat/crew' },
    });
  });

  test('raises neither in a muted chat, and no toast in the open one', async () => {
    await launch();
    const close = openChat();
    server.say(1);
    await pass();
    close();
    store.dispatch(setChatMuted('crew', true));
    server.say(1);
    await pass();
    expect(store.getState()).toMatchObject({ badges: { chats: 0 }, toast: null });
  });

  test('from a blocked person shows nowhere in a group', async () => {
    await launch({ account: anAccount('viewer', { circle: { ...anAccount().circle, blocked: ['ada'] } }) });
    server.say(1);
    await pass();
    expect([rows(), selectPreview(store.getState(), 'crew')]).toEqual([[], '']);
    expect(store.getState()).toMatchObject({ badges: { chats: 0 }, toast: null });
  });
});

describe('receipts', () => {
  test('say delivered, and not read, while the app is in the background', async () => {
    await launch();
    openChat();
    store.dispatch(deviceChanged({ foreground: false }));
    server.say(1);
    store.dispatch(markSeen('crew', ['m1']));
    await pass();
    expect(await server.documents.get('conversations/crew/receipts/viewer')).toMatchObject({
      deliveredTo: aMessage(1).createdAt,
      read: '',
    });
  });

  test.each([
    ['upwards', 2],
    ['downwards', 1],
  ])('for 50 messages read slowly %s take %d writes', async (direction, writes) => {
    server.say(50);
    await launch();
    server.documents.merge.mockClear();
    openChat();
    for (let n = 1; n <= 50; n++) {
      store.dispatch(markSeen('crew', [`m${direction === 'upwards' ? 51 - n : n}`]));
      await pass(4 * SECOND_MS);
    }
    expect(server.documents.merge).toHaveBeenCalledTimes(writes);
    expect(store.getState().badges.chats).toBe(0);
  });

  test('from another device clear the badge here', async () => {
    server.say(2);
    await launch();
    const { createdAt } = aMessage(2);
    server.put('conversations/crew/receipts/viewer', { deliveredTo: createdAt, read: `0-${createdAt * 1000};` });
    expect(store.getState().badges.chats).toBe(0);
  });
});

describe('typing', () => {
  test('costs one write in 3 s', async () => {
    store = createTestApp();
    for (let ms = 0; ms < 3 * TYPING_EVERY_MS; ms += 100) {
      store.dispatch(signalTyping('crew'));
      await pass(100);
    }
    expect(store.runtime.documents.merge).toHaveBeenCalledTimes(3);
  });

  test.each([-HOUR_MS, 0, HOUR_MS])(
    'lasts 5 s on a clock that is %d ms out, and an old signal not at all',
    async (error) => {
      server.put('conversations/crew/typing/ben', { at: Date.now() - MINUTE_MS });
      await launch({ services: { clock: { now: () => Date.now() + error } } });
      let typists: string[] = [];
      store.dispatch(watchTyping('crew', (signals) => (typists = signals.map(({ id }) => id))));
      await pass(0);
      server.put('conversations/crew/typing/ada', { at: Date.now() });
      await pass(TYPING_LASTS_MS - 1);
      expect(typists).toEqual(['ada']);
      await pass(1);
      expect(typists).toEqual([]);
    },
  );
});
