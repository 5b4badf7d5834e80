import { type Conversation, othersIn, wasMemberAt } from './conversation';
import type { Message } from './message';

/** Past this many ranges the oldest are forgotten, which can understate what was read but never overstate it. */
export const MAX_READ_RANGES = 100;

/** The messages later than `after`, up to and including `upTo`, in whole microseconds of the server's time. */
export type ReadRange = [after: number, upTo: number];

/** One member's progress through a chat, from which the state of each message follows. */
export interface Receipt {
  /** The time of the newest message that reached one of their devices. */
  deliveredTo: number;
  /** What was really on their screen, oldest first. */
  read: ReadRange[];
}

/** `conversations/{conversationId}/receipts/{uid}`. The ranges are text, since rules cannot check a list's items. */
export interface StoredReceipt {
  id: string;
  deliveredTo: number;
  read: string;
}

export type Tick = 'sent' | 'delivered' | 'read';

export const NO_RECEIPT: Receipt = { deliveredTo: 0, read: [] };

const microsOf = ({ createdAt }: Message): number => Math.round(createdAt * 1000);

export function encodeRanges(ranges: readonly ReadRange[]): string {
  return ranges.map(([after, upTo]) => `${after}-${upTo};`).join('');
}

export function decodeReceipt({ deliveredTo, read }: StoredReceipt): Receipt {
  const ranges = [...read.matchAll(/(\d+)-(\d+);/g)].map(([, after, upTo]): ReadRange => [Number(after), Number(upTo)]);
  return { deliveredTo, read: ranges };
}

function joinRanges(ranges: readonly ReadRange[]): ReadRange[] {
  const joined: ReadRange[] = [];
  for (const [after, upTo] of [...ranges].sort(([one], [other]) => one - other)) {
    const last = joined.at(-1);
    if (last && after <= last[1]) last[1] = Math.max(last[1], upTo);
    else joined.push([after, upTo]);
  }
  return joined.slice(-MAX_READ_RANGES);
}

/** Receipts only grow, so those of two devices can be joined in any order. */
export function joinReceipts(one: Receipt, other: Receipt): Receipt {
  return { deliveredTo: Math.max(one.deliveredTo, other.deliveredTo), read: joinRanges([...one.read, ...other.read]) };
}

export function sameReceipt(one: Receipt, other: Receipt): boolean {
  return one.deliveredTo === other.deliveredTo && encodeRanges(one.read) === encodeRanges(other.read);
}

/**
 * The receipt for having seen some of `incoming`, which is newest first. Each range reaches back to the message before,
 * so that the ranges of neighbours join into one.
 */
export function receiptForSeeing(incoming: readonly Message[], seenIds: readonly string[]): Receipt {
  const seen = incoming.filter(({ id }) => seenIds.includes(id));
  const ranges = seen.map((message): ReadRange => {
    const before = incoming.find(({ createdAt }) => createdAt < message.createdAt);
    return [before ? microsOf(before) : microsOf(message) - 1, microsOf(message)];
  });
  return { deliveredTo: seen[0]?.createdAt ?? 0, read: joinRanges(ranges) };
}

/** Rules keep `deliveredTo` out of the future, so no range can mark a message before it exists. */
export function hasRead({ deliveredTo, read }: Receipt, message: Message): boolean {
  const at = microsOf(message);
  return message.createdAt <= deliveredTo && read.some(([after, upTo]) => after < at && at <= upTo);
}

/** Those that came after the last one read. Messages that the person scrolled past don't hold the badge up. */
export function unreadAmong(incoming: readonly Message[], { read }: Receipt): Message[] {
  const readTo = read.at(-1)?.[1] ?? 0;
  return incoming.filter((message) => microsOf(message) > readTo);
}

export function tickFrom(receipt: Receipt | undefined, message: Message): Tick {
  if (!receipt || receipt.deliveredTo < message.createdAt) return 'sent';
  return hasRead(receipt, message) ? 'read' : 'delivered';
}

/** The current members to whom a message went. Someone who joined later can never read it. */
export function recipientsOf(conversation: Conversation, { senderId, createdAt }: Message): string[] {
  return othersIn(conversation, senderId).filter((uid) => wasMemberAt(conversation, uid, createdAt));
}

/** A message has come only as far as its slowest recipient. */
export function tickOf(message: Message, conversation: Conversation, receipts: Record<string, Receipt>): Tick {
  const ticks = recipientsOf(conversation, message).map((uid) => tickFrom(receipts[uid], message));
  if (ticks.length === 0 || ticks.includes('sent')) return 'sent';
  return ticks.includes('delivered') ? 'delivered' : 'read';
}
