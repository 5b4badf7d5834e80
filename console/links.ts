import { useSyncExternalStore } from 'react';

import type { CaseStatus } from '@/domain/moderation/case';

/** Pages live in the address's fragment, which keeps handles and ids out of the web host's logs. */
export const links = {
  cases: (status: CaseStatus, caseId = ''): string => `#/${status}/${caseId}`,
  account: (handle = ''): string => `#/accounts/${handle}`,
  audit: '#/audit',
};

function onNavigation(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function usePlace(): { section: string; itemId: string } {
  const [, section, itemId = ''] = useSyncExternalStore(onNavigation, () => location.hash).split('/');
  return { section: section || 'open', itemId };
}
