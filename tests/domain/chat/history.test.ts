import fc from 'fast-check';

import { type History, withNewest, withOlder } from '@/domain/chat/history';
import { MESSAGE_PAGE, messageKey, parseMessageKey } from '@/domain/chat/message';
import { newestFirst } from '@/domain/order';
import { aMessage } from '@/tests/support/chatSamples';

const pageUpTo = (newest: number) =>
  Array.from({ length: Math.min(MESSAGE_PAGE, newest) }, (_, i) => aMessage(newest - i));
const numbersIn = ({ messages }: History) => messages.map(({ id }) => Number(id.slice(1)));

function pageBack(held: History) {
  const oldest = numbersIn(held).at(-1)!;
  return withOlder(held, `m${oldest}`, pageUpTo(oldest - 1));
}

test('no mix of absences, late answers and paging leaves a hole or a repeat', () => {
  const step = fc.record({ arrivals: fc.integer({ min: 1, max: 120 }), late: fc.nat(60), pagesBack: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 6 }), (steps) => {
      let held: History | null = null;
      let total = 0;
      for (const { arrivals, late, pagesBack } of steps) {
        total += arrivals;
        held = withNewest(withNewest(held, pageUpTo(total)), pageUpTo(Math.max(0, total - late)));
        if (pagesBack && !held.reachedStart) held = pageBack(held);
        expect(numbersIn(held)).toEqual(held.messages.map((_, i) => total - i));
        if (held.reachedStart) expect(held.messages).toHaveLength(total);
      }
    }),
  );
});

test('an older page is dropped if the run has started again meanwhile', () => {
  const restarted = withNewest(withNewest(null, pageUpTo(100)), pageUpTo(300));
  expect(withOlder(restarted, 'm51', pageUpTo(50))).toBe(restarted);
});

test('messages of the same instant are ordered by id', () => {
  expect([aMessage(1, { id: 'a' }), aMessage(1, { id: 'b' })].sort(newestFirst).map(({ id }) => id)).toEqual([
    'b',
    'a',
  ]);
});

test('a message’s key survives the underscore in a direct chat’s id', () => {
  const ref = { conversationId: 'ada_ben', messageId: 'm1' };
  expect(parseMessageKey(messageKey(ref))).toEqual(ref);
});
