import type { Conversation } from '@/domain/chat/conversation';
import { type Message } from '@/domain/chat/message';
import { newestFirst } from '@/domain/order';
import { Refusal } from '@/domain/refusal';
import type { Documents, Fields, QuerySpec, StoredTime } from '@/lib/firebase/documents';

import { aUser } from './samples';

const EPOCH = Date.UTC(2026, 5, 1, 12);

export const aGroup = (fields: Partial<Conversation> = {}): Conversation => ({
  id: 'crew',
  type: 'group',
  name: 'Weir crew',
  adminId: 'viewer',
  memberIds: ['viewer', 'ada', 'ben'],
  joinedAt: { viewer: 0, ada: 0, ben: 0 },
  lastMessageAt: EPOCH,
  revision: 0,
  revisedId: null,
  ...fields,
});

/** The nth message of the group, a little over a second after the one before. */
export const aMessage = (n: number, fields: Partial<Message> = {}): Message => ({
  id: `m${n}`,
  conversationId: 'crew',
  senderId: 'ada',
  kind: 'text',
  text: `Message ${n}`,
  status: 'sent',
  createdAt: EPOCH + n * 1500.125,
  ...fields,
});

/** One group on a pretend Firestore, which answers the app's queries and tells its listeners of each change. */
export function pretendGroup() {
  let conversation = aGroup();
  let messages: Message[] = [];
  const others = new Map<string, Fields>();
  const listeners = new Set<() => void>();
  const timeOf = (value: unknown) => (value as StoredTime).storedTime as number;

  function requireMember() {
    if (!conversation.memberIds.includes('viewer')) throw new Refusal('permission-denied', 'Refused.');
  }

  function get(path: string) {
    const [collection, id, part, partId] = path.split('/');
    if (collection === 'users') return aUser(id);
    requireMember();
    if (!part) return conversation;
    return (part === 'messages' ? messages.find((message) => message.id === partId) : others.get(path)) ?? null;
  }

  function list({ collection, where, startAfter, limit }: QuerySpec) {
    if (collection === 'conversations') return conversation.memberIds.includes('viewer') ? [conversation] : [];
    if (!collection.endsWith('messages'))
      return [...others].flatMap(([path, doc]) => (path.startsWith(collection) ? [doc] : []));
    requireMember();
    const [from, before] = [timeOf(where![0][2]), startAfter ? timeOf(startAfter[0]) : Infinity];
    return messages.filter(({ createdAt }) => createdAt >= from && createdAt < before).slice(0, limit);
  }

  function listen(read: () => unknown, emit: (value: never) => void, fail?: (error: unknown) => void) {
    let last: string | undefined;
    function check() {
      if (!listeners.has(check)) return;
      try {
        const [previous, value] = [last, read()];
        last = JSON.stringify(value);
        if (last !== previous) emit(value as never);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        fail?.(error);
      }
    }
    listeners.add(check);
    void Promise.resolve().then(check);
    return () => void listeners.delete(check);
  }

  function change(fields: Partial<Conversation> = {}) {
    conversation = { ...conversation, ...fields };
    [...listeners].forEach((check) => check());
  }

  function say(count: number, fields: Partial<Message> = {}) {
    const added = Array.from({ length: count }, (_, i) => aMessage(messages.length + i + 1, fields));
    messages = [...messages, ...added].sort(newestFirst);
    change({ lastMessageAt: Math.floor(messages[0].createdAt) });
  }

  function put(path: string, fields: Fields) {
    others.set(path, { ...fields, id: path.split('/').at(-1) });
    change();
  }

  const documents = {
    get: jest.fn(async (path) => get(path)),
    list: jest.fn(async (query) => list(query)),
    watch: (path, emit, fail) => listen(() => get(path), emit, fail),
    watchList: (query, emit, fail) => listen(() => list(query), emit, fail),
    merge: jest.fn(async (path, fields) => put(path, { ...fields, deliveredTo: fields.deliveredTo?.storedTime })),
    createOnce: jest.fn(async (path: string, { createdAt, ...fields }) => {
      if (!path.includes('/messages/')) put(path, fields);
      else if (!get(path)) say(1, { ...fields, id: path.split('/').at(-1) });
    }),
  } satisfies Partial<Record<keyof Documents, unknown>> & Pick<Documents, 'watch' | 'watchList'>;

  return {
    documents: documents as typeof documents & Partial<Documents>,
    change,
    say,
    put,
    texts: () => messages.map(({ text }) => text).reverse(),
    withdraw(...ids: string[]) {
      messages = messages.map((each) =>
        ids.includes(each.id) ? { ...each, status: 'deleted', text: undefined } : each,
      );
      change({ revision: conversation.revision + ids.length, revisedId: ids.at(-1) });
    },
  };
}
