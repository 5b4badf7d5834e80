import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/refusal';
import { systemClock } from '@/domain/time';
import { changeStaffRole } from '@/functions/src/moderation/role';

import { runMain, SetupError } from './support/command';

const USAGE = 'Usage: npm run staff -- grant|revoke <handle> [--project <id>]';

const OUTCOMES = {
  grant: { changed: 'is now a moderator', same: 'was already a moderator' },
  revoke: { changed: 'is no longer a moderator', same: 'was not a moderator' },
};

runMain(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } });
  const [action, handle, ...extra] = positionals;
  if ((action !== 'grant' && action !== 'revoke') || !handle || extra.length > 0) throw new SetupError(USAGE);
  const projectId = values.project ?? process.env.GCLOUD_PROJECT;
  if (!projectId) throw new SetupError('Name the Firebase project, with --project or GCLOUD_PROJECT.');

  const db = getFirestore(initializeApp({ projectId }));
  try {
    const changed = await changeStaffRole({ db, clock: systemClock }, action, handle);
    console.log(`${handle} ${OUTCOMES[action][changed ? 'changed' : 'same']} in ${projectId}.`);
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(error.message) : error;
  }
});
