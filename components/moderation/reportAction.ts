import { createElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet, type SheetAction } from '@/components/ui/sheets';
import { type ReportTarget, TARGET_NOUNS } from '@/domain/moderation/target';

const ReportForm = lazyScreen(async () => (await import('./ReportForm')).ReportForm);

/** The "Report" row of any item's menu. */
export function reportAction(target: ReportTarget): SheetAction {
  const title = `Report ${TARGET_NOUNS[target.targetType]}`;
  return {
    icon: 'flag-outline',
    title,
    destructive: true,
    onPress: () => openSheet({ title, render: (close) => createElement(ReportForm, { target, onSent: close }) }),
  };
}
