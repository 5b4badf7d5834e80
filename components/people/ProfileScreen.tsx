import { muteAction } from '@/components/mutes/muteAction';
import type { ReactElement } from 'react';

import { reportAction } from '@/components/moderation/reportAction';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { openMenu } from '@/components/ui/sheets';
import type { User } from '@/domain/people/user';
import { routes } from '@/domain/routes';
import { selectViewer, selectViewerId } from '@/lib/account/sessionSlice';
import { selectHasBlocked } from '@/lib/people/blocks';
import { useProfile } from '@/lib/people/useProfile';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { sharePath } from '@/lib/store/share';

import { blockAction } from './personActions';
import { ProfileContent } from './ProfileContent';
import { ProfileGate } from './ProfileGate';

function HeaderActions({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const own = useAppSelector(selectViewerId) === user.id;
  const hasBlocked = useAppSelector((state) => selectHasBlocked(state, user.id));
  const share = (): Promise<void> => dispatch(sharePath(routes.profile(user.handle)));
  if (own) {
    return (
      <>
        <IconButton icon="share-variant-outline" label="Share profile" onPress={share} />
        <IconButton icon="cog-outline" label="Settings" href={routes.settings} />
      </>
    );
  }

  const showMenu = (): void =>
    openMenu(`@${user.handle}`, [
      { icon: 'share-variant-outline', title: 'Share profile', whileOpen: share },
      !hasBlocked && dispatch(muteAction({ authorId: user.id })),
      reportAction({ targetType: 'user', targetId: user.id }),
      !hasBlocked && blockAction(dispatch, user),
    ]);
  return <IconButton icon="dots-horizontal" label="More about this account" onPress={showMenu} />;
}

export function ProfileScreen({ handle }: { handle: string }): ReactElement {
  const profile = useProfile(handle);
  const present = profile.user?.deleted ? null : profile.user;
  const title = `@${present?.handle ?? profile.handle}`;
  return (
    <Page title={present ? `${present.displayName} (${title})` : title}>
      <PageHeader title={title}>{present && <HeaderActions user={present} />}</PageHeader>
      <ProfileGate profile={profile}>{(user) => <ProfileContent key={user.id} user={user} />}</ProfileGate>
    </Page>
  );
}

export function OwnProfileScreen(): ReactElement {
  const viewer = useAppSelector(selectViewer);
  return (
    <Page tab title="Profile">
      <PageHeader tab title="Profile">
        {viewer && <HeaderActions user={viewer} />}
      </PageHeader>
      {viewer && <ProfileContent user={viewer} />}
    </Page>
  );
}
