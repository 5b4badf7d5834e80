import { DAY_MS } from '@/domain/time';

/** How long a refusal waits for the author's device. A device that comes back later submits the Chirp afresh. */
export const REFUSAL_KEPT_MS = DAY_MS;
