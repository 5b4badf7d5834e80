import type { Query } from 'firebase-admin/firestore';

import { REPORTS_KEPT_DAYS } from '@/domain/moderation/report';
import { DAY_MS } from '@/domain/time';
import { deleteMatching, inPages } from '@/functions/src/core/documents';
import type { Job, ServerContext } from '@/functions/src/core/feature';

/** When a case that has just been reported or decided expires. */
export function newExpiry({ clock }: ServerContext): Date {
  return new Date(clock.now() + REPORTS_KEPT_DAYS * DAY_MS);
}

export function reportsIn({ db }: ServerContext, caseId: string): Query {
  return db.collection('reports').where('caseId', '==', caseId);
}

export const expireCases: Job = {
  everyMinutes: 60,
  exclusive: true,
  async run(ctx) {
    for await (const page of inPages(ctx.db.collection('cases').where('expiresAt', '<=', new Date(ctx.clock.now())))) {
      for (const expired of page) {
        await deleteMatching(reportsIn(ctx, expired.id));
        const ifUnchanged = { lastUpdateTime: expired.updateTime };
        // A hidden thing's case is the only way to restore it.
        if (expired.get('status') === 'hidden') await expired.ref.update({ copy: null, expiresAt: null }, ifUnchanged);
        else await expired.ref.delete(ifUnchanged);
      }
    }
  },
};
