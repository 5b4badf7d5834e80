import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Tap } from '@/components/ui/Tap';

const HOLD_MS = 220;
const DRAG_STARTS_AT = 12;
const CLOSE_DISTANCE = 120;
/** In points per second. */
const CLOSE_SPEED = 900;
/** A browser sends a click when the finger lifts, even after a hold or a drag. */
const STRAY_CLICK_MS = 80;

interface StoryGesturesProps {
  /** How far down the viewer has been pulled. */
  pull: SharedValue<number>;
  onHold(held: boolean): void;
  onClose(): void;
  onBack(): void;
  onForward(): void;
}

/** Tap to move, hold to pause and pull down to close. The two sides are real buttons, for keyboards and screen readers. */
export function StoryGestures({ pull, onHold, onClose, onBack, onForward }: StoryGesturesProps): ReactElement {
  const ignoreTapsUntil = useRef(0);

  const gesture = useMemo(() => {
    function setHeld(held: boolean): void {
      ignoreTapsUntil.current = held ? Infinity : performance.now() + STRAY_CLICK_MS;
      onHold(held);
    }
    const hold = Gesture.LongPress()
      .minDuration(HOLD_MS)
      .maxDistance(Number.MAX_SAFE_INTEGER)
      .shouldCancelWhenOutside(false)
      .onStart(() => scheduleOnRN(setHeld, true))
      .onEnd(() => scheduleOnRN(setHeld, false));
    const drag = Gesture.Pan()
      .activeOffsetY(DRAG_STARTS_AT)
      .onStart(() => scheduleOnRN(setHeld, true))
      .onUpdate(({ translationY }) => pull.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, completed) => {
        scheduleOnRN(setHeld, false);
        if (completed && (translationY > CLOSE_DISTANCE || velocityY > CLOSE_SPEED)) scheduleOnRN(onClose);
        else pull.set(withTiming(0, { duration: 180 }));
      });
    return Gesture.Simultaneous(hold, drag);
  }, [onClose, onHold, pull]);

  const tap = (move: () => void) => (): void => void (performance.now() >= ignoreTapsUntil.current && move());
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 flex-row">
        <Tap label="Previous Story" feel={null} className="flex-1" onPress={tap(onBack)} />
        <Tap label="Next Story" feel={null} className="flex-[2]" onPress={tap(onForward)} />
      </View>
    </GestureDetector>
  );
}
