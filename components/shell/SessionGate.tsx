import { Redirect, useRoute, useUnstableGlobalHref } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { isAppPath, routes } from '@/domain/routes';
import { endSession, loadAccount } from '@/lib/account/session';
import { selectPhase } from '@/lib/account/sessionSlice';
import { selectIsOnline } from '@/lib/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { useAttempt } from '@/lib/store/useAttempt';

import { LaunchScreen } from './LaunchScreen';
import { MessageScreen } from './MessageScreen';

type Stage = 'signedOut' | 'onboarding' | 'member';

function Unreachable(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectIsOnline);
  const [run, busy] = useAttempt();
  useEffect(() => void (online && run(loadAccount())), [online, run]);
  return (
    <MessageScreen
      icon="cloud-off-outline"
      color="alert"
      title="Can’t reach Wrenwire"
      message="Check your connection and try again."
    >
      <Button title="Try again" busy={busy} onPress={() => void run(loadAccount())} />
      <Button title="Sign out" look="quiet" onPress={() => void dispatch(endSession())} />
    </MessageScreen>
  );
}

/** Sends someone to the stage that they are at. The link that they came for travels along as `next`. */
function MoveOn({ from, to }: { from: Stage; to: Stage }): ReactElement {
  const here = useUnstableGlobalHref();
  // The search-parameter hooks decode a second time, which would cut `next` at an escaped "&".
  const { next }: { next?: unknown } = useRoute().params ?? {};
  const endedOnPurpose = useAppSelector((state) => state.session.endedOnPurpose);
  // Read once: the address changes while this is still mounted.
  const [wanted] = useState(from === 'member' ? !endedOnPurpose && here : next);
  const destination = isAppPath(wanted) ? wanted : routes.feed;
  if (to === 'member') return <Redirect href={destination} />;
  const pathname = to === 'signedOut' ? routes.signIn : routes.onboarding;
  return <Redirect href={{ pathname, params: destination === routes.feed ? {} : { next: destination } }} />;
}

/** The one place that decides between sign-in, onboarding and the app. */
export function SessionGate({ stage, children }: { stage: Stage; children: ReactNode }): ReactNode {
  const phase = useAppSelector(selectPhase);
  if (phase === 'starting') return <LaunchScreen />;
  if (phase === 'unreachable') return <Unreachable />;
  return phase === stage ? children : <MoveOn from={stage} to={phase} />;
}
