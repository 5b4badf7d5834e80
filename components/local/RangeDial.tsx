import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { classes } from '@/components/ui/classes';
import { rowKey } from '@/domain/feed/row';
import { PAGE_SIZE } from '@/domain/limits';
import { LOCAL_RADIUS_KM } from '@/domain/local/local';
import { toRadians } from '@/domain/places/geo';
import type { LocalItem } from '@/lib/local/useLocalItems';

/** How far from the middle a dot at the edge of the range is drawn. */
const REACH = 33;

function offsetOf({ km, bearing }: LocalItem): ViewStyle {
  const length = (km / LOCAL_RADIUS_KM) * REACH;
  const angle = toRadians(bearing);
  return { transform: [{ translateX: length * Math.sin(angle) }, { translateY: -length * Math.cos(angle) }] };
}

/** Where the newest items lie around the town, north at the top. The list says the same in words. */
export function RangeDial({ items }: { items: readonly LocalItem[] }): ReactElement {
  return (
    <View
      aria-hidden
      className="h-[76px] w-[76px] items-center justify-center rounded-full border border-white/15 bg-page"
    >
      <View className="absolute h-full w-px bg-white/5" />
      <View className="absolute h-px w-full bg-white/5" />
      <View className="absolute h-[46px] w-[46px] rounded-full border border-white/10" />
      <View className="absolute h-4 w-4 rounded-full border border-accent/40 bg-accent/15" />
      {items
        .slice(0, PAGE_SIZE)
        .reverse()
        .map((item) => (
          <View
            key={rowKey(item)}
            className={classes('absolute h-1.5 w-1.5 rounded-full', item.kind === 'news' ? 'bg-link' : 'bg-alert')}
            style={offsetOf(item)}
          />
        ))}
    </View>
  );
}
