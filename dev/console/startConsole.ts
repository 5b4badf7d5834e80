import { PORTS } from '@/dev/addresses';
import { serveBuild } from '@/dev/run/servers';
import { statePath } from '@/dev/stateFolder';
import { buildConsole } from '@/scripts/support/consoleBundle';

export async function startConsole(): Promise<void> {
  const folder = statePath('console');
  await buildConsole('dev/console/index.ts', folder);
  await serveBuild(folder, PORTS.console);
}
