import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { passThrough } from '@/components/ui/passThrough';
import { tint } from '@/lib/theme/tokens';

const SHAPE = 9 / 16;
const FOOTER_HEIGHT = 64;
const TOP_GAP = 12;
/** In a short window the card gives up its shape before its controls get cramped. */
const NARROWEST = 276;

interface StoryFrameProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Buttons on either side of the card, on screens that have the room. */
  beside?: [before: ReactNode, after: ReactNode];
}

/** The upright card that a Story is previewed and watched in, as large as fits clear of the system's bars. */
export function StoryFrame({ children, footer, beside }: StoryFrameProps): ReactElement {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.min(window.height - top - bottom - FOOTER_HEIGHT - TOP_GAP, window.width / SHAPE);
  const width = Math.min(window.width, Math.max(NARROWEST, height * SHAPE));
  const [before, after] = window.width > 2 * width && beside ? beside : [];
  return (
    <View className="flex-1 items-center justify-center" style={{ paddingTop: top + TOP_GAP, paddingBottom: bottom }}>
      <View className="flex-row items-center gap-4">
        {before}
        <View className="justify-center overflow-hidden rounded-2xl bg-card" style={{ width, height }}>
          {children}
        </View>
        {after}
      </View>
      <View className="flex-row items-center gap-2 px-3" style={{ width, minHeight: FOOTER_HEIGHT }}>
        {footer}
      </View>
    </View>
  );
}

/** The controls at the top of the card, on a shade that keeps them readable over any picture. */
export function StoryTop({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="absolute inset-x-0 top-0 gap-1 px-2 pb-10 pt-2.5" style={passThrough.self}>
      <LinearGradient
        colors={[tint('black', 0.7), tint('black', 0.5), tint('black', 0)]}
        style={[StyleSheet.absoluteFill, passThrough.all]}
      />
      {children}
    </View>
  );
}
