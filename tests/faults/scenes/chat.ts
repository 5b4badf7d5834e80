import { addDirectChat, addGroup, addMessage } from '@/dev/harness/chat';
import { DAY_MS } from '@/domain/time';
import { markHidden } from '@/functions/src/chat/revisions';

import { later, type Scene } from '../support/scene';

let deleted, hidden;

export default {
  async post({ ctx, media }) {
    const conversationId = await addDirectChat(ctx, 'ada', 'bea');
    async function sendPhoto() {
      const photo = { kind: 'image', mediaKey: media.add('ada', 'chat'), aspect: 1 } as const;
      return { conversationId, messageId: await addMessage(ctx, conversationId, 'ada', photo) };
    }
    [deleted, hidden] = await Promise.all([sendPhoto(), sendPhoto(), sendPhoto()]);
    await addMessage(ctx, await addGroup(ctx, 'Weir crew', ['ada', 'bea', 'cyd']), 'cyd', 'At the weir');
  },
  respond: ({ ctx }) => markHidden(ctx, hidden),
  async revise({ call }) {
    for (const message of [deleted, hidden]) await call('ada', 'deleteMessage', message);
  },
  due: { purgeDeletedMessages: later(2 * DAY_MS) },
} satisfies Scene;
