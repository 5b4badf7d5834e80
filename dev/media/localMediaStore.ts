import type { Identity } from '@/lib/firebase/identity';
import type { MediaStore } from '@/lib/services/mediaStore';

export function createLocalMediaStore(_identity: Identity): MediaStore | null {
  return null;
}
