import type { OutletId } from '@/dev/publishers/outlets';
import type { Scene } from '@/dev/publishers/pictures/drawPicture';
import type { Point } from '@/domain/places/geo';
import type { Topic } from '@/domain/topics';

/** An invented event, and how each outlet words it, in the order in which they publish. */
export interface SampleStory {
  topic: Topic;
  /** When the first outlet published it. */
  minutesAgo: number;
  /** The time from each outlet to the next, where it is not the usual one. */
  minutesApart?: number;
  point?: Point;
  scene?: Scene;
  summary: string;
  headlines: Partial<Record<OutletId, string>>;
}
