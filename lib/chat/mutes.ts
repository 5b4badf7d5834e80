import { type ChatMute, chatMutePath } from '@/domain/chat/conversation';
import { selectViewerId } from '@/lib/account/sessionSlice';
import type { Stop } from '@/lib/firebase/documents';
import { wishMark } from '@/lib/marks/marks';
import { markWritten } from '@/lib/marks/marksSlice';
import type { AppThunk } from '@/lib/store/store';

export const setChatMuted =
  (conversationId: string, muted: boolean): AppThunk =>
  (dispatch, getState) => {
    const userId = selectViewerId(getState());
    dispatch(
      wishMark({
        path: chatMutePath(userId, conversationId),
        fields: muted ? { userId, conversationId } : null,
        failure: `Couldn’t ${muted ? 'mute' : 'unmute'} that chat.`,
      }),
    );
  };

export const watchChatMutes =
  (uid: string): AppThunk<Stop> =>
  (dispatch, getState, { documents }) =>
    documents.watchList<ChatMute>({ collection: 'chatMutes', where: [['userId', '==', uid]] }, (mutes) => {
      const { marks } = getState();
      const stored = mutes.map(({ conversationId }) => chatMutePath(uid, conversationId));
      const known = Object.keys(marks).filter((path) => path.startsWith(chatMutePath(uid, '')));
      for (const path of new Set([...stored, ...known])) {
        if (marks[path]?.stored !== stored.includes(path)) dispatch(markWritten(path, stored.includes(path)));
      }
    });
