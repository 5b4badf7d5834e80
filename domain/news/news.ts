import type { Topic } from '@/domain/topics';

/** Where a story happened: the feed's own point, or the centre of a town that it names. */
export interface NewsPlace {
  /** Null for a point far from any town, such as an earthquake at sea. */
  city: string | null;
  country: string | null;
  lat: number;
  lng: number;
}

/** `newsItems/{id}`: one publisher's article. Its id comes from its canonical link. */
export interface NewsItem {
  id: string;
  clusterId: string;
  title: string;
  summary: string;
  url: string;
  /** The publisher's registrable domain. */
  domain: string;
  imageUrl: string | null;
  /** Never later than `seenAt`, and equal to it when the feed gave no readable date. */
  publishedAt: number;
  seenAt: number;
  place: NewsPlace | null;
  topics: Topic[];
  breaking: boolean;
}

/** The hour that made an event breaking news. */
export interface BreakingBurst {
  /** When the last publisher needed to break the story published it. */
  at: number;
  sourceCount: number;
  spanMs: number;
}

/** `clusters/{id}`: one event, shown as one card, which takes its wording from its lead article. */
export interface NewsCluster extends Pick<
  NewsItem,
  'title' | 'summary' | 'url' | 'domain' | 'imageUrl' | 'place' | 'topics'
> {
  id: string;
  leadItemId: string;
  /** Distinct publishers, first to publish first. */
  publishers: string[];
  itemCount: number;
  /** Publication times of its first and newest article. */
  firstAt: number;
  latestAt: number;
  breaking: BreakingBurst | null;
  /** Set when it was merged into another cluster. It stays, so that links to it still lead to the event. */
  mergedInto: string | null;
  /** The clusters that were merged into this one. */
  formerIds: string[];
}

/** The article that a Chirp is about, copied in so that its link card costs no read. */
export type NewsRef = Pick<NewsItem, 'id' | 'clusterId' | 'title' | 'url' | 'domain' | 'imageUrl'>;

/** `newsDesk/status`: how the latest reading of the sources went. */
export interface NewsDeskStatus {
  /** False when the sources could not be reached. */
  available: boolean;
  checkedAt: number;
}
