import './scratchState';

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ID } from '@/dev/addresses';
import { missingIndexes } from '@/dev/harness/indexCheck';
import { runTool, SetupError } from '@/scripts/support/command';

import { endOfRun, onEnd, runWithCleanup } from './lifetime';
import { chromiumPath } from './prerequisites';
import { startDatabase, startExportedApp } from './stack';

/**
 * The Firestore emulator goes on serving the listeners of pages that have closed, and after some dozens of tests that
 * stalls it. So the whole browser suite runs in parts, each on a new backend.
 */
const BROWSER_PARTS = 5;

const [suiteName = 'all', ...args] = process.argv.slice(2);

// The arguments go first, or Jest would take a path for one more project's name.
const jest = (projects: string[], extra: string[] = [], env = {}): Promise<void> =>
  runTool('jest', [...args, ...extra, '--selectProjects', ...projects], { env, signal: endOfRun });

/** Runs a suite in a process of its own, which starts and stops its own emulators. */
async function runApart(...suite: string[]): Promise<void> {
  const child = spawn(process.execPath, [...process.execArgv, __filename, ...suite], { stdio: 'inherit' });
  const exited = once(child, 'exit');
  onEnd(() => child.kill('SIGINT') && exited);
  const [code] = await exited;
  if (code !== 0) throw new SetupError(`Failed: ${suite.join(' ')}`);
}

async function allBrowserTests(): Promise<void> {
  for (let part = 1; part <= BROWSER_PARTS; part++) await runApart('e2e', `--shard=${part}/${BROWSER_PARTS}`);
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
    if (args.length === 0) return allBrowserTests();
    await startExportedApp({});
    await runTool('playwright', ['test', ...args], { signal: endOfRun });
    const missing = await missingIndexes(PROJECT_ID);
    if (missing.length > 0)
      throw new SetupError(`The app's queries need indexes that are not declared:\n${missing.join('\n')}`);
  },
  async all() {
    chromiumPath();
    await runApart('server');
    await runApart('unit');
    await allBrowserTests();
  },
};

runWithCleanup(async () => {
  const suite = SUITES[suiteName];
  if (!suite) throw new SetupError('`npm test` takes no arguments. Pass them to test:unit, test:server or test:e2e.');
  await suite();
});
