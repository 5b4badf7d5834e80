import { runMain } from '@/scripts/support/command';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
const ending = new AbortController();
let cleaning: Promise<void> | undefined;

/** Aborts as soon as the run starts to end. */
export const endOfRun = ending.signal;

/** Registers something to undo when the run ends, however it ends. The last registered goes first. */
export function onEnd(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function undoAll(): Promise<void> {
  ending.abort();
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) await cleanup();
}

const cleanUp = (): Promise<void> => (cleaning ??= undoAll());

/** Runs `main`, and leaves nothing running after it ends, fails or is interrupted. */
export function runWithCleanup(main: () => Promise<unknown>, interruptedExitCode = 130): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void cleanUp().then(() => process.exit(interruptedExitCode)));
  }
  process.on('uncaughtException', (error) => {
    if (endOfRun.aborted) return;
    console.error(error);
    void cleanUp().then(() => process.exit(1));
  });
  runMain(() => main().finally(cleanUp));
}
