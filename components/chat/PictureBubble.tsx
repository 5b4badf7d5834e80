import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { bubbleAspect } from '@/lib/chat/attachments';
import { useMessageUrls } from '@/lib/chat/useMessageUrls';
import { playingTime } from '@/lib/chat/wording';

import { type BubbleProps, MessageStamp } from './MessageStamp';

const CAPTION = 'absolute bottom-2 rounded-full bg-page/80 px-2 py-0.5';

/** A photo, or a video's first frame. It has its final size from the start, so nothing moves when it loads. */
export function PictureBubble({
  shape,
  onView,
  ...props
}: BubbleProps & { shape: string; onView(): void }): ReactElement {
  const { message, unsent, onMenu } = props;
  const { value: urls, error } = useMessageUrls(message);
  const isVideo = message.kind === 'video';
  const picture = isVideo ? urls?.thumbUrl : urls?.url;
  const progress = unsent?.failure ? null : (unsent?.progress ?? null);
  return (
    <View className={classes('w-60 max-w-full overflow-hidden border border-line bg-raised', shape)}>
      <Tap
        label={isVideo ? 'Play video' : 'Open photo'}
        onPress={onView}
        onLongPress={onMenu}
        className="items-center justify-center"
        style={{ aspectRatio: bubbleAspect(message.aspect) }}
      >
        {!isVideo && <Icon name={error ? 'image-off-outline' : 'image-outline'} color="faint" size={32} />}
        {picture ? (
          // A private picture is kept off the disk, which signing out would not clear.
          <Image alt="" accessibilityLabel="" source={picture} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        ) : null}
        {isVideo && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-page/70">
            <Icon name="play" size={32} />
          </View>
        )}
      </Tap>
      {isVideo && (
        <View className={classes(CAPTION, 'left-2')}>
          <Txt variant="meta">{playingTime(message.durationSec ?? 0)}</Txt>
        </View>
      )}
      <View className={classes(CAPTION, 'right-2')}>
        <MessageStamp {...props} color="ink" />
      </View>
      {progress !== null && (
        <View
          role="progressbar"
          aria-label="Uploading"
          aria-valuenow={Math.round(progress * 100)}
          className="absolute bottom-0 left-0 h-1 bg-link"
          style={{ width: `${progress * 100}%` }}
        />
      )}
    </View>
  );
}
