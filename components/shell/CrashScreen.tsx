import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { reportCrash } from '@/lib/services/crashReports';

import { MessageScreen } from './MessageScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);
  return (
    <MessageScreen
      icon="alert-circle-outline"
      color="bad"
      title="Something went wrong"
      message="Wrenwire hit a snag. Your drafts and unsent items are still here."
    >
      <Button title="Try again" icon="refresh" onPress={() => void retry()} />
    </MessageScreen>
  );
}
