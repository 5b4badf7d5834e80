import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { useMediaUrl } from '@/lib/media/useMediaUrl';
import { useUser } from '@/lib/people/useUser';

export const UserAvatar = memo(function UserAvatar({ userId, size }: { userId: string; size?: number }): ReactElement {
  const user = useUser(userId);
  const shown = user?.deleted ? undefined : user;
  return <Avatar name={shown?.displayName ?? ''} uri={useMediaUrl(shown?.photoKey)} size={size} />;
});
