import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/lib/theme/tokens';

import { inScene } from './Scene';

const OPTIONS = {
  // Screens draw their own headers.
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
  // Under a card, a web screen loses its layout: its list measures every row as empty and forgets its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function AppStack(): ReactElement {
  return <Stack screenOptions={OPTIONS} screenLayout={inScene} />;
}
