import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { passThrough } from '@/components/ui/passThrough';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { haptic } from '@/lib/device/haptics';
import { glide } from '@/lib/device/motion';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { type Toast, toastEnded } from '@/lib/store/toastsSlice';

const BRIEF_MS = 2400;
const LONG_MS = 5000;
const FRAME = 'min-h-11 max-w-form flex-row items-center gap-2 rounded-3xl border border-white/15 bg-hover px-4 py-2.5';

/** Announces each toast once, and ends it. `ToastHost` can't, as it is mounted anew whenever a sheet opens or closes. */
export function ToastTimer(): null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const failed = toast.tone === 'error';
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (failed) haptic('error');
    const timer = setTimeout(() => dispatch(toastEnded()), failed || toast.href ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
  return null;
}

function ToastPill({ toast: { message, tone, href } }: { toast: Toast }): ReactElement {
  const dispatch = useAppDispatch();
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => glide(shown, 1, 180).start(), [shown]);

  const content = (
    <>
      {tone === 'error' && <Icon name="alert-circle" color="bad" size={18} />}
      <Txt variant="small" weight="strong" className="shrink">
        {message}
      </Txt>
    </>
  );
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [-8, 0] });
  return (
    <Animated.View style={{ maxWidth: '100%', opacity: shown, transform: [{ translateY }] }}>
      {href ? (
        <Tap href={href} className={FRAME} onPress={() => dispatch(toastEnded())}>
          {content}
          <Icon name="chevron-right" color="link" size={18} />
        </Tap>
      ) : (
        <View className={FRAME}>{content}</View>
      )}
    </Animated.View>
  );
}

/** At the top, where neither the keyboard nor the tab bar can cover it. */
export function ToastHost(): ReactElement {
  const toast = useAppSelector((state) => state.toast);
  const { top } = useSafeAreaInsets();
  return (
    <View
      testID="toast"
      role="status"
      className="absolute inset-x-4 items-center"
      style={[toast?.href ? passThrough.self : passThrough.all, { top: top + 10 }]}
    >
      {toast && <ToastPill key={toast.id} toast={toast} />}
    </View>
  );
}
