import { openShareToChat } from '@/components/chat/openShareToChat';
import { correctionAction } from '@/components/events/amendActions';
import { reportAction } from '@/components/moderation/reportAction';
import { muteAction } from '@/components/mutes/muteAction';
import { blockAction } from '@/components/people/personActions';
import { askToConfirm, openMenu, type SheetAction } from '@/components/ui/sheets';
import type { Chirp } from '@/domain/chirps/chirp';
import { chirpSubject } from '@/domain/chirps/subject';
import type { User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { deleteChirp } from '@/lib/chirps/posting';
import { selectIsFollowing, setFollowing } from '@/lib/people/follows';
import { selectUser } from '@/lib/store/entities';
import { copyPath, copyText } from '@/lib/store/share';
import type { AppDispatch, AppThunk } from '@/lib/store/store';
import { toast } from '@/lib/store/toastsSlice';

function deleteAction(dispatch: AppDispatch, chirpId: string): SheetAction {
  async function askAndDelete(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Delete this Chirp?',
      message: 'This can’t be undone. Replies to it will stay.',
      confirm: 'Delete',
      destructive: true,
    });
    if (confirmed) dispatch(deleteChirp(chirpId));
  }
  return { icon: 'trash-can-outline', title: 'Delete Chirp', destructive: true, onPress: askAndDelete };
}

function followAction(dispatch: AppDispatch, { id, handle }: User, following: boolean): SheetAction {
  return {
    icon: following ? 'account-minus-outline' : 'account-plus-outline',
    title: `${following ? 'Unfollow' : 'Follow'} @${handle}`,
    onPress() {
      dispatch(toast(`${following ? 'Unfollowed' : 'Following'} @${handle}`));
      dispatch(setFollowing(id, !following));
    },
  };
}

/** A thunk, so that a row subscribes to nothing that only its menu needs. */
export const openChirpMenu =
  (chirp: Chirp, extras: readonly SheetAction[] = []): AppThunk =>
  (dispatch, getState) => {
    const { id, authorId, text } = chirp;
    const own = authorId === selectViewerId(getState());
    const other = own ? undefined : selectUser(getState(), authorId);
    openMenu('Chirp', [
      ...extras,
      other && followAction(dispatch, other, selectIsFollowing(getState(), authorId)),
      { icon: 'content-copy', title: 'Copy text', onPress: () => dispatch(copyText(text, 'Text copied')) },
      own ? correctionAction(chirp) : dispatch(muteAction(chirpSubject(chirp))),
      own ? deleteAction(dispatch, id) : reportAction({ targetType: 'chirp', targetId: id }),
      other && blockAction(dispatch, other),
    ]);
  };

export function openShareMenu(dispatch: AppDispatch, chirpId: string): void {
  openMenu('Share', [
    { icon: 'send-outline', title: 'Share to chat', onPress: () => openShareToChat({ chirpId }) },
    { icon: 'link-variant', title: 'Copy link', onPress: () => dispatch(copyPath(routes.chirp(chirpId))) },
  ]);
}
