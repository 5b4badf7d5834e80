import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/components/ui/classes';

/** On web a screen behind another is only covered, so a keyboard could still reach it. Invisible, it keeps its layout. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return <View className={classes('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export const inScene = ({ children }: { children: ReactNode }): ReactElement => <Scene>{children}</Scene>;
