import { openSettings } from 'expo-linking';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { openSheet } from '@/components/ui/sheets';
import { Txt } from '@/components/ui/Txt';
import type { CaptureDevice } from '@/lib/device/capturePermissions';

const USES: Record<CaptureDevice, string> = {
  camera: 'take photos and videos',
  microphone: 'record voice messages and videos',
};

/** Opens the app's page in the system's settings. A web page can't open the browser's, so there it shows the way. */
export function openPermissionSettings(device: CaptureDevice): void {
  if (Platform.OS !== 'web') return void openSettings();
  const steps = [
    'Select the icon at the start of the address bar.',
    'Open this site’s settings or permissions.',
    `Set the ${device} to Allow, then try again.`,
  ];
  openSheet({
    title: `Allow the ${device} in your browser`,
    render: (close) => (
      <View className="gap-4 px-5 pb-2">
        <Card role="list" className="gap-3 p-4">
          {steps.map((step, index) => (
            <View key={step} role="listitem" className="flex-row gap-3">
              <Txt weight="heavy" color="link" className="w-4">
                {index + 1}
              </Txt>
              <Txt className="flex-1">{step}</Txt>
            </View>
          ))}
        </Card>
        <Button title="Done" look="quiet" onPress={close} />
      </View>
    ),
  });
}

/** Says that a permission was refused, with the link that can change it. */
export function openPermissionHelp(device: CaptureDevice): void {
  openSheet({
    title: `Wrenwire can’t use the ${device}`,
    render: (close) => (
      <View className="gap-2.5 px-5 pb-2">
        <Txt color="soft" className="mb-2">
          To {USES[device]}, allow the {device} in settings. Nothing was recorded.
        </Txt>
        <Button
          title="Open settings"
          icon="cog-outline"
          onPress={() => {
            close();
            openPermissionSettings(device);
          }}
        />
        <Button title="Not now" look="quiet" onPress={close} />
      </View>
    ),
  });
}
