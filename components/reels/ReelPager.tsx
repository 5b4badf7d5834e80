import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { passThrough } from '@/components/ui/passThrough';

const DRAG_STARTS_AT = 10;
/** A swipe turns the page once it would coast this share of the way. */
const TURNS_AT = 0.2;
const COAST_SECONDS = 0.2;
const SETTLE = { duration: 240, easing: Easing.out(Easing.cubic) };

// On web Reanimated inlines its styles, where `box-none` means nothing. There, children can undo `none` for themselves.
const UNTOUCHABLE = { pointerEvents: Platform.OS === 'web' ? 'none' : 'box-none' } as const;

interface SlotProps {
  at: number;
  position: SharedValue<number>;
  children: ReactNode;
}

function Slot({ at, position, children }: SlotProps): ReactElement {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: `${(at - position.get()) * 100}%` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, UNTOUCHABLE, slide]}>{children}</Animated.View>;
}

interface ReelPagerProps {
  keys: readonly string[];
  index: number;
  renderPage(key: string, current: boolean): ReactNode;
  onTurn(index: number): void;
  onTap(): void;
  onDoubleTap(): void;
}

/** Full-screen pages, turned by a vertical swipe. Only the current page and its neighbours exist. */
export function ReelPager({ keys, index, renderPage, onTurn, onTap, onDoubleTap }: ReelPagerProps): ReactElement {
  const [height, setHeight] = useState(0);
  /** In pages. */
  const position = useSharedValue(index);
  const last = keys.length - 1;
  useEffect(() => position.set(withTiming(index, SETTLE)), [index, position]);

  const gesture = useMemo(() => {
    const swipe = Gesture.Pan()
      .activeOffsetY([-DRAG_STARTS_AT, DRAG_STARTS_AT])
      .onUpdate(({ translationY }) => position.set(Math.min(last, Math.max(0, index - translationY / height))))
      .onEnd(({ translationY, velocityY }, completed) => {
        const pages = -(translationY + velocityY * COAST_SECONDS) / height;
        const step = completed && Math.abs(pages) > TURNS_AT ? Math.sign(pages) : 0;
        const target = Math.min(last, Math.max(0, index + step));
        position.set(withTiming(target, SETTLE));
        // Now, not once it has settled, so that the next video is already playing as it slides in.
        if (target !== index) scheduleOnRN(onTurn, target);
      });
    const taps = (count: number, onTapped: () => void): ReturnType<typeof Gesture.Tap> =>
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(count)
        .maxDelay(250)
        .maxDistance(3 * DRAG_STARTS_AT)
        .onStart(onTapped);
    return Gesture.Race(swipe, Gesture.Exclusive(taps(2, onDoubleTap), taps(1, onTap)));
  }, [height, index, last, onDoubleTap, onTap, onTurn, position]);

  const first = Math.max(0, index - 1);
  return (
    <GestureHandlerRootView
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {/* Behind the pages rather than around them, so that a tap on one of their buttons is not also a tap on the video. */}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} testID="reel-surface" style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <View className="absolute inset-0 overflow-hidden web:overflow-clip" style={passThrough.self}>
        {keys.slice(first, index + 2).map((key, offset) => (
          <Slot key={key} at={first + offset} position={position}>
            {renderPage(key, first + offset === index)}
          </Slot>
        ))}
      </View>
    </GestureHandlerRootView>
  );
}
