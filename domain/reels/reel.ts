export type ReelStatus = 'processing' | 'ready' | 'failed' | 'hidden' | 'removed';

/** `reels/{id}`. */
export interface Reel {
  id: string;
  authorId: string;
  videoKey: string | null;
  thumbKey: string | null;
  durationSec: number;
  caption: string;
  tags: string[];
  likeCount: number;
  commentCount: number;
  status: ReelStatus;
  createdAt: number;
}
