export const REPORT_TARGET_TYPES = ['chirp', 'user', 'message', 'story', 'reel', 'comment'] as const;

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export interface ReportTarget {
  targetType: ReportTargetType;
  /** The document's id; for a message, `conversationId_messageId`. */
  targetId: string;
}

/** What staff see of a reported thing. */
export interface ReportedContent {
  authorId: string;
  text: string;
  media: { key: string; type: 'image' | 'video' | 'audio' } | null;
  createdAt: number;
  /** What it answered or followed, oldest first. */
  context: { authorId: string; text: string }[];
}

export const TARGET_NOUNS: Record<ReportTargetType, string> = {
  chirp: 'Chirp',
  user: 'profile',
  message: 'message',
  story: 'Story',
  reel: 'Reel',
  comment: 'comment',
};
