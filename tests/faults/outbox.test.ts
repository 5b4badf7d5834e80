import { type Fault, FAULTS } from '@/dev/faults/faultyLink';
import { addDirectChat, addGroup } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { type Random, seededRandom } from '@/dev/harness/random';
import { messagesPath } from '@/domain/chat/conversation';
import { chunk } from '@/domain/collections';
import { likePath } from '@/domain/marks';
import { HOUR_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';
import { sendMessage } from '@/lib/chat/sendMessage';
import { EMPTY_DRAFT } from '@/lib/chirps/draft';
import { discardChirp, postChirp } from '@/lib/chirps/posting';
import { wishMark } from '@/lib/marks/marks';

import { type Device, worldWithDevices } from './support/device';
import { FULL, numbers } from './support/size';

const { world, newDevice } = worldWithDevices();

const chirp = ({ store }: Device, text: string) => store.dispatch(postChirp({ ...EMPTY_DRAFT, text }));
const say = ({ store }: Device, chatId: string, text: string) =>
  store.dispatch(sendMessage(chatId, { kind: 'text', text }));
const stored = (collection: string) => readQuery(world.db.collection(collection).orderBy('createdAt'));
const outboxOf = ({ store }: Device) => store.getState().outbox;

/** Waits for the outbox to empty, tapping Retry on whatever shows as failed. */
async function sendEverything(device: Device) {
  await device.idle();
  const failed = outboxOf(device).filter(({ state }) => state === 'failed');
  failed.forEach(({ id }) => device.store.runtime.outbox.retry(id));
  if (failed.length > 0) await sendEverything(device);
  else expect(outboxOf(device)).toEqual([]);
}

describe('through cut and stalled connections, lost acknowledgements and restarts', () => {
  const [CLIENTS, EACH, FAULTS_EACH] = FULL ? [20, 50, 16] : [4, 12, 4];
  const BURST = 4;

  const MISHAPS: ((device: Device) => unknown)[] = [
    (device) => device.restart(),
    ({ link }) => link.landStalled(),
    async ({ link, store: { runtime } }) => {
      runtime.outbox.setOnline(false);
      link.cut();
      await runtime.documents.reconnect();
      runtime.outbox.setOnline(true);
    },
  ];

  /** Sends to the feed and the chats by turns, and resolves to the texts that went to each. */
  async function live(device: Device, chatIds: string[], random: Random) {
    const faults = numbers(EACH).map((n) => (n < FAULTS_EACH ? FAULTS[n % FAULTS.length] : null));
    device.link.plan = random.shuffle(faults);
    const lanes = [null, ...chatIds];
    const items = random
      .shuffle(numbers(EACH))
      .map((n, order) => ({ chatId: lanes[n % lanes.length], text: `Item ${order}` }));
    const mishaps = random.shuffle(MISHAPS);

    for (const [index, burst] of chunk(items, BURST).entries()) {
      burst.forEach(({ chatId, text }) => (chatId ? say(device, chatId, text) : chirp(device, text)));
      // The mishap comes while one of the next writes is on its way.
      for (let writes = random.below(2 * BURST); writes >= 0; writes--)
        await Promise.race([device.link.nextWrite(), device.idle()]);
      await mishaps[index % mishaps.length](device);
    }
    await sendEverything(device);
    await device.link.landStalled();
    return lanes.map((lane) => items.filter(({ chatId }) => chatId === lane).map(({ text }) => text));
  }

  test(`${CLIENTS * EACH} messages and Chirps from ${CLIENTS} clients each arrive once, in order`, async () => {
    const random = seededRandom();
    const devices = await Promise.all(numbers(CLIENTS).map(newDevice));
    const uids = devices.map(({ uid }) => uid);
    const chatIds = await Promise.all(['Weir crew', 'Ford watch'].map((name) => addGroup(world.ctx, name, uids)));

    const sent = await Promise.all(devices.map((device) => live(device, chatIds, seededRandom(random.below(2 ** 30)))));

    const lanes = await Promise.all(['chirps', ...chatIds.map(messagesPath)].map(stored));
    const isShown = ({ kind, status }) => status === 'visible' || (kind === 'text' && status === 'sent');
    const textsBy = (uid: string) =>
      lanes.map((items) =>
        items.filter((item) => isShown(item) && (item.authorId ?? item.senderId) === uid).map(({ text }) => text),
      );
    expect(uids.map(textsBy)).toEqual(sent);
    expect(lanes.flat()).toHaveLength(CLIENTS * EACH + chatIds.length);
    expect(new Set(devices.flatMap(({ link }) => link.suffered))).toEqual(new Set(FAULTS));
  });
});

describe('the retry of a write that arrived unanswered', () => {
  /** Leaves the device offline, so that it retries only when it is restarted. */
  async function sendUnanswered(device: Device, send: () => string) {
    device.link.plan = ['stalled'];
    const [id] = await Promise.all([send(), device.link.nextWrite()]);
    device.store.runtime.outbox.setOnline(false);
    await device.link.landStalled();
    return id;
  }

  async function retryAfter(meanwhile) {
    const [sender, author] = await Promise.all([newDevice(), newDevice()]);
    const conversationId = await addDirectChat(world.ctx, sender.uid, author.uid);
    const messageId = await sendUnanswered(sender, () => say(sender, conversationId, 'At the weir'));
    const chirpId = await sendUnanswered(author, () => chirp(author, 'Ford shut'));
    await world.settle();
    await meanwhile([sender.uid, author.uid], { conversationId, messageId, chirpId });
    await Promise.all([sender, author].map((device) => device.restart().then(() => sendEverything(device))));
    return (await Promise.all([messagesPath(conversationId), 'chirps'].map(stored))).flat();
  }

  test('counts as sent although the account has since been paused', async () => {
    const pause = (uid: string) =>
      world.db.doc(`accounts/${uid}`).update({ pausedUntil: new Date(Date.now() + HOUR_MS) });
    const items = await retryAfter((uids) => Promise.all(uids.map(pause)));
    expect(items).toMatchObject([{ text: 'At the weir' }, { text: 'Ford shut', status: 'visible' }]);
  });

  test('does not bring back what has since been deleted', async () => {
    const items = await retryAfter(async ([senderId, authorId], { chirpId, ...message }) => {
      await world.call(senderId, 'deleteMessage', message);
      await world.call(authorId, 'deleteChirp', { chirpId });
    });
    expect(items).toMatchObject([{ status: 'deleted' }, { status: 'removed' }]);
    expect(JSON.stringify(items)).not.toMatch(/At the weir|Ford shut/);
  });
});

describe('a stalled write that lands late', () => {
  test('does not publish a Chirp that was discarded meanwhile', async () => {
    const device = await newDevice();
    device.link.plan = ['stalled'];
    const [id] = await Promise.all([chirp(device, 'Said in haste'), device.link.nextWrite()]);
    device.store.dispatch(discardChirp(id));
    await sendEverything(device);
    await device.link.landStalled();
    expect(JSON.stringify(await stored('chirps'))).not.toContain('haste');
  });

  test('does not undo a later tap', async () => {
    const targetId = await addChirp(world.ctx, { authorId: (await world.addMember()).id, text: 'Otters' });
    async function isLikedAfter(...taps: [on: boolean, fault?: Fault][]) {
      const device = await newDevice();
      const path = likePath(device.uid, targetId);
      for (const [on, fault = null] of taps) {
        device.link.plan = [fault];
        const fields = on ? { userId: device.uid, targetType: 'chirp', targetId } : null;
        device.store.dispatch(wishMark({ path, fields, failure: 'Couldn’t.' }));
        await sendEverything(device);
      }
      // Once this is answered, the app's listener on the same document is in place too.
      await device.store.runtime.documents.get(path);
      await Promise.all([device.link.nextWrite(), device.link.landStalled()]);
      await sendEverything(device);
      return (await world.read(path)) !== null;
    }
    const ends = [isLikedAfter([true, 'stalled'], [false]), isLikedAfter([true], [false, 'stalled'], [true])];
    expect(await Promise.all(ends)).toEqual([false, true]);
  });
});
