import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Standing } from '@/domain/account/account';
import { handleProblem, normalizeHandle } from '@/domain/account/handle';
import { type AccountRecord, findAccountSchema, setBadgeSchema, setSuspendedSchema } from '@/domain/moderation/calls';
import type { User } from '@/domain/people/user';
import { Refusal } from '@/domain/refusal';
import { noInputSchema } from '@/domain/schemas';
import { ownerOfHandle } from '@/functions/src/account/handles';
import { signInHashesOf } from '@/functions/src/account/signIns';
import { readDoc } from '@/functions/src/core/documents';
import type { Callable, ServerContext } from '@/functions/src/core/feature';
import { touched } from '@/functions/src/core/tally';

import { logAction, readAuditPage } from './audit';
import { liftSignIns, suspendSignIns } from './suspendedSignIns';

type Account = Omit<AccountRecord, 'history'>;

export async function requireOwnerOf(db: Firestore, typedHandle: string): Promise<string> {
  const handle = normalizeHandle(typedHandle);
  if (handleProblem(handle)) throw new Refusal('not-found', 'That is not a handle.');
  const uid = await ownerOfHandle(db, handle);
  if (!uid) throw new Refusal('not-found', `Nobody has the handle @${handle}.`);
  return uid;
}

async function readAccount(db: Firestore, uid: string, tx?: Transaction): Promise<Account> {
  const [user, standing, role] = await Promise.all([
    readDoc<User>(db, `users/${uid}`, tx),
    readDoc<Standing>(db, `accounts/${uid}`, tx),
    readDoc(db, `staff/${uid}`, tx),
  ]);
  if (!user || !standing) throw new Refusal('not-found', 'There is no such account.');
  return { user, state: standing.state, isStaff: role !== null };
}

async function readLivingAccount(db: Firestore, uid: string, tx: Transaction): Promise<Account> {
  const account = await readAccount(db, uid, tx);
  if (account.state === 'deleted') throw new Refusal('failed-precondition', 'That account has been deleted.');
  return account;
}

export async function readAccountRecord({ db }: ServerContext, uid: string): Promise<AccountRecord> {
  const [account, history] = await Promise.all([
    readAccount(db, uid),
    readAuditPage(db.collection('auditLog').where('userId', '==', uid), null),
  ]);
  return { ...account, history };
}

export const getStaffProfile: Callable<'getStaffProfile'> = {
  access: 'staff',
  input: noInputSchema,
  run: ({ db }, staffId) => readDoc<User>(db, `users/${staffId}`),
};

export const findAccount: Callable<'findAccount'> = {
  access: 'staff',
  input: findAccountSchema,
  run: async (ctx, _staffId, { handle }) => readAccountRecord(ctx, await requireOwnerOf(ctx.db, handle)),
};

export const setSuspended: Callable<'setSuspended'> = {
  access: 'staff',
  input: setSuspendedSchema,
  run: (ctx, staffId, { userId, suspended, note }) =>
    ctx.db.runTransaction(async (tx) => {
      const account = await readLivingAccount(ctx.db, userId, tx);
      const state = suspended ? 'suspended' : 'active';
      if (account.state === state) return null;
      // Otherwise one moderator could lock out all the others.
      if (suspended && account.isStaff) {
        throw new Refusal('failed-precondition', 'Staff can’t be suspended until an operator revokes their role.');
      }
      // This cannot wait for `deleteAccount`, since a client can delete its Firebase user without calling that.
      const signIns = await signInHashesOf(ctx, userId);
      if (suspended) suspendSignIns(ctx.db, tx, signIns);
      else liftSignIns(ctx.db, tx, signIns);
      tx.update(ctx.db.doc(`accounts/${userId}`), { state });
      logAction(ctx, tx, { action: suspended ? 'suspend' : 'lift', staffId, userId, note });
      return null;
    }),
};

export const setBadge: Callable<'setBadge'> = {
  access: 'staff',
  input: setBadgeSchema,
  run: (ctx, staffId, { userId, badge }) =>
    ctx.db.runTransaction(async (tx) => {
      const { user } = await readLivingAccount(ctx.db, userId, tx);
      if (user.badge === badge) return null;
      tx.update(ctx.db.doc(`users/${userId}`), { badge, ...touched() });
      logAction(ctx, tx, { action: 'badge', staffId, userId, badge, note: '' });
      return null;
    }),
};
