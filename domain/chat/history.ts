import { newestFirst } from '@/domain/order';

import { type Message, MESSAGE_PAGE } from './message';

/** What a device holds of a chat: a run of messages, newest first, with none missing in between. */
export interface History {
  messages: Message[];
  /** Whether the run goes back to when the person joined. */
  reachedStart: boolean;
}

function union(held: Message[], page: Message[]): Message[] {
  const byId = new Map(held.map((message) => [message.id, message]));
  // Only a change of status alters a message. The rest keep their identity, so that their rows don't draw again.
  for (const message of page) if (byId.get(message.id)?.status !== message.status) byId.set(message.id, message);
  return [...byId.values()].sort(newestFirst);
}

/**
 * Takes in a page of the newest messages. One that has none in common with the run may have a gap behind it, so the run
 * starts again from that page, and paging back fetches the rest.
 */
export function withNewest(held: History | null, page: Message[]): History {
  const oldest = page[MESSAGE_PAGE - 1];
  if (!held) return { messages: page, reachedStart: !oldest };
  const isHeld = ({ id }: Message): boolean => held.messages.some((message) => message.id === id);
  if (page.some(isHeld)) return { ...held, messages: union(held.messages, page) };
  const [newest, newestHeld] = [page[0], held.messages[0]];
  const isLate = !newest || (newestHeld !== undefined && newestFirst(newestHeld, newest) < 0);
  return isLate ? held : { messages: page, reachedStart: !oldest && !newestHeld };
}

/** Takes in the page from before `beforeId`, unless the run has started again since it was asked for. */
export function withOlder(held: History, beforeId: string, page: Message[]): History {
  if (held.messages.at(-1)?.id !== beforeId) return held;
  return { messages: [...held.messages, ...page], reachedStart: page.length < MESSAGE_PAGE };
}

export function withRevised(held: History, revised: Message): History {
  return { ...held, messages: held.messages.map((message) => (message.id === revised.id ? revised : message)) };
}
