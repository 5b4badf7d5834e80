import { type ReactElement, useCallback } from 'react';

import { Outcome, Pager } from '@/console/parts/Outcome';
import { usePaged } from '@/console/requests';

import { AuditEntries } from './AuditEntries';

export function AuditPage(): ReactElement {
  const log = usePaged(useCallback((call, cursor) => call('listAuditLog', { cursor }), []));
  return (
    <div className="stack column">
      <Outcome of={log}>
        {(page) =>
          page.items.length > 0 ? (
            <div className="card">
              <AuditEntries page={page} />
            </div>
          ) : (
            <p className="blank">Everything that staff do is recorded here.</p>
          )
        }
      </Outcome>
      <Pager of={log} />
    </div>
  );
}
