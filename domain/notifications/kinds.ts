import { TARGET_NOUNS } from '@/domain/moderation/target';

import type { Notification, NotificationTargetType } from './notification';

/** The switches in Settings. firestore/notifications.rules repeats them. */
export const NOTIFICATION_SWITCHES = [
  'breaking',
  'coverage',
  'correction',
  'message',
  'reply',
  'mention',
  'like',
  'repost',
  'follow',
] as const;

export type NotificationSwitch = (typeof NOTIFICATION_SWITCHES)[number];

/** `notificationSettings/{uid}`. A switch that was never touched is on. */
export type NotificationSettings = Partial<Record<NotificationSwitch, boolean>>;

interface NotificationKind {
  /** Null for what cannot be turned off. */
  switch: NotificationSwitch | null;
  /** What happened. It follows the actor's name, or stands alone where there is no actor. */
  says(noun: string): string;
  /** Entries about one target share a row. */
  grouped?: boolean;
  /** Its pushes share the daily limit, `RATE_LIMITS.newsPush`. */
  rationed?: boolean;
  /** A later event with the same id brings the one entry back to the top, unread, and pushes again. */
  renews?: boolean;
  /** Another tab counts these as unread, so the entry arrives read. */
  countedElsewhere?: boolean;
}

const KINDS = {
  like: { switch: 'like', grouped: true, says: (noun) => `liked your ${noun}` },
  repost: { switch: 'repost', grouped: true, says: () => 'reposted your Chirp' },
  reply: { switch: 'reply', says: () => 'replied to your Chirp' },
  comment: { switch: 'reply', says: () => 'commented on your Reel' },
  mention: { switch: 'mention', says: () => 'mentioned you' },
  follow: { switch: 'follow', says: () => 'followed you' },
  message: { switch: 'message', renews: true, countedElsewhere: true, says: () => 'sent you a message' },
  breaking: { switch: 'breaking', rationed: true, grouped: true, says: () => 'Breaking news' },
  coverage: { switch: 'coverage', rationed: true, grouped: true, says: () => 'New on an event you follow' },
  correction: { switch: 'correction', says: () => 'corrected a Chirp you responded to' },
  resolved: { switch: 'correction', says: () => 'gave the all-clear on a report' },
  hidden: { switch: null, says: (noun) => `Moderators hid your ${noun}` },
  restored: { switch: null, says: (noun) => `Moderators restored your ${noun}` },
} satisfies Record<string, NotificationKind>;

export type NotificationType = keyof typeof KINDS;

export const NOTIFICATION_KINDS: Record<NotificationType, NotificationKind> = KINDS;

const NOUNS: Record<NotificationTargetType, string> = { ...TARGET_NOUNS, cluster: 'story', conversation: 'chat' };

export function whatHappened({ type, targetType }: Pick<Notification, 'type' | 'targetType'>): string {
  return NOTIFICATION_KINDS[type].says(NOUNS[targetType]);
}

export function isSwitchedOn(settings: NotificationSettings | undefined, name: NotificationSwitch | null): boolean {
  return name === null || settings?.[name] !== false;
}
