import { deleteMatching } from '@/functions/src/core/documents';
import type { Feature } from '@/functions/src/core/feature';

import { findAccount, getStaffProfile, setBadge, setSuspended } from './accounts';
import { listAuditLog } from './audit';
import { getCase, listCases } from './cases';
import { decideCase, followUpDecision } from './decisions';
import { fileReport } from './fileReport';
import { hiddenProfilePath, moderatedProfile } from './moderatedProfile';
import { expireCases } from './retention';

export const moderation: Feature = {
  calls: { getStaffProfile, listCases, getCase, decideCase, findAccount, setSuspended, setBadge, listAuditLog },
  triggers: { fileReport, followUpDecision },
  jobs: { expireCases },
  moderated: { user: moderatedProfile },
  // Cases about the person run their time, so that deleting an account destroys no evidence.
  async erase({ db }, uid) {
    await db.doc(`staff/${uid}`).delete();
    await db.doc(hiddenProfilePath(uid)).delete();
    await deleteMatching(db.collection('reports').where('reporterId', '==', uid));
  },
};
