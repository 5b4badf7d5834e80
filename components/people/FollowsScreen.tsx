import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { FollowSide } from '@/domain/people/calls';
import type { User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { followsLoader } from '@/lib/people/lists';
import { useProfile } from '@/lib/people/useProfile';
import { usePages } from '@/lib/store/usePages';

import { PeopleList } from './PeopleList';
import { ProfileGate } from './ProfileGate';

const WORDING = {
  followers: {
    title: 'Followers',
    none: 'No followers yet',
    later: (handle: string) => `People who follow @${handle} show here.`,
  },
  following: {
    title: 'Following',
    none: 'Not following anyone yet',
    later: (handle: string) => `Accounts that @${handle} follows show here.`,
  },
};

function Follows({ user, side }: { user: User; side: FollowSide }): ReactElement {
  const pages = usePages(useMemo(() => followsLoader(user.id, side), [side, user.id]));
  const empty = (
    <EmptyState icon="account-multiple-outline" title={WORDING[side].none} message={WORDING[side].later(user.handle)}>
      <Button small look="quiet" icon="magnify" title="Find people" href={routes.search()} />
    </EmptyState>
  );
  return <PeopleList pages={pages} empty={empty} />;
}

export function FollowsScreen({ handle, side }: { handle: string; side: FollowSide }): ReactElement {
  const profile = useProfile(handle);
  const { title } = WORDING[side];
  return (
    <Page title={`${title} · @${profile.handle}`}>
      <PageHeader title={title} subtitle={`@${profile.handle}`} backTo={routes.profile(profile.handle)} />
      <ProfileGate profile={profile} skeleton={<RowsSkeleton lines={1} />}>
        {(user) => <Follows user={user} side={side} />}
      </ProfileGate>
    </Page>
  );
}
