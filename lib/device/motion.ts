import { AccessibilityInfo, Animated, Platform } from 'react-native';

let reduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduced = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduced = enabled));

export function prefersReducedMotion(): boolean {
  return reduced;
}

/** Moves an opacity or transform, or jumps there for someone who has asked for less motion. */
export function glide(value: Animated.Value, toValue: number, durationMs: number): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: reduced ? 0 : durationMs,
    useNativeDriver: Platform.OS !== 'web',
  });
}
