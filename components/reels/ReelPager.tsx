import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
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
/** Past this share the next video starts while the finger is still down, since a player takes a tenth of a second to. */
const PLAYS_AT = 0.5;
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
  /** `leading` is the one page that should play: the current one, or the one that a swipe under way is heading for. */
  renderPage(key: string, place: { current: boolean; leading: boolean }): ReactNode;
  onTurn(index: number): void;
  onTap(): void;
  onDoubleTap(): void;
}

/** Full-screen pages, turned by a vertical swipe. Only three exist at a time. */
export function ReelPager({ keys, index, renderPage, onTurn, onTap, onDoubleTap }: ReelPagerProps): ReactElement {
  const [height, setHeight] = useState(0);
  /** In pages. */
  const position = useSharedValue(index);
  const last = keys.length - 1;
  useEffect(() => position.set(withTiming(index, SETTLE)), [index, position]);

  const heading = useSharedValue(index);
  const [headedFor, setHeadedFor] = useState<number | null>(null);

  // The page after the next is made once the slide is over, so that its player doesn't hold up the one that is starting.
  const [restedAt, setRestedAt] = useState(index);
  if (Math.abs(index - restedAt) > 1) setRestedAt(index);
  useEffect(() => {
    const timer = setTimeout(() => setRestedAt(index), SETTLE.duration);
    return () => clearTimeout(timer);
  }, [index]);

  const gesture = useMemo(() => {
    function pageReached({ translationY, velocityY }: PanGestureHandlerEventPayload, share: number): number {
      'worklet';
      const pages = -(translationY + velocityY * COAST_SECONDS) / height;
      return Math.min(last, Math.max(0, index + (Math.abs(pages) > share ? Math.sign(pages) : 0)));
    }
    function release(target: number): void {
      setHeadedFor(null);
      if (target !== index) onTurn(target);
    }
    const swipe = Gesture.Pan()
      .activeOffsetY([-DRAG_STARTS_AT, DRAG_STARTS_AT])
      .onStart(() => {
        heading.set(index);
        scheduleOnRN(setRestedAt, index);
      })
      .onUpdate((drag) => {
        position.set(Math.min(last, Math.max(0, index - drag.translationY / height)));
        // Once started, it plays for as long as letting go would turn to it, so a wavering finger doesn't make it stutter.
        const target = pageReached(drag, heading.get() === index ? PLAYS_AT : TURNS_AT);
        if (target === heading.get()) return;
        heading.set(target);
        scheduleOnRN(setHeadedFor, target);
      })
      .onEnd((drag, completed) => {
        const target = completed ? pageReached(drag, TURNS_AT) : index;
        position.set(withTiming(target, SETTLE));
        scheduleOnRN(release, target);
      });
    const taps = (count: number, onTapped: () => void): ReturnType<typeof Gesture.Tap> =>
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(count)
        .maxDelay(250)
        .maxDistance(3 * DRAG_STARTS_AT)
        .onStart(onTapped);
    return Gesture.Race(swipe, Gesture.Exclusive(taps(2, onDoubleTap), taps(1, onTap)));
  }, [heading, height, index, last, onDoubleTap, onTap, onTurn, position]);

  const first = Math.max(0, restedAt - 1);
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
        {keys.slice(first, restedAt + 2).map((key, offset) => (
          <Slot key={key} at={first + offset} position={position}>
            {renderPage(key, { current: first + offset === index, leading: first + offset === (headedFor ?? index) })}
          </Slot>
        ))}
      </View>
    </GestureHandlerRootView>
  );
}
