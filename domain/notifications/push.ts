import type { NotificationType } from './kinds';

/** What a push carries. It names the sender and leaves out what they wrote. */
export interface PushPayload {
  /** The in-app entry that this push announces. */
  notificationId: string;
  type: NotificationType;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  path: string;
}

/** The Android channel that the app creates, and that an adapter must send on. */
export const PUSH_CHANNEL_ID = 'default';
