import { createElement } from 'react';

import { lazyScreen } from '@/components/shell/lazyScreen';
import { askToConfirm, openSheet, type SheetAction } from '@/components/ui/sheets';
import type { Chirp } from '@/domain/chirps/chirp';
import { resolveReport } from '@/lib/events/amendments';
import type { AppDispatch } from '@/lib/store/store';

const CorrectionForm = lazyScreen(async () => (await import('./CorrectionForm')).CorrectionForm);

export async function askToResolve(dispatch: AppDispatch, chirpId: string): Promise<void> {
  const confirmed = await askToConfirm({
    title: 'Is it over?',
    message:
      'Your report will show as resolved, and those who confirmed or reposted it will be told. This can’t be undone.',
    confirm: 'Give the all-clear',
    cancel: 'Not yet',
  });
  if (confirmed) dispatch(resolveReport(chirpId));
}

/** The row of an author's own menu, for as long as the Chirp has no correction. */
export function correctionAction(chirp: Chirp): SheetAction | null {
  if (chirp.correction) return null;
  const title = 'Add a correction';
  return {
    icon: 'pencil-plus-outline',
    title,
    onPress: () => openSheet({ title, render: (close) => createElement(CorrectionForm, { chirp, onDone: close }) }),
  };
}
