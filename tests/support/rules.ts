import { randomBytes } from 'node:crypto';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { joinedRules } from '@/scripts/support/firestoreFiles';

export { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
export { serverTimestamp } from 'firebase/firestore';

const active = { state: 'active', pausedUntil: null };

/** The people in every rules test. `newcomer` has signed in but has no account yet. */
const STANDINGS = {
  owner: active,
  friend: active,
  stranger: active,
  moderator: active,
  suspended: { ...active, state: 'suspended' },
  deleted: { ...active, state: 'deleted' },
  paused: { ...active, pausedUntil: new Date(Date.UTC(2999, 0)) },
};

/** The project's rules on an emptied database: `rules.as('owner').doc(path).set(fields)`. Null is signed out. */
export function rulesUnderTest() {
  let environment: RulesTestEnvironment;
  const clients = new Map();

  const given = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      const batch = db.batch();
      for (const [path, fields] of Object.entries(documents)) batch.set(db.doc(path), fields);
      await batch.commit();
    });

  beforeAll(async () => {
    // The SDK logs every denial, and denials are what these tests are after.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomBytes(6).toString('hex')}`,
      firestore: { rules: joinedRules() },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const people = Object.entries(STANDINGS).flatMap(([uid, standing]) => [
      [`accounts/${uid}`, standing],
      [
        `users/${uid}`,
        {
          handle: uid,
          displayName: uid,
          photoKey: null,
          bio: '',
          interests: ['weather', 'sports', 'science'],
          badge: null,
          followerCount: 0,
          followingCount: 0,
          deleted: uid === 'deleted',
        },
      ],
      [`circles/${uid}`, { following: [], blocked: [] }],
    ]);
    await given({ ...Object.fromEntries(people), 'staff/moderator': { role: 'moderator' } });
  });
  afterAll(() => environment.cleanup());

  function as(uid: string | null): ReturnType<ReturnType<RulesTestEnvironment['authenticatedContext']>['firestore']> {
    if (!clients.has(uid))
      clients.set(
        uid,
        (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore(),
      );
    return clients.get(uid);
  }

  return { as, given };
}
