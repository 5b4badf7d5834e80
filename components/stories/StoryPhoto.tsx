import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface StoryPhotoProps extends Pick<ImageProps, 'onLoad' | 'onError'> {
  uri: string;
}

/** Shown whole, and kept out of the disk cache, where it would outlast the Story. */
export function StoryPhoto({ uri, ...events }: StoryPhotoProps): ReactElement {
  return (
    <Image
      testID="story-photo"
      accessibilityLabel="Story photo"
      source={uri}
      contentFit="contain"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...events}
    />
  );
}
