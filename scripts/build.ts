import { rmSync } from 'node:fs';

import { build } from 'esbuild';

import { runMain, runTool, SetupError } from './support/command';
import { buildConsole } from './support/consoleBundle';
import { writeFirestoreFiles } from './support/firestoreFiles';
import { functionsBundle } from './support/functionsBundle';
import { fromRoot } from './support/paths';
import { devTracesIn } from './support/releaseCheck';
import { readEnvFile } from './support/releaseSettings';
import { EXPO_ENV, exportWeb } from './support/webExport';

// Hermes ships no compiler for Linux on Arm. Plain JavaScript runs too, but starts more slowly.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function exportPhone(platform: string, output: string): Promise<void> {
  return runTool('expo', ['export', '--platform', platform, '--output-dir', output, ...BYTECODE], {
    quiet: true,
    env: EXPO_ENV,
  });
}

const OUTPUTS: Record<string, (output: string) => Promise<unknown>> = {
  'functions/lib': () => build(functionsBundle('functions/src/index.ts', 'functions')),
  'dist/console': (output) => buildConsole('console/index.ts', output),
  'dist/web': (output) => exportWeb('.', output),
  'dist/ios': (output) => exportPhone('ios', output),
  'dist/android': (output) => exportPhone('android', output),
};

runMain(async () => {
  for (const [name, value] of Object.entries(readEnvFile('.env'))) process.env[name] ??= value;
  // It reads the environment as it loads.
  const settings = (await import('@/lib/services/settings')).readSettings();
  if ('problem' in settings) throw new SetupError(settings.problem);

  writeFirestoreFiles();
  for (const [folder, make] of Object.entries(OUTPUTS)) {
    console.log(`Building ${folder}`);
    rmSync(fromRoot(folder), { recursive: true, force: true });
    await make(fromRoot(folder));
    const traces = devTracesIn(fromRoot(folder));
    if (traces.length > 0) throw new SetupError(`The release holds development code:\n${traces.join('\n')}`);
  }
  console.log('The release is built, and holds nothing from dev/.');
});
