import type { Firestore } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { type Conversation, messagesPath, peerIn } from '@/domain/chat/conversation';
import { type Message, refOf } from '@/domain/chat/message';
import { fromStored } from '@/domain/stored';
import { deleteMatching, inPages, readDoc } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/core/feature';

import { dropMember, memberStatePaths } from './groups';
import { markDeleted, WITHHELD } from './revisions';

/** A direct chat stays with the other person, until they are gone too. */
async function abandonDirectChat(db: Firestore, chat: Conversation, uid: string): Promise<void> {
  await Promise.all(memberStatePaths(chat.id, uid).map((path) => db.doc(path).delete()));
  const peer = await readDoc<Standing>(db, `accounts/${peerIn(chat, uid)}`);
  if (peer?.state === 'deleted') await db.recursiveDelete(db.collection(messagesPath(chat.id)));
}

/** Text that was delivered stays with its recipients. Photos, videos and voice messages go. */
export async function eraseChats(ctx: ServerContext, uid: string): Promise<void> {
  const { db } = ctx;
  for await (const page of inPages(db.collectionGroup('messages').where('senderId', '==', uid))) {
    const withFiles = page.map(fromStored<Message>).filter(({ mediaKey }) => mediaKey);
    for (const message of withFiles) await markDeleted(ctx, refOf(message));
  }
  await deleteMatching(db.collection(WITHHELD).where('senderId', '==', uid));

  for await (const page of inPages(db.collection('conversations').where('memberIds', 'array-contains', uid))) {
    for (const chat of page.map(fromStored<Conversation>)) {
      await (chat.type === 'group' ? dropMember(db, chat.id, uid, uid) : abandonDirectChat(db, chat, uid));
    }
  }
}
