import { createHash } from 'node:crypto';

import type { ServerContext } from '@/functions/src/core/feature';

export function isUnknownUser(error: unknown): boolean {
  return (error as { code?: string }).code === 'auth/user-not-found';
}

/**
 * A hash of each provider identity that signs in as `uid`, and none once the Firebase user is gone. An identity that
 * comes back gets a new uid, but has the same hash.
 */
export async function signInHashesOf({ auth }: ServerContext, uid: string): Promise<string[]> {
  try {
    const { providerData } = await auth.getUser(uid);
    return providerData.map(({ providerId, uid: subject }) =>
      createHash('sha256').update(`${providerId}\n${subject}`).digest('hex'),
    );
  } catch (error) {
    if (isUnknownUser(error)) return [];
    throw error;
  }
}
