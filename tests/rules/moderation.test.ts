import { MAX_BYTES_PER_CHAR } from '@/domain/limits';
import { MAX_NOTE_CHARS, REPORT_REASONS, reportPath } from '@/domain/moderation/report';
import { REPORT_TARGET_TYPES } from '@/domain/moderation/target';
import { assertFails, assertSucceeds, rulesUnderTest, serverTimestamp } from '@/tests/support/rules';

const rules = rulesUnderTest();
const LONGEST_NOTE = 'x'.repeat(MAX_NOTE_CHARS * MAX_BYTES_PER_CHAR);

function send(uid: string | null, changes: object = {}, path?: string) {
  const report = {
    reporterId: uid ?? 'owner',
    targetType: 'chirp' as const,
    targetId: 'c1',
    reason: 'spam',
    note: '',
    createdAt: serverTimestamp(),
    ...changes,
  };
  return rules
    .as(uid)
    .doc(path ?? reportPath(report.reporterId, report))
    .set(report, { merge: true });
}

it('takes a report of each type, for each reason, and again after it was filed', async () => {
  for (const targetType of REPORT_TARGET_TYPES) await assertSucceeds(send('owner', { targetType, targetId: 'a_b_c' }));
  await rules.given({
    'reports/owner_chirp_c1': { reporterId: 'owner', targetType: 'chirp', targetId: 'c1', caseId: 'chirp_c1' },
  });
  for (const reason of REPORT_REASONS) await assertSucceeds(send('owner', { reason, note: LONGEST_NOTE }));
  for (const change of [{ caseId: 'chirp_c2' }, { targetId: 'c2' }])
    await assertFails(send('owner', change, 'reports/owner_chirp_c1'));
  await assertFails(send('stranger', {}, 'reports/owner_chirp_c1'));
});

it('refuses a forged or malformed report', async () => {
  const faults = [
    { reporterId: 'friend' },
    { reason: 'dislike' },
    { targetType: 'staff' },
    { targetId: '' },
    { targetId: 7 },
    { note: `${LONGEST_NOTE}x` },
    { createdAt: new Date(0) },
    { caseId: 'chirp_c1' },
    { status: 'hidden' },
  ];
  for (const fault of faults) await assertFails(send('owner', fault));
  await assertFails(send('owner', {}, 'reports/owner_again'));
  for (const uid of ['suspended', 'deleted', 'paused', 'newcomer', null]) await assertFails(send(uid));
});

it.each([
  'reports/owner_chirp_c1',
  'cases/chirp_c1',
  'auditLog/a',
  'hiddenProfiles/owner',
  'staff/owner',
  'deletions/owner',
  'suspendedSignIns/hash',
])('lets no client read, change or delete %s', async (path) => {
  await assertFails(rules.as('owner').doc(path).set({ role: 'moderator' }));
  await rules.given({ [path]: { reporterId: 'owner', authorId: 'owner' } });
  for (const uid of ['owner', 'stranger', 'moderator', null]) {
    const ref = rules.as(uid).doc(path);
    await Promise.all([ref.get(), ref.parent.get(), ref.update({ status: 'closed' }), ref.delete()].map(assertFails));
  }
});

it('keeps an author from typing a hidden profile back in', async () => {
  const edit = (bio: string) => rules.as('owner').doc('users/owner').update({ bio, changedAt: serverTimestamp() });
  await assertSucceeds(edit('Before'));
  await rules.given({ 'hiddenProfiles/owner': { bio: 'Rude' } });
  await assertFails(edit('Rude'));
});
