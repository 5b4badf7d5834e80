import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

/** A whole screen that says one thing. It needs no store or navigator, so it can report their failure. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <EmptyState {...props} />
    </View>
  );
}
