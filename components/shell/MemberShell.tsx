import { type ReactElement, useEffect } from 'react';

import { Box } from '@/components/ui/elements';
import { closeSheet } from '@/components/ui/sheets';
import { goLive } from '@/lib/account/goLive';
import { selectAccount, selectViewerId } from '@/lib/account/sessionSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { AppStack } from './AppStack';
import { lazyScreen } from './lazyScreen';
import { SideNav } from './SideNav';

const SuspendedScreen = lazyScreen(async () => (await import('@/components/account/SuspendedScreen')).SuspendedScreen);

/** Everything a signed-in member sees, with the rail or sidebar beside it on wide screens. */
export function MemberShell(): ReactElement {
  const dispatch = useAppDispatch();
  const uid = useAppSelector(selectViewerId);
  const suspended = useAppSelector((state) => selectAccount(state)?.standing.state === 'suspended');
  const width = useShellWidth();

  // A suspension ends the listeners that it refuses, so lifting it starts them again.
  useEffect(() => dispatch(goLive(uid)), [dispatch, suspended, uid]);
  useEffect(() => closeSheet, [suspended]);

  if (suspended) return <SuspendedScreen />;
  return (
    <Box className="flex-1 flex-row bg-page">
      {width !== 'phone' && <SideNav labelled={width === 'sidebar'} />}
      <Box className="flex-1">
        <AppStack />
      </Box>
    </Box>
  );
}
