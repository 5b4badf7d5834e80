import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsBlocked } from '@/lib/people/blocks';
import { selectIsFollowing, setFollowing } from '@/lib/people/follows';
import { useUser } from '@/lib/people/useUser';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

interface FollowButtonProps {
  userId: string;
  /** For beside a person's content, where Unfollow shows only to undo a Follow. */
  offerOnly?: boolean;
  className?: string;
}

/** Draws nothing for someone who cannot be followed: the viewer, a deleted account, or across a block. */
export function FollowButton({ userId, offerOnly, className }: FollowButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useUser(userId);
  const following = useAppSelector((state) => selectIsFollowing(state, userId));
  const barred = useAppSelector((state) => selectViewerId(state) === userId || selectIsBlocked(state, userId));
  // An id, since a list reuses its rows for other people.
  const [pressedFor, setPressedFor] = useState<string>();
  if (!user || user.deleted || barred) return null;
  if (offerOnly && following && pressedFor !== userId) return null;

  const title = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      small
      title={title}
      label={`${title} @${user.handle}`}
      look={following ? 'quiet' : 'main'}
      className={className}
      onPress={() => {
        setPressedFor(userId);
        dispatch(setFollowing(userId, !following));
      }}
    />
  );
}
