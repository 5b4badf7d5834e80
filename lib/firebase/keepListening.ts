import { Refusal } from '@/domain/refusal';

import type { Stop } from './documents';
import { backoffMs } from './timeout';

type Listen<Value> = (onValue: (value: Value) => void, onError: (error: unknown) => void) => Stop;

/** Firestore ends a listener at its first error. This starts it again, with backoff, unless access was refused. */
export function keepListening<Value>(
  listen: Listen<Value>,
  onValue: (value: Value) => void,
  onError?: (error: unknown) => void,
): Stop {
  let failures = 0;
  let stop: Stop;

  function start(): void {
    stop = listen(
      (value) => {
        failures = 0;
        onValue(value);
      },
      (error) => {
        if (!(error instanceof Refusal)) {
          const timer = setTimeout(start, backoffMs(++failures));
          stop = () => clearTimeout(timer);
        }
        onError?.(error);
      },
    );
  }

  start();
  return () => stop();
}

/** Starts a listener whose code must be loaded first. A browser fetches that code, so loading is retried too. */
export function listenOnceLoaded<Code>(
  load: () => Promise<Code>,
  listen: (code: Code) => Stop,
  onError?: (error: unknown) => void,
): Stop {
  let stopListening: Stop | undefined;
  const stopLoading = keepListening<Code>(
    (emit, fail) => {
      let wanted = true;
      load().then(
        (code) => wanted && emit(code),
        (error: unknown) => wanted && fail(error),
      );
      return () => (wanted = false);
    },
    (code) => (stopListening = listen(code)),
    onError,
  );
  return () => {
    stopLoading();
    stopListening?.();
  };
}
