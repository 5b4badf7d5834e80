import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { openSystemSettings } from '@/lib/device/notifications';
import { usePushPermission } from '@/lib/notifications/usePushPermission';
import { useSavedValue } from '@/lib/store/useSavedValue';

/** A phone shows its own prompt only once or twice, so that is kept for someone who has said yes here. */
export function PushInvitation(): ReactElement | null {
  const { permission, ask } = usePushPermission();
  const [declined, setDeclined] = useSavedValue<boolean>('pushInvitationDeclined');
  if (permission !== 'askable' || declined !== null) return null;
  return (
    <Card className="mx-4 mt-1 flex-row gap-3 p-4 pb-2">
      <IconTile icon="bell-ring-outline" />
      <View className="flex-1 gap-1">
        <Txt weight="strong">Hear when it matters</Txt>
        <Txt variant="small" color="soft">
          Get a push for breaking news, messages and replies.
        </Txt>
        <View className="flex-row flex-wrap gap-x-1">
          <Button small title="Turn on" onPress={() => void ask()} />
          <Button small look="text" title="Not now" onPress={() => setDeclined(true)} />
        </View>
      </View>
    </Card>
  );
}

const STILL_LISTED = 'Your list of notifications still fills.';

export function PushStatus(): ReactElement | null {
  const { permission, ask } = usePushPermission();
  switch (permission) {
    case null:
      return null;
    case 'granted':
      return <Notice tone="success" message="Pushes are on for this device." />;
    case 'unsupported':
      return <Notice message={`Pushes aren’t available on this device. ${STILL_LISTED}`} />;
    case 'askable':
      return (
        <Notice
          icon="bell-off-outline"
          message="Pushes are off for this device."
          action={<Button small look="text" title="Turn on" onPress={() => void ask()} />}
        />
      );
    case 'refused':
      return (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message={`Pushes are blocked. Allow them in ${openSystemSettings ? 'settings' : 'your browser’s settings for this site'}. ${STILL_LISTED}`}
          action={openSystemSettings && <Button small look="text" title="Open settings" onPress={openSystemSettings} />}
        />
      );
  }
}
