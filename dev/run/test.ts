import './scratchState';

import { PROJECT_ID } from '@/dev/addresses';
import { missingIndexes } from '@/dev/harness/indexCheck';
import { runTool, SetupError } from '@/scripts/support/command';

import { endOfRun, runWithCleanup } from './lifetime';
import { chromiumPath } from './prerequisites';
import { startDatabase, startExportedApp } from './stack';

const [suiteName = 'all', ...args] = process.argv.slice(2);

// The arguments go first, or Jest would take a path for one more project's name.
const jest = (projects: string[], extra: string[] = [], env = {}): Promise<void> =>
  runTool('jest', [...args, ...extra, '--selectProjects', ...projects], { env, signal: endOfRun });

async function browserTests(): Promise<void> {
  await runTool('playwright', ['test', ...args], { signal: endOfRun });
  const missing = await missingIndexes(PROJECT_ID);
  if (missing.length > 0)
    throw new SetupError(`The app's queries need indexes that are not declared:\n${missing.join('\n')}`);
}

const SUITES: Record<string, () => Promise<void>> = {
  unit: () => jest(['ios', 'android']),
  async server() {
    await startDatabase();
    await jest(['server']);
  },
  async faults() {
    await startDatabase();
    await jest(['server'], ['--roots', 'tests/faults'], { FULL_FAULTS: '1' });
  },
  async e2e() {
    chromiumPath();
    await startExportedApp({});
    await browserTests();
  },
  async all() {
    chromiumPath();
    await startExportedApp({});
    await jest(['ios', 'android', 'server']);
    await browserTests();
  },
};

runWithCleanup(async () => {
  const suite = SUITES[suiteName];
  if (!suite) throw new SetupError('`npm test` takes no arguments. Pass them to test:unit, test:server or test:e2e.');
  await suite();
});
