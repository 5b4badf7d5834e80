import { type ReactElement, useCallback } from 'react';

import { links } from '@/console/links';
import { Outcome, Pager } from '@/console/parts/Outcome';
import { findUser } from '@/console/parts/Person';
import { Tag } from '@/console/parts/Tag';
import { usePaged } from '@/console/requests';
import type { Case, CaseStatus } from '@/domain/moderation/case';
import { REASON_LABELS } from '@/domain/moderation/report';
import { TARGET_NOUNS } from '@/domain/moderation/target';
import { DELETED_USER_NAME, type User } from '@/domain/people/user';
import { counted } from '@/lib/format/count';
import { quoted } from '@/lib/format/quoted';
import { shortAge } from '@/lib/format/time';

import { CaseDetail } from './CaseDetail';

export const QUEUES: Record<CaseStatus, { title: string; order: string; whenEmpty: string }> = {
  open: { title: 'Open reports', order: 'Longest wait first', whenEmpty: 'Nothing is waiting for review.' },
  hidden: { title: 'Hidden', order: 'Latest first', whenEmpty: 'Nothing is hidden.' },
  closed: { title: 'Closed', order: 'Latest first', whenEmpty: 'Dismissed and restored cases will show here.' },
};

function CaseSummary({ item, users, chosen }: { item: Case; users: User[]; chosen: boolean }): ReactElement {
  const author = findUser(users, item.authorId);
  return (
    <a className="card summary" href={links.cases(item.status, item.id)} aria-current={chosen}>
      <span className="row small">
        <Tag>{TARGET_NOUNS[item.targetType]}</Tag>
        <strong>{author ? `@${author.handle}` : DELETED_USER_NAME}</strong>
        <span className="soft end">{shortAge(item.since, Date.now())}</span>
      </span>
      <span className="excerpt" dir="auto">
        {quoted(item.copy?.text ?? '') || (
          <span className="soft">{item.copy ? 'No text' : 'The copy has expired'}</span>
        )}
      </span>
      <span className="soft small">
        {counted(item.reportCount, 'report')} · {item.reasons.map((reason) => REASON_LABELS[reason]).join(', ')}
      </span>
    </a>
  );
}

export function CasesPage({ status, caseId }: { status: CaseStatus; caseId: string }): ReactElement {
  const queue = usePaged(useCallback((call, cursor) => call('listCases', { status, cursor }), [status]));
  return (
    <div className="panes">
      <section aria-label="Cases" className="stack tight">
        <div className="row">
          <h2 className="label">{QUEUES[status].order}</h2>
          <button className="plain end" onClick={queue.reload}>
            Refresh
          </button>
        </div>
        <Outcome of={queue}>
          {({ items, users }) =>
            items.length > 0 ? (
              items.map((item) => <CaseSummary key={item.id} item={item} users={users} chosen={item.id === caseId} />)
            ) : (
              <p className="blank">{QUEUES[status].whenEmpty}</p>
            )
          }
        </Outcome>
        <Pager of={queue} />
      </section>
      {caseId ? (
        <CaseDetail key={caseId} caseId={caseId} onDecided={queue.reload} />
      ) : (
        Boolean(queue.value?.items.length) && <p className="blank">Choose a case to see it in context.</p>
      )}
    </div>
  );
}
