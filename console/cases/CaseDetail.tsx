import { type ReactElement, useCallback } from 'react';

import { AccountCard } from '@/console/accounts/AccountCard';
import { Outcome } from '@/console/parts/Outcome';
import { Person } from '@/console/parts/Person';
import { Tag } from '@/console/parts/Tag';
import { Written } from '@/console/parts/Written';
import { useAnswer } from '@/console/requests';
import type { CaseFile } from '@/domain/moderation/calls';
import { REASON_LABELS } from '@/domain/moderation/report';
import { counted } from '@/lib/format/count';
import { fullTime } from '@/lib/format/time';

import { DecisionForm } from './DecisionForm';
import { Evidence } from './Evidence';

/** The case can be far from the row that opened it, for the eye and for the keyboard. */
function bringToFront(section: HTMLElement | null): void {
  section?.focus({ preventScroll: true });
  if (section) scrollTo({ top: 0 });
}

function Reports({ file }: { file: CaseFile }): ReactElement {
  return (
    <div className="card stack tight">
      <h2 className="label">{counted(file.case.reportCount, 'report')}</h2>
      <ul className="lines">
        {file.reports.map(({ id, reporterId, reason, note, createdAt }) => (
          <li key={id}>
            <p className="row">
              <Person id={reporterId} among={file.users} />
              <Tag color="alert">{REASON_LABELS[reason]}</Tag>
              <span className="soft small end">{fullTime(createdAt)}</span>
            </p>
            {note && <Written text={note} />}
          </li>
        ))}
      </ul>
    </div>
  );
}

export function CaseDetail({ caseId, onDecided }: { caseId: string; onDecided(): void }): ReactElement {
  const answer = useAnswer(useCallback((call) => call('getCase', { caseId }), [caseId]));
  function reloadAll(): void {
    answer.reload();
    onDecided();
  }
  return (
    <section ref={bringToFront} tabIndex={-1} aria-label="Chosen case" className="detail stack">
      <Outcome of={answer}>
        {(file) => (
          <>
            <div className="card stack">
              <Evidence file={file} />
              <DecisionForm of={file.case} onSettled={reloadAll} />
            </div>
            <Reports file={file} />
            <AccountCard account={file.author} onChanged={answer.reload} />
          </>
        )}
      </Outcome>
    </section>
  );
}
