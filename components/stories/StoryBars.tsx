import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { classes } from '@/components/ui/classes';
import { colors } from '@/lib/theme/tokens';

function Fill({ progress }: { progress: SharedValue<number> }): ReactElement {
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View testID="story-progress" style={[styles.fill, filled]} />;
}

interface StoryBarsProps {
  count: number;
  index: number;
  progress: SharedValue<number>;
}

export function StoryBars({ count, index, progress }: StoryBarsProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`Story ${index + 1} of ${count}`} className="flex-row gap-1 px-1">
      {Array.from({ length: count }, (_, bar) => (
        <View
          key={bar}
          className={classes('h-[3px] flex-1 overflow-hidden rounded-full', bar < index ? 'bg-white' : 'bg-white/35')}
        >
          {bar === index && <Fill progress={progress} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.white, transformOrigin: 'left' } });
