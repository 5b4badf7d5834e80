import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectIsBlocked } from '@/lib/people/blocks';
import { selectIsFollowing, setFollowing } from '@/lib/people/follows';
import { useUser } from '@/lib/people/users';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

/** Draws nothing for someone who cannot be followed: the viewer, a deleted account, or across a block. */
export function FollowButton({ userId, className }: { userId: string; className?: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useUser(userId);
  const following = useAppSelector((state) => selectIsFollowing(state, userId));
  const barred = useAppSelector((state) => selectViewerId(state) === userId || selectIsBlocked(state, userId));
  if (!user || user.deleted || barred) return null;

  const title = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      small
      title={title}
      label={`${title} @${user.handle}`}
      look={following ? 'quiet' : 'main'}
      className={className}
      onPress={() => dispatch(setFollowing(userId, !following))}
    />
  );
}
