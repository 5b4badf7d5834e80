import { muteAction } from '@/components/mutes/muteAction';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkedText } from '@/components/chirps/LinkedText';
import { reportAction } from '@/components/moderation/reportAction';
import { blockAction } from '@/components/people/personActions';
import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Age } from '@/components/shell/Age';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { openMenu } from '@/components/ui/sheets';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { useLike } from '@/lib/chirps/likes';
import { compactCount, counted } from '@/lib/format/count';
import { useUser } from '@/lib/people/useUser';
import { deleteComment, type ShownComment } from '@/lib/reels/comments';
import { selectUser } from '@/lib/store/entities';
import { useAppDispatch } from '@/lib/store/hooks';
import { copyText } from '@/lib/store/share';
import type { AppThunk } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';

const DELIVERY_NOTES = {
  sending: 'Sending…',
  failed: 'Not sent. Try again from its menu.',
  refused: 'Not posted. You can’t comment on this Reel now.',
};

interface CommentRowProps {
  comment: ShownComment;
  reelAuthorId: string;
}

const openCommentMenu =
  ({ comment, reelAuthorId }: CommentRowProps): AppThunk =>
  (dispatch, getState, { outbox }) => {
    const viewerId = selectViewerId(getState());
    const other = comment.authorId === viewerId ? undefined : selectUser(getState(), comment.authorId);
    openMenu('Comment', [
      comment.delivery === 'failed' && {
        icon: 'refresh',
        title: 'Try again',
        onPress: () => outbox.retry(comment.id),
      },
      {
        icon: 'content-copy',
        title: 'Copy text',
        onPress: () => dispatch(copyText(comment.text, 'Text copied')),
      },
      [comment.authorId, reelAuthorId].includes(viewerId) && {
        icon: 'trash-can-outline',
        title: 'Delete comment',
        destructive: true,
        onPress: () => dispatch(attempt(deleteComment(comment), 'Comment deleted')),
      },
      dispatch(muteAction(comment)),
      other && reportAction({ targetType: 'comment', targetId: comment.id }),
      other && blockAction(dispatch, other),
    ]);
  };

export function CommentRow(props: CommentRowProps): ReactElement {
  const { id, authorId, text, likeCount, createdAt, delivery } = props.comment;
  const dispatch = useAppDispatch();
  const author = useUser(authorId);
  const { liked, count, toggle } = useLike('comment', id, likeCount);
  return (
    <View testID="comment" className="flex-row items-start py-1.5 pl-3 pr-2">
      <Tap
        href={author && routes.profile(author.handle)}
        label={`@${author?.handle}`}
        className="h-11 w-11 items-center justify-center rounded-full"
      >
        <UserAvatar userId={authorId} size={32} />
      </Tap>
      <View className="flex-1 gap-0.5 pl-1.5 pt-1">
        <View className="flex-row items-center gap-1.5">
          <UserName userId={authorId} variant="small" />
          <Age time={createdAt} />
        </View>
        <LinkedText text={text} variant="row" />
        {delivery && (
          <Txt variant="meta" color={delivery === 'sending' ? 'faint' : 'bad'}>
            {DELIVERY_NOTES[delivery]}
          </Txt>
        )}
      </View>
      {!delivery && (
        <Tap
          label={`${liked ? 'Unlike' : 'Like'} comment, ${counted(count, 'like')}`}
          feel="medium"
          onPress={toggle}
          className="min-h-11 min-w-11 items-center justify-center rounded-xl"
        >
          <Icon name={liked ? 'heart' : 'heart-outline'} color={liked ? 'heart' : 'faint'} size={18} />
          {count > 0 && (
            <Txt variant="meta" color={liked ? 'heart' : 'faint'}>
              {compactCount(count)}
            </Txt>
          )}
        </Tap>
      )}
      {delivery !== 'sending' && (
        <IconButton
          icon="dots-horizontal"
          label="More about this comment"
          color="faint"
          size={18}
          onPress={() => dispatch(openCommentMenu(props))}
        />
      )}
    </View>
  );
}
