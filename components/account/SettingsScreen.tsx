import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LEGAL_LINKS } from '@/components/legal/legalLinks';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { selectViewer } from '@/lib/account/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { askToSignOut } from './askToSignOut';

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title={title} className="px-1" />
      <Card>{children}</Card>
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const handle = useAppSelector((state) => selectViewer(state)?.handle);
  return (
    <Page title="Settings">
      <PageHeader title="Settings" subtitle={`@${handle}`} backTo={routes.ownProfile} />
      <ScrollView contentContainerClassName="gap-6 px-4 pb-8 pt-2">
        <Group title="You">
          <MenuRow
            icon="account-edit-outline"
            title="Edit profile"
            detail="Photo, name, bio, interests and city"
            href={routes.editProfile}
          />
          <MenuRow
            icon="bell-outline"
            color="alert"
            title="Notifications"
            detail="Choose what reaches you"
            href={routes.notificationSettings}
          />
          <MenuRow
            icon="timeline-clock-outline"
            color="mint"
            title="Followed events"
            detail="Stories you get updates about"
            href={routes.followedEvents}
          />
        </Group>
        <Group title="Safety">
          <MenuRow
            icon="volume-off"
            color="violet"
            title="Mutes"
            detail="Words, hashtags, people and news sources"
            href={routes.mutes}
          />
          <MenuRow icon="account-cancel-outline" color="orange" title="Blocked accounts" href={routes.blocked} />
        </Group>
        <Group title="About">
          {LEGAL_LINKS.map(({ title, icon, href }) => (
            <MenuRow key={href} icon={icon} color="violet" title={title} href={href} />
          ))}
        </Group>
        <Group title="Account">
          <MenuRow
            icon="logout"
            color="soft"
            title="Sign out"
            end={null}
            onPress={() => void dispatch(askToSignOut())}
          />
          <MenuRow icon="delete-outline" color="bad" title="Delete account" href={routes.deleteAccount} />
        </Group>
        <Txt variant="meta" color="faint" className="text-center">
          Wrenwire {Constants.expoConfig?.version} · Town names from GeoNames (CC BY 4.0)
        </Txt>
      </ScrollView>
    </Page>
  );
}
