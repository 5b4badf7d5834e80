import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/components/ui/classes';

/** On web a tab that is not in front is only covered, so a keyboard could still reach it. Hiding keeps its scroll position. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={classes('flex-1', !useIsFocused() && 'web:invisible')}>{children}</View>;
}
