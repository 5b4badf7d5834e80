import { createAction } from '@reduxjs/toolkit';

import type { Bundle } from '@/domain/bundle';

/** Items have come from the server or the saved copy. `askedAt` keeps an old answer from undoing a newer tap. */
export const bundleReceived = createAction('bundleReceived', (bundle: Bundle, askedAt: number = Date.now()) => ({
  payload: bundle,
  meta: { askedAt },
}));

/** Empties every slice that holds anything of the person. */
export const sessionEnded = createAction<{ onPurpose: boolean }>('sessionEnded');
