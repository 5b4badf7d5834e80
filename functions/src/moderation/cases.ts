import type { Transaction } from 'firebase-admin/firestore';

import { PAGE_SIZE } from '@/domain/limits';
import { caseSchema, listCasesSchema } from '@/domain/moderation/calls';
import type { Case } from '@/domain/moderation/case';
import type { Report } from '@/domain/moderation/report';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import { HOUR_MS } from '@/domain/time';
import { readDoc, readDocs, readQuery } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';

import { readAccountRecord } from './accounts';
import { reportsIn } from './retention';
import { readStaffPage } from './staffPage';

export async function requireCase({ db }: ServerContext, caseId: string, tx?: Transaction): Promise<Case> {
  const found = await readDoc<Case>(db, `cases/${caseId}`, tx);
  if (!found) throw new Refusal('not-found', 'There is no such case. It may have expired.');
  return found;
}

export const listCases: Callable<'listCases'> = {
  access: 'staff',
  input: listCasesSchema,
  run: ({ db }, _staffId, { status, cursor }) =>
    readStaffPage(db.collection('cases').where('status', '==', status), cursor, {
      by: 'since',
      // What has waited longest comes first.
      direction: status === 'open' ? 'asc' : 'desc',
      peopleIn: ({ authorId }: Case) => [authorId],
    }),
};

async function mediaUrlOf({ media, clock }: ServerContext, { copy }: Case): Promise<string | null> {
  const key = copy?.media?.key;
  return key && media && (await media.describe(key)) ? media.urlFor(key, clock.now() + HOUR_MS) : null;
}

export const getCase: Callable<'getCase'> = {
  access: 'staff',
  input: caseSchema,
  async run(ctx, _staffId, { caseId }) {
    const found = await requireCase(ctx, caseId);
    const [reports, author, mediaUrl] = await Promise.all([
      readQuery<Report>(reportsIn(ctx, caseId).orderBy('createdAt', 'desc').limit(PAGE_SIZE)),
      readAccountRecord(ctx, found.authorId),
      mediaUrlOf(ctx, found),
    ]);
    const users = await readDocs<User>(ctx.db, 'users', [
      ...reports.map(({ reporterId }) => reporterId),
      ...(found.copy?.context ?? []).map(({ authorId }) => authorId),
    ]);
    return { case: found, reports, users, author, mediaUrl };
  },
};
