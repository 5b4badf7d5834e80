import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { fromRoot } from './paths';

/** A failure that the person can put right. It is printed as one line, with no stack. */
export class SetupError extends Error {}

/** Runs a script's main function and exits with its outcome. */
export function runMain(main: () => Promise<unknown>): void {
  main().then(
    () => process.exit(),
    (error: unknown) => {
      console.error(error instanceof SetupError ? error.message : error);
      process.exit(1);
    },
  );
}

export function localTool(name: string): string {
  return fromRoot('node_modules', '.bin', name);
}

export interface ToolOptions extends Pick<SpawnOptions, 'signal'> {
  quiet?: boolean;
  env?: Record<string, string | undefined>;
}

/** Runs one of the project's tools to its end. With `quiet`, its output is shown only if it fails. */
export async function runTool(
  name: string,
  args: string[],
  { quiet, env, ...options }: ToolOptions = {},
): Promise<void> {
  const child = spawn(localTool(name), args, {
    cwd: fromRoot(),
    env: { ...process.env, ...env },
    stdio: quiet ? 'pipe' : 'inherit',
    ...options,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text: Buffer) => (output += text.toString()));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new SetupError(`${output}${name} failed.`);
}
