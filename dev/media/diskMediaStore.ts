import type { Clock } from '@/domain/time';
import type { ServerMediaStore } from '@/functions/src/core/services';

export function createDiskMediaStore(_clock: Clock): ServerMediaStore | null {
  return null;
}
