import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { DELETED_USER_NAME, type User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { selectHasBlocked, selectIsBlocked, selectIsUnblocking } from '@/lib/people/blocks';
import type { Profile } from '@/lib/people/useProfile';
import { useAppSelector } from '@/lib/store/hooks';

import { UnblockButton } from './UnblockButton';

const PROFILE_SKELETON = (
  <Skeleton>
    <View className="gap-3 px-4">
      <Bone className="h-60 rounded-2xl" />
      <Bone className="h-[68px] rounded-2xl" />
      <Bone className="h-11 rounded-xl" />
    </View>
  </Skeleton>
);

interface ProfileGateProps {
  profile: Profile;
  skeleton?: ReactElement;
  children(user: User): ReactElement;
}

/** Draws a person's page if the viewer may see it, and otherwise says why not. */
export function ProfileGate({ profile, skeleton = PROFILE_SKELETON, children }: ProfileGateProps): ReactElement {
  const { handle, user, confirmed, error, retry } = profile;
  const id = user?.id ?? '';
  const blocked = useAppSelector((state) => selectIsBlocked(state, id));
  const ownBlock = useAppSelector((state) => selectHasBlocked(state, id) || selectIsUnblocking(state, id));

  if (user === undefined) return error ? <LoadFailure message={error} onRetry={retry} /> : skeleton;
  if (user === null) {
    return (
      <EmptyState
        icon="account-question-outline"
        title="Nobody has this handle"
        message="They may have changed it, or left Wrenwire."
      >
        <Button small look="quiet" icon="magnify" title="Search people" href={routes.search(`@${handle}`)} />
      </EmptyState>
    );
  }
  if (user.deleted) {
    return (
      <EmptyState
        icon="account-off-outline"
        color="soft"
        title={DELETED_USER_NAME}
        message="This account no longer exists."
      />
    );
  }
  if (!blocked) return children(user);
  if (ownBlock) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        color="bad"
        title={`You blocked @${user.handle}`}
        message="You don’t see each other’s posts, and can’t follow or message each other."
      >
        <UnblockButton userId={id} />
      </EmptyState>
    );
  }
  if (!confirmed && !error) return skeleton;
  return (
    <EmptyState
      icon="account-lock-outline"
      color="soft"
      title="This account isn’t available"
      message={`You can’t see posts from @${user.handle}, or follow or message them.`}
    />
  );
}
