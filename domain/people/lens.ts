import type { Circle } from './circle';

/** Whatever could reach a person in a list: who made it, what it says, and which outlets carry it. */
export interface Subject {
  authorId?: string | null;
  text?: string | null;
  publishers?: readonly string[];
}

/** Whether a subject may be shown to the viewer. Every list, on the server and in the app, filters through one. */
export type Lens = (subject: Subject) => boolean;

export function createLens(_viewerId: string, circle: Circle, _now: number): Lens {
  const blocked = new Set(circle.blocked);
  return ({ authorId }) => !(authorId && blocked.has(authorId));
}
