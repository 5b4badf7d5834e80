import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { fromRoot } from './paths';

export function readEnvFile(name: string): Record<string, string> {
  const file = fromRoot(name);
  return existsSync(file) ? (parseEnv(readFileSync(file, 'utf8')) as Record<string, string>) : {};
}
