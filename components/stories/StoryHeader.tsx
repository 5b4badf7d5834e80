import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/people/UserAvatar';
import { UserName } from '@/components/people/UserName';
import { Age } from '@/components/shell/Age';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { routes } from '@/domain/routes';
import type { ServedStory } from '@/domain/stories/story';
import { useUser } from '@/lib/people/useUser';

import type { ViewerControls } from './useViewerControls';

export function SoundButton({ controls: { muted, setMuted } }: { controls: ViewerControls }): ReactElement {
  return (
    <IconButton
      look="glass"
      icon={muted ? 'volume-off' : 'volume-high'}
      label={muted ? 'Turn sound on' : 'Turn sound off'}
      onPress={() => setMuted(!muted)}
    />
  );
}

interface StoryHeaderProps {
  authorId: string;
  story?: ServedStory;
  controls: ViewerControls;
  onClose(): void;
}

export function StoryHeader({ authorId, story, controls, onClose }: StoryHeaderProps): ReactElement {
  const author = useUser(authorId);
  const { paused, setPaused } = controls;
  return (
    <View className="flex-row items-center justify-end">
      {author && !author.deleted && (
        <Tap href={routes.profile(author.handle)} className="min-h-11 flex-1 flex-row items-center gap-2.5 px-1">
          <UserAvatar userId={authorId} size={36} />
          <View className="flex-1">
            <UserName userId={authorId} />
            {story && <Age time={story.createdAt} variant="meta" color="ink" />}
          </View>
        </Tap>
      )}
      {story?.mediaType === 'video' && <SoundButton controls={controls} />}
      {story && (
        <IconButton
          look="glass"
          icon={paused ? 'play' : 'pause'}
          label={paused ? 'Play' : 'Pause'}
          onPress={() => setPaused(!paused)}
        />
      )}
      <IconButton look="glass" icon="close" label="Close Stories" onPress={onClose} />
    </View>
  );
}
