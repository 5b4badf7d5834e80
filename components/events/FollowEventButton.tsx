import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { NewsCluster } from '@/domain/news/news';
import { routes } from '@/domain/routes';
import { followEvent, selectFollowsEvent, unfollowEvent } from '@/lib/events/follows';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { toast } from '@/lib/store/toastsSlice';

/** `explains` says what following does, and where the follows are listed. */
export function FollowEventButton({ event, explains }: { event: NewsCluster; explains?: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const following = useAppSelector((state) => selectFollowsEvent(state, event));

  function toggle(): void {
    dispatch(following ? unfollowEvent(event) : followEvent(event));
    if (explains && !following) dispatch(toast('Added to your followed events', routes.followedEvents));
  }

  return (
    <Button
      small
      title={following ? 'Unfollow' : 'Follow'}
      label={following ? 'Unfollow this event' : 'Follow this event'}
      icon={following ? 'bell-off-outline' : 'bell-plus-outline'}
      look={following ? 'quiet' : 'main'}
      onPress={toggle}
    />
  );
}
