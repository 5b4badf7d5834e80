import { selectLens } from '@/lib/people/lens';
import { routes } from '@/domain/routes';
import type { Stop } from '@/lib/firebase/documents';
import { quoted } from '@/lib/format/quoted';
import { badgesChanged } from '@/lib/store/badgesSlice';
import { selectIsForeground } from '@/lib/store/deviceSlice';
import type { AppThunk } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';

import { selectChatsState } from './chatsSlice';
import { selectIsMuted, selectPersonName, selectUnread, selectUnreadTotal } from './selectors';
import { selectGist } from './preview';

export const keepBadge =
  (): AppThunk<Stop> =>
  (dispatch, getState, { subscribe }) => {
    function update(): void {
      const chats = selectUnreadTotal(getState());
      if (chats !== getState().badges.chats) dispatch(badgesChanged({ chats }));
    }
    update();
    return subscribe(update);
  };

/** Shows a toast for each message that arrives while the app is open, unless its chat is open, or it or its sender is muted. */
export const announceArrivals =
  (): AppThunk<Stop> =>
  (dispatch, getState, { subscribe }) => {
    const announcedTo = new Map<string, number>();
    /** What was already waiting at launch is left to the badge. This is the server's time, not the device's. */
    let newestAtLaunch: number | undefined;

    return subscribe(() => {
      const state = getState();
      const { byId, list, openId } = selectChatsState(state);
      if (list.activity === 'loading') return;
      const conversations = Object.values(byId).map(({ conversation }) => conversation);
      newestAtLaunch ??= Math.max(0, ...conversations.map(({ lastMessageAt }) => lastMessageAt ?? 0));

      for (const { id, name } of conversations) {
        const [message] = selectUnread(state, id);
        const sender = message && selectPersonName(state, message.senderId);
        if (!sender || Math.floor(message.createdAt) <= (announcedTo.get(id) ?? newestAtLaunch)) continue;
        announcedTo.set(id, message.createdAt);
        if (id === openId || selectIsMuted(state, id) || !selectIsForeground(state)) continue;
        if (!selectLens(state)({ authorId: message.senderId })) continue;
        const line = `${sender}${name ? ` in ${name}` : ''}: ${selectGist(state, message)}`;
        dispatch(toast(quoted(line), routes.chat(id)));
      }
    });
  };
