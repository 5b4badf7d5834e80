import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { classes } from './classes';

/** For controls that float over a photo or video. Never fade it: native glass disappears under an opacity animation. */
export function Glass({ className, children, ...props }: ViewProps): ReactElement {
  const liquid = isLiquidGlassAvailable();
  return (
    <View className={classes('overflow-hidden', !liquid && 'border border-white/15 bg-black/55', className)} {...props}>
      {liquid && <GlassView colorScheme="dark" style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}
