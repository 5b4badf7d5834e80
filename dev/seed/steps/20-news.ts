import type { SeedStep } from '@/dev/seed/seed';
import { runJob } from '@/functions/src/core/run';

const seedNews: SeedStep = ({ ctx }) => runJob(ctx, 'readNews');

export default seedNews;
