import { SECOND_MS } from '@/domain/time';

import type { DatabaseFile } from './localStore';
import { sqliteFile } from './sqliteFile';

const LOCK = 'wrenwire.database';
/** In localStorage from when any tab wants the file gone until the one that holds it has seen to that. */
const WIPE_DUE = 'wrenwire.wipeDue';
/** A page that is closing lets go within this time, so one that doesn't is another tab. */
const HANDOVER_MS = SECOND_MS;
/** SQLite's worker gives no error if its script can't be fetched. */
const LOAD_MS = 15 * SECOND_MS;

const delay = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Takes the lock for as long as the page lives, in its turn. */
function holdLock(onBusy: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onBusy();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });
}

/**
 * One page at a time can have the file, and SQLite never recovers in a page that tried while another had it. So tabs
 * queue for a lock, and go without a database until it is theirs.
 */
export function deviceDatabase(): DatabaseFile {
  const file = sqliteFile();
  let state: 'queued' | 'loading' | 'held' = 'queued';
  let stopWaiting: () => void;
  const waited = new Promise<void>((resolve) => (stopWaiting = resolve));

  async function wipeIfDue(): Promise<void> {
    if (!localStorage.getItem(WIPE_DUE)) return;
    await file.destroy();
    localStorage.removeItem(WIPE_DUE);
  }

  async function take(): Promise<void> {
    await holdLock(() => void delay(HANDOVER_MS).then(() => state === 'queued' && stopWaiting()));
    state = 'loading';
    void delay(LOAD_MS).then(stopWaiting);
    await file.load();
    await wipeIfDue();
    state = 'held';
  }
  const taken = take();
  taken.finally(() => stopWaiting()).catch(() => undefined);

  async function requireHeld(): Promise<void> {
    await waited;
    if (state !== 'held') throw new Error('This tab does not hold the database.');
  }

  return {
    async open() {
      await requireHeld();
      await wipeIfDue();
      return file.open();
    },
    async destroy() {
      localStorage.setItem(WIPE_DUE, String(Date.now()));
      await requireHeld();
      await wipeIfDue();
    },
    watch({ onAvailable, onWipeDue }) {
      waited.then(() => (state === 'held' ? undefined : taken.then(onAvailable))).catch(() => undefined);
      window.addEventListener('storage', ({ key, newValue }) => {
        if (key === WIPE_DUE && newValue && state === 'held') onWipeDue();
      });
    },
  };
}
