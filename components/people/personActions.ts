import { askToConfirm, type SheetAction } from '@/components/ui/sheets';
import type { User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { setBlocked } from '@/lib/people/blocks';
import type { AppDispatch } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';

/** The "Block" row of any menu. */
export function blockAction(dispatch: AppDispatch, user: Pick<User, 'id' | 'handle'>): SheetAction {
  async function block(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Block @${user.handle}?`,
      message:
        'You won’t see each other’s posts, and neither of you can follow, reply to or message the other. They aren’t notified.',
      confirm: 'Block',
      destructive: true,
    });
    if (!confirmed) return;
    dispatch(setBlocked(user, true));
    dispatch(toast(`Blocked @${user.handle}`, routes.blocked));
  }
  return { icon: 'account-cancel-outline', title: `Block @${user.handle}`, destructive: true, onPress: block };
}
