import { createMuteFinder } from '@/domain/mutes/matching';
import { isInForce } from '@/domain/mutes/mute';

import type { Circle } from './circle';

/** Whatever could reach a person in a list: who made it, what it says, and which outlets carry it. */
export interface Subject {
  authorId?: string | null;
  text?: string | null;
  publishers?: readonly string[];
}

/** Whether a subject may be shown to the viewer. Every list, on the server and in the app, filters through one. */
export type Lens = (subject: Subject) => boolean;

/** For what someone went looking for, which a block hides and a mute does not. */
export function createBlocksLens({ blocked }: Pick<Circle, 'blocked'>): Lens {
  const ids = new Set(blocked);
  return ({ authorId }) => !(authorId && ids.has(authorId));
}

/** Rules out what is blocked or muted. */
export function createLens(viewerId: string, circle: Circle, now: number): Lens {
  const isUnblocked = createBlocksLens(circle);
  const inForce = Object.values(circle.mutes ?? {}).filter((mute) => isInForce(mute, now));
  const mutesOn = createMuteFinder(viewerId, inForce);
  return (subject) => isUnblocked(subject) && mutesOn(subject).length === 0;
}
