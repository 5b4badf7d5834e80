import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Txt } from '@/components/ui/Txt';
import {
  ACCEPTED_TYPES,
  maxPickedBytes,
  maxVideoSec,
  type MediaPurpose,
  type MediaType,
  megabytes,
  NO_MEDIA_STORE,
} from '@/domain/media/limits';
import { describeFailure } from '@/domain/refusal';
import type { CaptureDevice } from '@/lib/device/capturePermissions';
import { haptic } from '@/lib/device/haptics';
import { type MediaSource, pickMedia } from '@/lib/media/pickMedia';
import type { PreparedMedia } from '@/lib/media/prepared';
import { useCaptureAccess } from '@/lib/media/useCaptureAccess';
import { useRuntime } from '@/lib/store/hooks';

import { openPermissionSettings } from './openPermissionHelp';

interface Choice extends MediaSource {
  icon: IconName;
  title: string;
  needs: readonly CaptureDevice[];
}

// Android's camera opens for photos or for video, never both, so each has a row.
const CAMERA: Record<MediaType, Pick<Choice, 'icon' | 'title' | 'needs'>> = {
  photo: { icon: 'camera-outline', title: 'Take a photo', needs: ['camera'] },
  video: { icon: 'video-outline', title: 'Record a video', needs: ['camera', 'microphone'] },
};

function choicesFor(purpose: MediaPurpose): Choice[] {
  const types = ACCEPTED_TYPES[purpose];
  return [
    ...types.map((type): Choice => ({ ...CAMERA[type], from: 'camera', types: [type] })),
    { icon: 'image-multiple-outline', title: 'Choose from library', needs: [], from: 'library', types },
  ];
}

function limitOf(purpose: MediaPurpose, type: MediaType): string {
  const size = megabytes(maxPickedBytes(purpose, type));
  const seconds = maxVideoSec(purpose);
  if (type === 'photo') return `Photos up to ${size}.`;
  return seconds ? `Videos up to ${seconds} s and ${size}.` : `Videos up to ${size}.`;
}

interface MediaSourcesProps {
  purpose: MediaPurpose;
  onChosen(media: PreparedMedia): void;
}

/** Camera or library, with the limits, and the reason whenever a file or a device can't be used. */
export function MediaSources({ purpose, onChosen }: MediaSourcesProps): ReactElement {
  const hasStore = useRuntime().media !== null;
  const { refused, ask } = useCaptureAccess();
  const [busyWith, setBusyWith] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const choices = choicesFor(purpose);
  const refusedDevice = choices.flatMap(({ needs }) => needs).find((device) => refused[device]);

  async function choose({ title, needs, from, types }: Choice): Promise<void> {
    setProblem(null);
    setBusyWith(title);
    try {
      const media = (await ask(needs)) && (await pickMedia(purpose, { from, types }));
      if (media) onChosen(media);
    } catch (error) {
      haptic('error');
      setProblem(describeFailure(error));
    } finally {
      setBusyWith(null);
    }
  }

  return (
    <View className="gap-3 px-4 pb-2">
      {!hasStore && <Notice message={NO_MEDIA_STORE} />}
      {problem !== null && <Notice tone="error" message={problem} />}
      {hasStore && refusedDevice && (
        <Notice
          tone="warning"
          message={`The ${refusedDevice} is blocked. Your library still works.`}
          action={
            <Button small look="text" title="Open settings" onPress={() => openPermissionSettings(refusedDevice)} />
          }
        />
      )}
      <Card>
        {choices.map((choice) => (
          <MenuRow
            key={choice.title}
            icon={choice.icon}
            title={choice.title}
            disabled={!hasStore || busyWith !== null || choice.needs.some((device) => refused[device])}
            end={busyWith === choice.title ? <Spinner label="Getting it ready" /> : undefined}
            onPress={() => void choose(choice)}
          />
        ))}
      </Card>
      <Txt variant="small" color="soft" className="px-1">
        {ACCEPTED_TYPES[purpose].map((type) => limitOf(purpose, type)).join(' ')} Location tags are removed before
        anything leaves this device.
      </Txt>
    </View>
  );
}
