import type { QuerySpec } from '@/lib/firebase/documents';

/** All that the ring row listens to. Both hold documents only for Stories that have not been swept yet. */
export function ringQueries(uid: string): Record<'rings' | 'views', QuerySpec> {
  const where = [['viewerId', '==', uid]] as const;
  return { rings: { collection: 'storyRings', where }, views: { collection: 'storyViews', where } };
}
