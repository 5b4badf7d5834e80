import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VideoPlayer } from '@/components/media/VideoPlayer';
import { UserName } from '@/components/people/UserName';
import { LoadFailure } from '@/components/shell/LoadFailure';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { Txt } from '@/components/ui/Txt';
import type { Message } from '@/domain/chat/message';
import { summaryOf } from '@/domain/chat/wording';
import { useMessageUrls } from '@/lib/chat/useMessageUrls';
import { fullTime } from '@/lib/format/time';

const MAX_ZOOM = 4;

function Shown({ message }: { message: Message }): ReactElement {
  const { value: urls, error, retry } = useMessageUrls(message);
  const [broken, setBroken] = useState(false);
  const [muted, setMuted] = useState(false);
  const onError = (): void => setBroken(true);

  if (error) return <LoadFailure message={error} onRetry={retry} />;
  if (broken) return <LoadFailure message="This file couldn’t be opened." onRetry={() => setBroken(false)} />;
  if (!urls) return <Spinner large />;
  if (message.kind === 'video') {
    return (
      <VideoPlayer
        playing
        controls
        uri={urls.url}
        poster={urls.thumbUrl}
        muted={muted}
        onError={onError}
        onSoundBlocked={() => setMuted(true)}
      />
    );
  }
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM} contentContainerClassName="flex-1">
      <Image
        alt="Photo"
        accessibilityLabel="Photo"
        source={urls.url}
        contentFit="contain"
        cachePolicy="memory"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </ScrollView>
  );
}

/** A message's photo or video, filling the screen. */
export function MediaViewer({ message, onClose }: { message: Message; onClose(): void }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={summaryOf(message)}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-3 p-3">
          <IconButton icon="close" label="Close" look="glass" onPress={onClose} />
          <View className="flex-1">
            <UserName userId={message.senderId} />
            <Txt variant="meta" color="soft">
              {fullTime(message.createdAt)}
            </Txt>
          </View>
        </View>
        <View className="flex-1 justify-center">
          <Shown message={message} />
        </View>
      </View>
    </Modal>
  );
}
