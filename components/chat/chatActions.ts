import { askToConfirm, type SheetAction } from '@/components/ui/sheets';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { removeFromGroup } from '@/lib/chat/conversations';
import { setChatMuted } from '@/lib/chat/mutes';
import { selectChatTitle } from '@/lib/chat/selectors';
import { goTo } from '@/lib/device/navigation';
import type { AppDispatch, AppThunk } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';

export function muteChatAction(dispatch: AppDispatch, chatId: string, muted: boolean): SheetAction {
  return {
    icon: muted ? 'bell-outline' : 'bell-off-outline',
    title: muted ? 'Unmute chat' : 'Mute chat',
    onPress: () => dispatch(setChatMuted(chatId, !muted)),
  };
}

export const askToLeave =
  (chatId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const title = selectChatTitle(getState(), chatId);
    const confirmed = await askToConfirm({
      title: `Leave “${title}”?`,
      message: 'You’ll no longer see its messages, and only its admin can add you again.',
      confirm: 'Leave',
      destructive: true,
    });
    const leave = removeFromGroup(chatId, selectViewerId(getState()));
    if (confirmed && (await dispatch(attempt(leave, `You left “${title}”`)))) goTo(routes.chats);
  };
