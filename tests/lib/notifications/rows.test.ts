import fc from 'fast-check';

import { type Notification, NOTIFICATIONS_PAGE_SIZE } from '@/domain/notifications/notification';
import type { Lens } from '@/domain/people/lens';
import { groupEntries } from '@/lib/notifications/rows';
import { withNewestPage } from '@/lib/store/useLivePages';
import { aChirp, aCluster, aUser } from '@/tests/support/samples';

import { anEntry } from './samples';

const day = (date: number) => Date.UTC(2027, 0, date, 23, 59);
const entities = {
  users: { gone: aUser('gone', { deleted: true }) },
  chirps: {
    c1: aChirp('c1'),
    hid: aChirp('hid', { status: 'hidden', text: '' }),
    rude: aChirp('rude', { text: 'spoiler' }),
  },
  clusters: { old: aCluster('old', { mergedInto: 'new' }), new: aCluster('new') },
  reels: {},
};
const rows = (entries: Notification[], lens: Lens = () => true) =>
  groupEntries(entries, entities, lens, day(10)).map(({ heading, entries: held }) => [
    heading,
    held.map(({ id }) => id).join(''),
  ]);
const today = (id: string, fields: Partial<Notification> = {}) => anEntry(id, { createdAt: day(10), ...fields });

it('groups likes of one Chirp, and merged stories, within each period', () => {
  const breaking = { type: 'breaking', targetType: 'cluster', actorId: null } as const;
  expect(
    rows([
      today('a'),
      today('b', { type: 'repost' }),
      today('c', { actorId: 'ben' }),
      today('d', { ...breaking, targetId: 'new' }),
      today('e', { ...breaking, targetId: 'old' }),
      anEntry('f', { createdAt: day(9) }),
      anEntry('g', { createdAt: day(4) }),
      anEntry('h', { createdAt: day(3) }),
    ]),
  ).toEqual([
    ['Today', 'ac'],
    [null, 'b'],
    [null, 'de'],
    ['Yesterday', 'f'],
    ['This week', 'g'],
    ['Earlier', 'h'],
  ]);
});

it('drops what is blocked, muted, hidden, deleted or unknown, but not a moderator’s word on it', () => {
  const entries = [
    today('a', { actorId: 'troll' }),
    today('b', { type: 'reply', targetId: 'rude' }),
    today('c', { type: 'mention', targetId: 'hid' }),
    today('d', { actorId: 'gone' }),
    today('e', { type: 'fromTheFuture' as never }),
    today('f', { type: 'hidden', actorId: null, targetId: 'hid' }),
  ];
  expect(rows(entries, ({ authorId, text }) => authorId !== 'troll' && !text?.includes('spoiler'))).toEqual([
    ['Today', 'f'],
  ]);
});

it('leaves no hole, however many entries arrive between two looks', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 * NOTIFICATIONS_PAGE_SIZE), { minLength: 1 }), (arrivals) => {
      const all: Notification[] = [];
      let held: ReturnType<typeof withNewestPage<Notification>> | null = null;
      for (const count of arrivals) {
        for (let n = 0; n < count; n++) all.unshift(anEntry(`e${all.length}`, { createdAt: all.length }));
        held = withNewestPage(held, {
          items: all.slice(0, NOTIFICATIONS_PAGE_SIZE),
          cursor: all[NOTIFICATIONS_PAGE_SIZE - 1] ?? null,
        });
      }
      const older = held!.cursor ? all.slice(all.indexOf(held!.cursor) + 1) : [];
      expect([...held!.items, ...older].map(({ id }) => id).join()).toBe(all.map(({ id }) => id).join());
    }),
  );
});
