import { DarkTheme, ThemeProvider, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { AppStack } from '@/components/shell/AppStack';
import { ToastHost, ToastTimer } from '@/components/shell/ToastHost';
import { SheetHost } from '@/components/ui/SheetHost';
import { closeSheet } from '@/components/ui/sheets';
import { useFirstHistoryEntry } from '@/lib/device/firstHistoryEntry';
import { AddressTracker } from '@/lib/device/navigation';
import { colors } from '@/lib/theme/tokens';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

export default function RootLayout(): ReactElement {
  // A sheet belongs to the screen that opened it, and a browser's Back button can leave that screen.
  const pathname = usePathname();
  useEffect(() => closeSheet, [pathname]);
  useFirstHistoryEntry();

  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <AppStack />
      <SheetHost overlay={<ToastHost />} />
      <ToastTimer />
      <AddressTracker />
    </ThemeProvider>
  );
}
