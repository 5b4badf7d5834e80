import { SECOND_MS } from '@/domain/time';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** A stalled connection neither answers nor fails, so every wait on the network has a limit. */
export function withTimeout<Result>(work: Promise<Result>, ms = REQUEST_TIMEOUT_MS): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The request timed out.')), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** How long to wait after this many failures in a row: 1 s, doubling up to 30 s. */
export function backoffMs(failures: number): number {
  return Math.min(30, 2 ** (failures - 1)) * SECOND_MS;
}
