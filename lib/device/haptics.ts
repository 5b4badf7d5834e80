import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';

const PATTERNS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  medium: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type Haptic = keyof typeof PATTERNS;

export function haptic(pattern: Haptic): void {
  // A device with no motor rejects, and nothing depends on the buzz.
  PATTERNS[pattern]().catch(() => undefined);
}
