import type { ReactElement, ReactNode } from 'react';

import { Mark } from './parts/Mark';
import { Problem } from './parts/Outcome';
import { useAction } from './requests';

/** What anyone sees until they are known to be staff. */
export function Door({
  message,
  problem,
  children,
}: {
  message: string;
  problem?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <main className="door stack">
      <Mark size={56} />
      <h1>Wrenwire console</h1>
      <p className="soft">{message}</p>
      <Problem problem={problem} />
      {children}
    </main>
  );
}

export function SignIn({ failed }: { failed: boolean }): ReactElement {
  const { run, busy, problem } = useAction();
  const refusal = failed ? 'The sign-in didn’t go through. Try again.' : undefined;
  return (
    <Door message="For moderators: review reports and act on them." problem={problem ?? refusal}>
      <button className="main" disabled={busy} onClick={() => run((session) => session.signIn())}>
        Sign in
      </button>
    </Door>
  );
}
