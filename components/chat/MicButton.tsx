import { type ReactElement, useRef } from 'react';
import { Platform, View } from 'react-native';

import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { NO_MEDIA_STORE } from '@/domain/media/limits';
import type { VoiceTake } from '@/lib/chat/voiceTake';
import { haptic } from '@/lib/device/haptics';
import { stopVoice } from '@/lib/device/voicePlayer';
import { useAppDispatch, useRuntime } from '@/lib/store/hooks';
import { toastError } from '@/lib/store/toastsSlice';

/** How far left the finger slides to cancel, in points. */
const CANCEL_DISTANCE = 90;

/** Hold to record and let go to send. It follows the touch itself, as a `Tap` can't tell letting go from an interruption. */
export function MicButton({ take, recording }: { take: VoiceTake; recording: boolean }): ReactElement {
  const dispatch = useAppDispatch();
  const hasStore = useRuntime().media !== null;
  const startX = useRef(0);

  function press(): void {
    if (!hasStore) return void dispatch(toastError(NO_MEDIA_STORE));
    haptic('medium');
    stopVoice();
    void take.press();
  }

  function tap(): void {
    press();
    void take.release();
  }

  // A browser reports a key or a screen reader as a click with no count.
  const withoutTouch = Platform.select<object>({
    web: { onClick: ({ detail }: MouseEvent) => detail === 0 && tap() },
    default: { accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: tap },
  });

  return (
    <View
      accessible
      role="button"
      aria-label="Record a voice message"
      className="h-11 w-11 items-center justify-center rounded-full web:cursor-pointer web:touch-none web:select-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        startX.current = nativeEvent.pageX;
        press();
      }}
      onResponderMove={({ nativeEvent }) => {
        if (startX.current - nativeEvent.pageX > CANCEL_DISTANCE) void take.end('discard');
      }}
      onResponderRelease={(event) => {
        // A browser follows a tap with a click, which would land on whatever has since appeared under the finger.
        event.preventDefault();
        void take.release();
      }}
      onResponderTerminate={() => void take.end('keep')}
      {...withoutTouch}
    >
      <View
        className={classes(
          'items-center justify-center rounded-full',
          recording ? 'h-12 w-12 bg-bad' : 'h-10 w-10 bg-accent',
        )}
      >
        <Icon name="microphone" color="page" />
      </View>
    </View>
  );
}
