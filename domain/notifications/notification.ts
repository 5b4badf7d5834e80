import type { Digest } from '@/domain/events/digest';
import type { ReportReason } from '@/domain/moderation/report';
import type { ReportTargetType } from '@/domain/moderation/target';
import { DAY_MS } from '@/domain/time';

import type { NotificationType } from './kinds';

/** An entry can need two more reads, its actor and its target, and a page must stay within 50. */
export const NOTIFICATIONS_PAGE_SIZE = 15;

/** Likes or reposts of one thing past this many only raise its count. As entries they would bury everything else. */
export const MAX_NOTIFIED_MARKS = 200;

export const NOTIFICATIONS_KEPT_MS = 90 * DAY_MS;

export type NotificationTargetType = ReportTargetType | 'cluster' | 'conversation';

/** `notifications/{userId}_{event}`. It holds ids and nobody's words, so that deleting and hiding hold here too. */
export interface Notification {
  id: string;
  userId: string;
  type: NotificationType;
  actorId: string | null;
  /** What the row quotes, and what likes and reposts are grouped by. */
  targetType: NotificationTargetType;
  targetId: string;
  /** The screen that it opens. Null is the actor's profile, whose handle can change. */
  path: string | null;
  /** Why moderators hid the target. */
  reason: ReportReason | null;
  /** What is new on a followed event. */
  digest?: Digest;
  read: boolean;
  createdAt: number;
}

export function notificationId(userId: string, eventId: string): string {
  return `${userId}_${eventId}`;
}
