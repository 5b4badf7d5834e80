import type { Subject } from '@/domain/people/lens';
import { selectMuteFinder } from '@/lib/mutes/mutes';
import { isGroupEvent, type Message } from '@/domain/chat/message';
import { eventLine, summaryOf } from '@/domain/chat/wording';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { counted } from '@/lib/format/count';
import { selectUser } from '@/lib/store/entities';
import type { RootState } from '@/lib/store/store';

import { selectConversation, selectPeerId, selectPersonName } from './selectors';
import { selectThread } from './thread';
import { oneLine } from './wording';

export function selectEventLine(state: RootState, message: Message): string {
  return eventLine(message, selectViewerId(state), (id) => selectPersonName(state, id) || '…');
}

/** A message as mutes see it. Once it is withdrawn there is nothing to fold away. */
export function messageSubject({ status, senderId, text }: Message): Subject {
  return status === 'sent' ? { authorId: senderId, text } : {};
}

/** A message in a line, for outside its chat. */
export function selectGist(state: RootState, message: Message): string {
  return selectMuteFinder(state)(messageSubject(message)).length > 0 ? 'Muted message' : oneLine(summaryOf(message));
}

/** A chat's last message, as its row in the list shows it. */
export function selectPreview(state: RootState, chatId: string): string {
  const message = selectThread(state, chatId).at(-1)?.message;
  if (!message) return '';
  if (isGroupEvent(message.kind)) return selectEventLine(state, message);
  const { senderId } = message;
  const sender = senderId === selectViewerId(state) ? 'You' : selectPersonName(state, senderId);
  const prefix = sender && senderId !== selectPeerId(state, chatId) ? `${sender}: ` : '';
  return prefix + selectGist(state, message);
}

/** "@ada", or "4 members". */
export function selectChatSubtitle(state: RootState, chatId: string): string {
  const peerId = selectPeerId(state, chatId);
  if (!peerId) return counted(selectConversation(state, chatId)?.memberIds.length ?? 0, 'member');
  const peer = selectUser(state, peerId);
  return peer && !peer.deleted ? `@${peer.handle}` : '';
}
