import './styles.css';

import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { colors } from '@/lib/theme/tokens';

import { ConsoleApp } from './ConsoleApp';
import { Door, SignIn } from './Door';
import { SessionContext } from './requests';
import { type ConsoleServices, createSession } from './session';

function render(page: ReactElement): void {
  for (const [name, color] of Object.entries(colors)) document.documentElement.style.setProperty(`--${name}`, color);
  createRoot(document.getElementById('root') as HTMLElement).render(page);
}

export function mountConsole(services: ConsoleServices): void {
  const session = createSession(services);
  void session
    .arrive()
    .then((arrival) =>
      render(
        <SessionContext value={session}>
          {arrival === 'signedIn' ? <ConsoleApp /> : <SignIn failed={arrival === 'failed'} />}
        </SessionContext>,
      ),
    );
}

export function showSetupProblem(problem: string): void {
  render(<Door message="The console isn’t set up yet." problem={problem} />);
}
