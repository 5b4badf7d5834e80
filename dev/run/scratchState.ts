// Import this first. Tests and benchmarks start from nothing, in a folder apart from the data of `npm run dev`.
import '@/dev/emulatorEnv';

import { fromRoot } from '@/scripts/support/paths';

process.env.WRENWIRE_STATE = fromRoot('.dev', 'scratch');
