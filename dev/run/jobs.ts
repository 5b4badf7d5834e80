import { MINUTE_MS } from '@/domain/time';
import type { ServerContext } from '@/functions/src/core/feature';
import { jobsOf, runJob } from '@/functions/src/core/run';

import { onEnd } from './lifetime';

let queue: Promise<unknown> = Promise.resolve();

/** One job at a time, so that a run which is asked for is not skipped for one already under way. */
export function runJobInTurn(ctx: ServerContext, name: string): Promise<void> {
  const run = queue.then(() => runJob(ctx, name));
  queue = run.catch(() => undefined);
  return run;
}

/** The emulator never fires scheduled functions, so the runner does: now, and then on their schedules. */
export function tickJobs(ctx: ServerContext): void {
  // A job that is cut off would hold its lease into the next start.
  onEnd(() => queue);
  for (const [name, { everyMinutes }] of Object.entries(jobsOf(ctx.features))) {
    const tick = (): void =>
      void runJobInTurn(ctx, name).catch((error: unknown) => console.error(`Job ${name} failed:`, error));
    const timer = setInterval(tick, everyMinutes * MINUTE_MS);
    onEnd(() => clearInterval(timer));
    tick();
  }
}
