import type { ReactElement } from 'react';

import { links } from '@/console/links';
import { Person } from '@/console/parts/Person';
import { Written } from '@/console/parts/Written';
import type { StaffPage } from '@/domain/moderation/calls';
import type { AuditEntry } from '@/domain/moderation/case';
import { TARGET_NOUNS } from '@/domain/moderation/target';
import { BADGE_LABELS } from '@/domain/people/user';
import { fullTime } from '@/lib/format/time';

/** The words between who acted and whose account it was. */
function deedOf({ action, targetType = 'user', badge }: AuditEntry): string {
  const thing = `a ${TARGET_NOUNS[targetType]} by`;
  return {
    hide: `hid ${thing}`,
    restore: `restored ${thing}`,
    dismiss: `dismissed the reports of ${thing}`,
    suspend: 'suspended',
    lift: 'lifted the suspension of',
    badge: badge ? `gave the ${BADGE_LABELS[badge]} badge to` : 'took the badge from',
    grant: 'gave the moderator role to',
    revoke: 'took the moderator role from',
  }[action];
}

export function AuditEntries({ page: { items, users } }: { page: StaffPage<AuditEntry> }): ReactElement {
  return (
    <ul className="lines">
      {items.map((entry) => (
        <li key={entry.id}>
          <p>
            {entry.staffId ? <Person id={entry.staffId} among={users} /> : 'An operator'} {deedOf(entry)}{' '}
            <Person id={entry.userId} among={users} />
          </p>
          <Written soft text={entry.note} />
          <p className="row soft small">
            {fullTime(entry.createdAt)}
            {entry.caseId && (
              <a href={links.cases(entry.action === 'hide' ? 'hidden' : 'closed', entry.caseId)}>See the case</a>
            )}
          </p>
        </li>
      ))}
    </ul>
  );
}
