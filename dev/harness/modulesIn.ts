import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { fromRoot } from '@/scripts/support/paths';

const requireModule = createRequire(__filename);

/** The default exports of a folder's files, in the order of their names: adding a file is all it takes to join. */
export function modulesIn<Value>(folder: string): { name: string; load(): Value }[] {
  return readdirSync(fromRoot(folder))
    .filter((file) => file.endsWith('.ts'))
    .sort()
    .map((file) => ({
      name: path.basename(file, '.ts'),
      load: () => (requireModule(fromRoot(folder, file)) as { default: Value }).default,
    }));
}
