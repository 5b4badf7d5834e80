import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/MenuRow';
import { Page } from '@/components/ui/Page';
import { PageHeader } from '@/components/ui/PageHeader';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { RATE_LIMITS } from '@/domain/limits';
import { isSwitchedOn, NOTIFICATION_SWITCHES, type NotificationSwitch } from '@/domain/notifications/kinds';
import { routes } from '@/domain/routes';
import { useSwitches } from '@/lib/notifications/useSwitches';

import { NOTIFICATION_LOOKS } from './looks';
import { PushStatus } from './PushPermission';

const WORDING: Record<NotificationSwitch, { title: string; detail: string }> = {
  breaking: { title: 'Breaking news', detail: `At most ${RATE_LIMITS.newsPush.max} pushes a day` },
  coverage: { title: 'Events you follow', detail: 'Their pushes share that limit' },
  correction: { title: 'Corrections and all-clears', detail: 'On Chirps you responded to' },
  message: { title: 'Messages', detail: 'In chats you haven’t muted' },
  reply: { title: 'Replies', detail: 'And comments on your Reels' },
  mention: { title: 'Mentions', detail: 'When a Chirp names you' },
  like: { title: 'Likes', detail: 'Of anything you’ve posted' },
  repost: { title: 'Reposts', detail: 'When your Chirp is passed on' },
  follow: { title: 'New followers', detail: 'When someone follows you' },
};

function Switches(): ReactElement {
  const { value: settings, error, retry, flip } = useSwitches();
  if (error) return <LoadFailure message={error} onRetry={retry} />;
  if (!settings) return <RowsSkeleton rows={NOTIFICATION_SWITCHES.length} lines={1} />;
  return (
    <>
      {NOTIFICATION_SWITCHES.map((name) => (
        <SwitchRow
          key={name}
          {...NOTIFICATION_LOOKS[name]}
          {...WORDING[name]}
          value={isSwitchedOn(settings, name)}
          onChange={(on) => flip(name, on)}
        />
      ))}
    </>
  );
}

export function NotificationSwitchesScreen(): ReactElement {
  return (
    <Page title="Notification settings">
      <PageHeader title="Notification settings" backTo={routes.settings} />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-10 pt-1">
        <PushStatus />
        <SectionHeading title="Tell me about" className="mt-3" />
        <Card>
          <Switches />
        </Card>
        <Txt variant="small" color="soft">
          Breaking news follows the interests in your profile. What you switch off is neither pushed nor listed, on any
          of your devices. You are always told when moderators hide or restore something of yours.
        </Txt>
      </ScrollView>
    </Page>
  );
}
