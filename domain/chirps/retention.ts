import { DAY_MS } from '@/domain/time';

/** How long staff can still see a deleted Chirp, for a report that was begun before it went. */
export const DELETED_COPY_KEPT_MS = DAY_MS;

/** How long a refusal waits for the author's device. A device that comes back later submits the Chirp afresh. */
export const REFUSAL_KEPT_MS = DAY_MS;
