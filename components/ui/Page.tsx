import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { marginWheelProps } from '@/lib/device/marginWheel';
import { useWindowTitle } from '@/lib/device/windowTitle';

import { classes } from './classes';

const COLUMNS = { form: 'max-w-form', reading: 'max-w-reading border-line lg:border-x', grid: 'max-w-grid', full: '' };

interface PageProps {
  /** The browser tab's title. */
  title: string;
  column?: keyof typeof COLUMNS;
  /** The tab bar below it already clears the home bar. */
  tab?: boolean;
  /** Runs under the status and home bars, on black, for video. Its controls must keep clear of them by themselves. */
  edgeToEdge?: boolean;
  children: ReactNode;
}

/** The frame of every screen: a centred column that is clear of the system's bars and of the keyboard. */
export function Page({ title, column = 'reading', tab, edgeToEdge, children }: PageProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  useWindowTitle(title);
  const clearance = { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: tab ? 0 : bottom };
  return (
    <View
      role="main"
      className={classes('flex-1', edgeToEdge ? 'bg-black' : 'bg-page')}
      style={edgeToEdge ? undefined : clearance}
      {...marginWheelProps}
    >
      {/* Android draws edge to edge, where the window no longer shrinks for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" className={classes('w-full flex-1 self-center', COLUMNS[column])}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
