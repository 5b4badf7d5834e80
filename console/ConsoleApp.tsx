import type { ReactElement } from 'react';

import type { Caller } from '@/domain/calls';
import { CASE_STATUSES } from '@/domain/moderation/case';
import type { User } from '@/domain/people/user';

import { AccountsPage } from './accounts/AccountsPage';
import { AuditPage } from './audit/AuditPage';
import { CasesPage, QUEUES } from './cases/CasesPage';
import { Door } from './Door';
import { links, usePlace } from './links';
import { Mark } from './parts/Mark';
import { useAnswer, useSession } from './requests';

const SECTIONS = [
  ...CASE_STATUSES.map((status) => ({ name: status, title: QUEUES[status].title, href: links.cases(status) })),
  { name: 'accounts', title: 'Accounts', href: links.account() },
  { name: 'audit', title: 'Audit log', href: links.audit },
];

const askWhoIAm = (call: Caller): Promise<User | null> => call('getStaffProfile', {});

function Section(): ReactElement {
  const { section, itemId } = usePlace();
  const status = CASE_STATUSES.find((each) => each === section);
  if (status) return <CasesPage key={status} status={status} caseId={itemId} />;
  if (section === 'accounts') return <AccountsPage key={itemId} handle={itemId} />;
  return section === 'audit' ? <AuditPage /> : <p className="blank">Choose a page from the menu.</p>;
}

export function ConsoleApp(): ReactElement {
  const session = useSession();
  const { section } = usePlace();
  const { value: me, problem, reload } = useAnswer(askWhoIAm);
  const title = SECTIONS.find(({ name }) => name === section)?.title ?? 'No such page';
  const signOut = <button onClick={() => void session.signOut()}>Sign out</button>;

  if (problem) {
    return (
      <Door message="You’re signed in, but the console didn’t open." problem={problem}>
        <button onClick={reload}>Try again</button>
        {signOut}
      </Door>
    );
  }
  if (me === undefined) return <Door message="Checking your role…" />;
  return (
    <div className="shell">
      <title>{`${title} · Wrenwire console`}</title>
      <header className="sidebar">
        <p className="brand">
          <Mark size={32} /> Wrenwire <span className="label">Console</span>
        </p>
        <nav>
          {SECTIONS.map((each) => (
            <a key={each.name} href={each.href} aria-current={each.name === section ? 'page' : undefined}>
              {each.title}
            </a>
          ))}
        </nav>
        {me && <p className="soft small">Signed in as @{me.handle}</p>}
        {signOut}
      </header>
      <main className="stack">
        <h1>{title}</h1>
        <Section />
      </main>
    </div>
  );
}
