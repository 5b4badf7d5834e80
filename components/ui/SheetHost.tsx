import { type ReactElement, type ReactNode, Suspense, useEffect, useState, useSyncExternalStore } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  type PanResponderInstance,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { glide, prefersReducedMotion } from '@/lib/device/motion';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { classes } from './classes';
import { IconButton } from './IconButton';
import { passThrough } from './passThrough';
import { type OpenSheet, sheetState } from './sheets';
import { RowsSkeleton } from './Skeleton';
import { Txt } from './Txt';

const DOCKED_RISE = 120;
const DIALOG_RISE = 12;
const DISMISS_DISTANCE = 80;
/** In points per millisecond. */
const DISMISS_SPEED = 0.5;

function dragToDismiss(offset: Animated.Value, close: () => void): PanResponderInstance {
  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderRelease(_, { dy, vy }) {
      if (dy > DISMISS_DISTANCE || vy > DISMISS_SPEED) close();
      else glide(offset, 0, 150).start();
    },
  });
}

function SheetPanel({ sheet: { title, tall, render, close } }: { sheet: OpenSheet }): ReactElement {
  const docked = useShellWidth() === 'phone';
  const { bottom } = useSafeAreaInsets();
  const rise = docked ? DOCKED_RISE : DIALOG_RISE;
  const [offset] = useState(() => new Animated.Value(prefersReducedMotion() ? 0 : rise));
  const [drag] = useState(() => dragToDismiss(offset, close));
  useEffect(() => glide(offset, 0, 220).start(), [offset]);

  const content = <Suspense fallback={<RowsSkeleton rows={3} lines={1} />}>{render(close)}</Suspense>;
  return (
    <Animated.View
      style={[styles.panel, !docked && styles.dialog, tall && styles.tall, { transform: [{ translateY: offset }] }]}
    >
      <View
        className={classes(
          'shrink grow overflow-hidden border-white/15 bg-sheet',
          docked ? 'rounded-t-[28px] border-t' : 'rounded-3xl border',
        )}
        style={{ paddingBottom: docked ? bottom : 0 }}
      >
        <View {...(docked && drag.panHandlers)} className="pl-5 pr-2 pt-2">
          {docked && <View className="h-1 w-10 self-center rounded-full bg-white/25" />}
          <View className="flex-row items-center gap-2 pb-1">
            <Txt variant="heading" role="heading" aria-level={2} numberOfLines={2} className="flex-1">
              {title}
            </Txt>
            <IconButton icon="close" label="Close" color="soft" onPress={close} />
          </View>
        </View>
        {tall ? (
          <View className="flex-1">{content}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pb-3">
            {content}
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

/** A covered sheet is out of sight and reach but still laid out, so that it keeps what it has loaded and its scroll. */
function Layer({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      className={classes('absolute inset-0', covered && 'opacity-0 web:invisible')}
      style={covered ? passThrough.all : passThrough.self}
    >
      {children}
    </View>
  );
}

/** Draws the open sheet: docked on phones, a dialog on wide screens. `overlay` stays above it, and shows without it too. */
export function SheetHost({ overlay }: { overlay?: ReactNode }): ReactNode {
  const stack = useSyncExternalStore(sheetState.subscribe, sheetState.stack);
  const top = stack.at(-1);
  const docked = useShellWidth() === 'phone';
  if (!top) return overlay;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={top.title} onRequestClose={top.close}>
      {/* Not a button: keyboards and screen readers have Escape and Close. */}
      <View testID="sheet-scrim" className="absolute inset-0 bg-black/60" {...scrimTap(top.close)} />
      {stack.map((sheet) => (
        <Layer key={sheet.key} covered={sheet !== top}>
          <KeyboardAvoidingView behavior="padding" style={[styles.stage, !docked && styles.centred]}>
            <SheetPanel sheet={sheet} />
          </KeyboardAvoidingView>
        </Layer>
      ))}
      {overlay}
    </Modal>
  );
}

// A browser sends a click after the touch ends, which would land on whatever the closed sheet had covered.
const scrimTap = (close: () => void): object =>
  Platform.select<object>({
    web: { onClick: close },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: close },
  });

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  panel: { width: '100%', maxHeight: '88%' },
  dialog: { maxWidth: 440 },
  tall: { height: 640 },
});
