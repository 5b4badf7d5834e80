import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/components/ui/classes';
import { useFocusReturn } from '@/lib/device/focusReturn';

/** On web a screen behind another is only covered, so a keyboard could still reach it. Invisible, it keeps its layout. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const inFront = useIsFocused();
  return (
    <View className={classes('flex-1', !inFront && 'web:invisible')} {...useFocusReturn(inFront)}>
      {children}
    </View>
  );
}

/** A navigator's `screenLayout`. */
export const inScene = ({ children }: { children: ReactNode }): ReactElement => <Scene>{children}</Scene>;
