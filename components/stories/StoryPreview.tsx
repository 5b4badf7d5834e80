import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UploadProgress } from '@/components/media/UploadProgress';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { haptic } from '@/lib/device/haptics';
import { goBack } from '@/lib/device/navigation';
import type { PreparedMedia } from '@/lib/media/prepared';
import { useAppDispatch } from '@/lib/store/hooks';
import { toast } from '@/lib/store/toastsSlice';
import { useShareStory } from '@/lib/stories/useShareStory';

import { StoryFrame, StoryTop } from './StoryFrame';
import { SoundButton } from './StoryHeader';
import { StoryPhoto } from './StoryPhoto';
import { useViewerControls } from './useViewerControls';

/** The Story as followers will see it. After a failure the file stays, for another try. */
export function StoryPreview({ media, onDiscard }: { media: PreparedMedia; onDiscard(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const controls = useViewerControls();
  const { progress, problem, share } = useShareStory(media);

  async function shareAndLeave(): Promise<void> {
    if (!(await share())) return;
    haptic('success');
    dispatch(toast('Added to your Story'));
    goBack();
  }

  return (
    <StoryFrame
      footer={
        <Button
          title={problem ? 'Try again' : 'Share to your Story'}
          icon={problem ? 'refresh' : 'send'}
          busy={progress !== null}
          className="flex-1"
          onPress={shareAndLeave}
        />
      }
    >
      {media.type === 'photo' ? (
        <StoryPhoto uri={media.uri} />
      ) : (
        <VideoPlayer
          loop
          uri={media.uri}
          poster={media.thumbnail.uri}
          playing={!controls.away}
          muted={controls.muted}
          onSoundBlocked={() => controls.setMuted(true)}
        />
      )}
      <StoryTop>
        <View className="flex-row items-center gap-2">
          <IconButton
            look="glass"
            icon="close"
            label={progress === null ? 'Discard' : 'Cancel upload'}
            onPress={onDiscard}
          />
          <Txt variant="heading" role="heading" aria-level={1} className="flex-1">
            Preview
          </Txt>
          {media.type === 'video' && <SoundButton controls={controls} />}
        </View>
      </StoryTop>
      <View className="absolute inset-x-3 bottom-3 rounded-xl bg-card">
        {problem !== null && <Notice tone="error" message={problem} />}
        {progress !== null && <UploadProgress share={progress} />}
      </View>
    </StoryFrame>
  );
}
