import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { classes } from '@/components/ui/classes';

/** A publisher's picture, in a box sized by `className`. Their links often die, and then it takes up no room at all. */
export function NewsPicture({ url, className }: { url: string | null; className: string }): ReactElement | null {
  // The address rather than a flag, since a list reuses this component for other stories.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === null || url === failedUrl) return null;
  return (
    <View aria-hidden testID="news-picture" className={classes('overflow-hidden bg-raised', className)}>
      <Image
        source={url}
        recyclingKey={url}
        alt=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUrl(url)}
      />
    </View>
  );
}
