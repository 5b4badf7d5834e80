import fc from 'fast-check';

import {
  decodeReceipt,
  encodeRanges,
  hasRead,
  joinReceipts,
  NO_RECEIPT,
  type Receipt,
  receiptForSeeing,
  tickOf,
} from '@/domain/chat/receipt';
import { aGroup, aMessage } from '@/tests/support/chatSamples';

const incoming = Array.from({ length: 30 }, (_, i) => aMessage(30 - i));
const ids = incoming.map(({ id }) => id);

test('exactly the messages that were on screen are read, in any order and after being stored', () => {
  fc.assert(
    fc.property(fc.array(fc.subarray(ids), { maxLength: 4 }), (screens) => {
      const joined = screens.map((seen) => receiptForSeeing(incoming, seen)).reduce(joinReceipts, NO_RECEIPT);
      const stored = decodeReceipt({ id: 'ben', deliveredTo: joined.deliveredTo, read: encodeRanges(joined.read) });
      for (const message of incoming) expect(hasRead(stored, message)).toBe(screens.flat().includes(message.id));
    }),
  );
});

test('reading a chat one message at a time leaves one range', () => {
  expect(ids.map((id) => receiptForSeeing(incoming, [id])).reduce(joinReceipts).read).toHaveLength(1);
});

test('a range cannot mark a message that had not been delivered', () => {
  expect(hasRead({ deliveredTo: aMessage(1).createdAt, read: [[0, Infinity]] }, aMessage(2))).toBe(false);
});

test('a group’s tick waits for every current member who was there', () => {
  const message = aMessage(5, { senderId: 'viewer' });
  const read = receiptForSeeing([message], [message.id]);
  const delivered: Receipt = { ...read, read: [] };
  expect(tickOf(message, aGroup(), { ada: read })).toBe('sent');
  expect(tickOf(message, aGroup(), { ada: read, ben: delivered })).toBe('delivered');
  expect(tickOf(message, aGroup(), { ada: read, ben: read })).toBe('read');
  expect(tickOf(message, aGroup({ memberIds: ['viewer', 'ada'] }), { ada: read })).toBe('read');
  expect(tickOf(message, aGroup({ joinedAt: { ada: 0, ben: message.createdAt + 1 } }), { ada: read })).toBe('read');
  expect(tickOf(message, aGroup({ memberIds: ['viewer'] }), {})).toBe('sent');
});
