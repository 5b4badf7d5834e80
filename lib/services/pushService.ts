import type { PushPayload } from '@/domain/notifications/push';

/** The app's half of push. Only the server sends, so `send(userId, payload)` is on its half, `PushSender`. */
export interface PushService {
  /** Resolves to the token by which this device can be reached, or null if it cannot be. */
  register(): Promise<string | null>;
  /** Calls `handler` for each push that arrives while the app is open. Returns a function that stops it. */
  onMessage(handler: (payload: PushPayload) => void): () => void;
}
