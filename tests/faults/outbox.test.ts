import { FAULTS } from '@/dev/faults/faultyLink';
import { addDirectChat, addGroup } from '@/dev/harness/chat';
import { addChirp } from '@/dev/harness/chirps';
import { type Random, seededRandom } from '@/dev/harness/random';
import { addReel } from '@/dev/harness/reels';
import { messagesPath, receiptsPath } from '@/domain/chat/conversation';
import { chunk } from '@/domain/collections';
import { type Vote, votePath } from '@/domain/events/report';
import { blockPath, followPath, likePath, repostPath } from '@/domain/marks';
import { HOUR_MS } from '@/domain/time';
import { readQuery } from '@/functions/src/core/documents';
import { discardMessage, sendMessage } from '@/lib/chat/sendMessage';
import { EMPTY_DRAFT } from '@/lib/chirps/draft';
import { discardChirp, postChirp } from '@/lib/chirps/posting';
import { toggleVote } from '@/lib/events/votes';
import { SERVER_TIME } from '@/lib/firebase/documents';
import { wishMark } from '@/lib/marks/marks';
import { setBlocked } from '@/lib/people/blocks';
import { setFollowing } from '@/lib/people/follows';
import { deleteComment, postComment, selectComments } from '@/lib/reels/comments';
import type { AppThunk } from '@/lib/store/store';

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

  /** Leaves the device offline, with one entry in its outbox whose write is still on the way. */
  async function stall(device: Device, send: () => unknown) {
    device.link.plan = ['stalled'];
    await Promise.all([send(), device.link.nextStall()]);
    device.store.runtime.outbox.setOnline(false);
    return outboxOf(device)[0];
  }

  test('does not deliver a message that was discarded, and deletes one that got there first', async () => {
    async function chatAfter(landsFirst: boolean) {
      const device = await newDevice();
      const chatId = await addDirectChat(world.ctx, device.uid, (await world.addMember()).id);
      device.store.dispatch(discardMessage(await stall(device, () => say(device, chatId, 'Said in haste'))));
      if (landsFirst) await device.link.landStalled();
      await device.restart();
      await sendEverything(device);
      expect(await device.link.landStalled()).toBe(landsFirst ? 0 : 1);
      return (await stored(messagesPath(chatId))).map(({ status, text }) => [status, text]);
    }
    expect(await Promise.all([false, true].map(chatAfter))).toEqual([[], [['deleted', undefined]]]);
  });

  test('does not post a comment that was discarded', async () => {
    const device = await newDevice();
    const reelId = await addReel(world.ctx, device.uid);
    const { id } = await stall(device, () => device.store.dispatch(postComment(reelId, 'Said in haste')));
    await device.store.dispatch(deleteComment(selectComments(device.store.getState(), reelId, [])[0]));
    await device.restart();
    await sendEverything(device);
    expect(await device.link.landStalled()).toBe(1);
    expect(await world.read(`reelComments/${id}`)).toBeNull();
  });

  describe.each(['in the same run', 'after a restart'])('does not undo a later tap %s', (when) => {
    /** The last tap but one is stalled, and lands after the last. Resolves to the document as it is left. */
    async function leftBy<Wish>(
      wishes: Wish[],
      pathOf: (uid: string) => string,
      tap: (wish: Wish, uid: string) => AppThunk,
    ) {
      const device = await newDevice();
      for (const [index, wish] of wishes.entries()) {
        const send = () => device.store.dispatch(tap(wish, device.uid));
        if (index === wishes.length - 2) {
          await stall(device, send);
          await (when === 'after a restart' ? device.restart() : device.store.runtime.outbox.setOnline(true));
        } else send();
        await sendEverything(device);
      }
      // Nothing is left running that could put it right.
      device.store.runtime.outbox.stop();
      expect(await device.link.landStalled()).toBe(1);
      return world.read(pathOf(device.uid));
    }

    test('of a like, repost, follow, block or vote', async () => {
      const other = await world.addMember();
      const id = await addChirp(world.ctx, { authorId: other.id, text: 'Otters' });
      await world.db.doc(`chirps/${id}`).update({ isReport: true });
      const mark = (path: string, fields) => wishMark({ path, fields: fields || null, failure: 'Couldn’t.' });
      const switches: [(uid: string) => string, (on: boolean, uid: string) => AppThunk][] = [
        [
          (uid) => likePath(uid, id),
          (on, userId) => mark(likePath(userId, id), on && { userId, targetType: 'chirp', targetId: id }),
        ],
        [
          (uid) => repostPath(uid, id),
          (on, authorId) => mark(repostPath(authorId, id), on && { authorId, repostOfId: id }),
        ],
        [(uid) => followPath(uid, other.id), (on) => setFollowing(other.id, on)],
        [(uid) => blockPath(uid, other.id), (on) => setBlocked(other, on)],
      ];
      const isOnAfter = (last: boolean) =>
        Promise.all(switches.map(async (each) => (await leftBy([last, !last, last], ...each)) !== null));

      const [turnedOn, turnedOff, answer] = await Promise.all([
        isOnAfter(true),
        isOnAfter(false),
        leftBy<Vote>(
          ['confirm', 'dispute', 'confirm'],
          (uid) => votePath(uid, id),
          (vote) => toggleVote(id, vote),
        ),
      ]);
      expect(turnedOn).toEqual([true, true, true, true]);
      expect(turnedOff).toEqual([false, false, false, false]);
      expect(answer).toMatchObject({ vote: 'confirm' });
    });
  });

  test('does not undo a later setting or receipt', async () => {
    const { uid, link, store } = await newDevice();
    const { documents } = store.runtime;
    const settings = `notificationSettings/${uid}`;
    const receipt = `${receiptsPath(await addDirectChat(world.ctx, uid, (await world.addMember()).id))}/${uid}`;
    const writes = [
      (on: boolean) => documents.merge(settings, { like: on }),
      (on: boolean) => documents.revise(receipt, () => ({ deliveredTo: SERVER_TIME, read: on ? '1-2;' : '' })),
    ];
    for (const write of writes) {
      await write(true);
      link.plan = ['stalled'];
      await expect(write(false)).rejects.toThrow();
      await write(true);
    }
    // One with nothing to change sends no commit, so it is not a third.
    link.plan = ['stalled'];
    await documents.revise(receipt, () => null);
    expect(await link.landStalled()).toBe(2);
    expect(await Promise.all([settings, receipt].map((path) => world.read(path)))).toMatchObject([
      { like: true },
      { read: '1-2;' },
    ]);
  });
});
