import { Refusal } from '@/domain/refusal';

export const fencePath = (uid: string): string => `users/${uid}/private/fence`;

/**
 * What no later write of the device's can contradict, and so goes without the fence's read: things said once under an id
 * of their own, signals, and changes that go one way only. A repost is in `chirps` too, but its id has an underscore.
 */
const NEVER_CONTRADICTED = /^(conversations|notifications|reelComments|storyViews)\/|^chirps\/[^_]+$/;

export const needsFence = (path: string): boolean => !NEVER_CONTRADICTED.test(path);

export type FencedWrite = (uid: string, write: () => Promise<void>) => Promise<void>;

/**
 * A write that got no answer may still be on its way, and could land after a later one. So each commits only if the
 * person's fence document is as it was when the write set out, and moving the fence makes Firestore refuse them all.
 * This moves it before any write that may have such a one behind it: the first of a run, and the first after a failure.
 */
export function createFence(move: (uid: string) => Promise<void>): FencedWrite {
  const moved = new Map<string, Promise<void>>();
  return async (uid, write) => {
    try {
      if (!moved.has(uid)) moved.set(uid, move(uid));
      await moved.get(uid);
    } catch (error) {
      moved.delete(uid);
      throw error;
    }
    try {
      await write();
    } catch (error) {
      if (!(error instanceof Refusal)) moved.delete(uid);
      throw error;
    }
  };
}
