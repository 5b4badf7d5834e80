/** What a push carries. It names the sender and leaves out what they wrote. */
export interface PushPayload {
  /** The in-app entry that this push announces. */
  notificationId: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  path: string;
}
