import { modulesIn } from '@/dev/harness/modulesIn';
import { createTriggerPump } from '@/dev/harness/triggerPump';
import type { ServerContext } from '@/functions/src/core/feature';
import { jobsOf, runJob } from '@/functions/src/core/run';

export interface Seeding {
  ctx: ServerContext;
  /** `npm run preview` wants a feed of at least 400 items. */
  large: boolean;
  /** Runs the triggers for what has been written so far. It is also done after every step. */
  settle(): Promise<void>;
}

/** The default export of each file in dev/seed/steps, which run in the order of their names. */
export type SeedStep = (seeding: Seeding) => Promise<void>;

export async function seed(ctx: ServerContext, large: boolean): Promise<void> {
  const pump = createTriggerPump(ctx);
  const settle = (): Promise<void> => pump.settle({ concurrency: 4 });
  for (const { load } of modulesIn<SeedStep>('dev/seed/steps')) {
    await load()({ ctx, large, settle });
    await settle();
  }
  for (const name of Object.keys(jobsOf(ctx.features))) await runJob(ctx, name);
  await settle();
}
