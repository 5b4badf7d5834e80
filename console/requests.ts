import { createContext, use, useCallback, useEffect, useState } from 'react';

import type { Caller } from '@/domain/calls';
import type { StaffCursor, StaffPage } from '@/domain/moderation/calls';
import { describeFailure } from '@/domain/refusal';

import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('There is no session around this component.');
  return session;
}

export interface Answer<Value> {
  value?: Value;
  problem?: string;
  reload(): void;
}

/** Asks again whenever `ask` changes, so memoise it. The last value stays meanwhile, but not after a failure. */
export function useAnswer<Value>(ask: (call: Caller) => Promise<Value>): Answer<Value> {
  const { call } = useSession();
  const [outcome, setOutcome] = useState<Omit<Answer<Value>, 'reload'>>({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    let wanted = true;
    ask(call).then(
      (value) => wanted && setOutcome({ value }),
      (error: unknown) => wanted && setOutcome({ problem: describeFailure(error) }),
    );
    return () => void (wanted = false);
  }, [ask, call, round]);

  return { ...outcome, reload: () => setRound((count) => count + 1) };
}

export interface Paged<Item> extends Answer<StaffPage<Item>> {
  previous?(): void;
  next?(): void;
}

/** One page of a list at a time. Memoise `ask`. */
export function usePaged<Item>(
  ask: (call: Caller, cursor: StaffCursor | null) => Promise<StaffPage<Item>>,
): Paged<Item> {
  const [trail, setTrail] = useState<StaffCursor[]>([]);
  const cursor = trail.at(-1) ?? null;
  const answer = useAnswer(useCallback((call) => ask(call, cursor), [ask, cursor]));
  const onward = answer.value?.cursor;
  return {
    ...answer,
    previous: cursor ? () => setTrail(trail.slice(0, -1)) : undefined,
    next: onward && onward !== cursor ? () => setTrail([...trail, onward]) : undefined,
  };
}

interface Action {
  run(work: (session: Session) => Promise<unknown>): void;
  busy: boolean;
  problem?: string;
}

/** `onSettled` also follows a failure, whose cause may be that another moderator got there first. */
export function useAction(onSettled?: () => void): Action {
  const session = useSession();
  const [progress, setProgress] = useState<Omit<Action, 'run'>>({ busy: false });
  return {
    ...progress,
    run(work) {
      setProgress({ busy: true });
      void work(session)
        .then(
          () => setProgress({ busy: false }),
          (error: unknown) => setProgress({ busy: false, problem: describeFailure(error) }),
        )
        .then(onSettled);
    },
  };
}
