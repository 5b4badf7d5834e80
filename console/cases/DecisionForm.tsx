import { type ReactElement, useState } from 'react';

import { Problem } from '@/console/parts/Outcome';
import { useAction } from '@/console/requests';
import { type Case, type Decision, mayDecide } from '@/domain/moderation/case';
import { REASON_LABELS, REPORT_REASONS, type ReportReason } from '@/domain/moderation/report';

const BUTTONS: { decision: Decision; title: string; className?: string }[] = [
  { decision: 'hide', title: 'Hide', className: 'danger' },
  { decision: 'restore', title: 'Restore', className: 'main' },
  { decision: 'dismiss', title: 'Dismiss' },
];

export function DecisionForm({
  of: { id, status, reasons },
  onSettled,
}: {
  of: Case;
  onSettled(): void;
}): ReactElement {
  const [reason, setReason] = useState(reasons[0] ?? 'other');
  const [note, setNote] = useState('');
  const { run, busy, problem } = useAction(onSettled);
  const decide = (decision: Decision): void =>
    run(({ call }) => call('decideCase', { caseId: id, decision, reason, note }).then(() => setNote('')));

  return (
    <fieldset disabled={busy} className="stack divided">
      <div className="row fields">
        {mayDecide('hide', status) && (
          <label>
            Reason the author is given
            <select value={reason} onChange={({ target }) => setReason(target.value as ReportReason)}>
              {REPORT_REASONS.map((option) => (
                <option key={option} value={option}>
                  {REASON_LABELS[option]}
                </option>
              ))}
            </select>
          </label>
        )}
        <label className="grow">
          Note for the audit log
          <input value={note} onChange={({ target }) => setNote(target.value)} />
        </label>
      </div>
      <div className="row">
        {BUTTONS.filter(({ decision }) => mayDecide(decision, status)).map(({ decision, title, className }) => (
          <button key={decision} className={className} onClick={() => decide(decision)}>
            {title}
          </button>
        ))}
      </div>
      <Problem problem={problem} />
    </fieldset>
  );
}
