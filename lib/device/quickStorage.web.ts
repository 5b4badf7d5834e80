import type { QuickStorage } from './quickStorage';

const KEY = 'wrenwire.firstScreen';

// It only ever repeats what the database holds, so a browser that refuses or garbles it loses nothing but time.
export const quickStorage: QuickStorage = {
  read() {
    try {
      return JSON.parse(localStorage.getItem(KEY) ?? 'null') as unknown;
    } catch {
      return null;
    }
  },
  write(value) {
    try {
      localStorage.removeItem(KEY);
      if (value !== null) localStorage.setItem(KEY, JSON.stringify(value));
    } catch {
      // The old value has gone, so nothing stale is left either.
    }
  },
};
