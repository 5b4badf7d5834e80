import { muteAction } from '@/components/mutes/muteAction';
import { openShareToChat } from '@/components/chat/openShareToChat';
import { reportAction } from '@/components/moderation/reportAction';
import { blockAction } from '@/components/people/personActions';
import { askToConfirm, openMenu, type SheetAction } from '@/components/ui/sheets';
import { type Reel, reelSubject } from '@/domain/reels/reel';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { shareVideo } from '@/lib/device/shareVideo';
import { deleteReel } from '@/lib/reels/reels';
import { selectUser } from '@/lib/store/entities';
import { sharePath } from '@/lib/store/share';
import type { AppThunk } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';

/** Resolves to whether the Reel is now deleted. */
export const askToDeleteReel =
  (id: string): AppThunk<Promise<boolean>> =>
  async (dispatch) => {
    const question = {
      title: 'Delete this Reel?',
      message: 'This can’t be undone.',
      confirm: 'Delete',
      destructive: true,
    };
    return (await askToConfirm(question)) && dispatch(attempt(deleteReel(id), 'Reel deleted'));
  };

export const openReelMenu =
  (reel: Reel, playback: SheetAction): AppThunk =>
  (dispatch, getState) => {
    const { id, authorId } = reel;
    const own = authorId === selectViewerId(getState());
    const other = own ? undefined : selectUser(getState(), authorId);
    openMenu('Reel', [
      playback,
      dispatch(muteAction(reelSubject(reel))),
      own
        ? {
            icon: 'trash-can-outline',
            title: 'Delete Reel',
            destructive: true,
            onPress: () => dispatch(askToDeleteReel(id)),
          }
        : reportAction({ targetType: 'reel', targetId: id }),
      other && blockAction(dispatch, other),
    ]);
  };

export const openReelShareMenu =
  ({ id, videoKey }: Reel): AppThunk =>
  (dispatch, _getState, { media }) => {
    const sendVideo = async (): Promise<void> =>
      media && videoKey ? shareVideo?.(await media.urlFor(videoKey)) : undefined;
    openMenu('Share', [
      { icon: 'send-outline', title: 'Share to chat', onPress: () => openShareToChat({ reelId: id }) },
      { icon: 'link-variant', title: 'Share link', whileOpen: () => dispatch(sharePath(routes.reel(id))) },
      shareVideo && { icon: 'export-variant', title: 'Share the video', whileOpen: () => dispatch(attempt(sendVideo)) },
    ]);
  };
