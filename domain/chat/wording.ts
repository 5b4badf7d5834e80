import { isGroupEvent, type Message, type SentKind } from './message';

const KIND_NAMES: Record<Exclude<SentKind, 'text'>, string> = {
  image: 'Photo',
  video: 'Video',
  voice: 'Voice message',
  chirpShare: 'Shared a Chirp',
  reelShare: 'Shared a Reel',
};

const WITHDRAWN: Record<Exclude<Message['status'], 'sent'>, string> = {
  deleted: 'Message deleted',
  hidden: 'Hidden by a moderator',
  rejected: 'Not delivered: too large or incomplete',
};

/** What a message says, or what stands for it where there is only room for words. */
export function summaryOf({ kind, status, text = '' }: Pick<Message, 'kind' | 'status' | 'text'>): string {
  if (status !== 'sent') return WITHDRAWN[status];
  return kind === 'text' || isGroupEvent(kind) ? text : KIND_NAMES[kind];
}

/** "Ada", "Ada and Ben", "Ada and 2 others". */
function listOfNames([first = '', ...rest]: readonly string[]): string {
  if (rest.length === 0) return first;
  return `${first} and ${rest.length === 1 ? rest[0] : `${rest.length} others`}`;
}

export function typingLine(names: readonly string[]): string {
  return names.length === 0 ? '' : `${listOfNames(names)} ${names.length === 1 ? 'is' : 'are'} typing…`;
}

/** A change to a group, as a sentence for `viewerId`. */
export function eventLine(message: Message, viewerId: string, nameOf: (userId: string) => string): string {
  const actor = message.senderId === viewerId ? 'You' : nameOf(message.senderId);
  const subjects = listOfNames((message.subjectIds ?? []).map((id) => (id === viewerId ? 'you' : nameOf(id))));
  if (message.kind === 'created') return `${actor} created “${message.text}”`;
  if (message.kind === 'renamed') return `${actor} renamed the group “${message.text}”`;
  return message.kind === 'left' ? `${actor} left` : `${actor} ${message.kind} ${subjects}`;
}
