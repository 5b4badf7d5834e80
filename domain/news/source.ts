import type { Topic } from '@/domain/topics';

export interface NewsSource {
  url: string;
  /** Set only when all of the feed is about it. */
  topic?: Topic;
  /** For a local outlet: a point in the town that it covers. */
  home?: { lat: number; lng: number };
  /** The IANA zone of the dates that it writes without one. */
  timeZone?: string;
}
