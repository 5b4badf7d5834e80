import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'esbuild';

import { functionsBundle } from '@/scripts/support/functionsBundle';
import { devTracesIn } from '@/scripts/support/releaseCheck';

async function tracesInBundleOf(entry: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'release-check-'));
  try {
    await build({ ...functionsBundle(entry, ''), outfile: path.join(folder, 'nested', 'index.js') });
    return devTracesIn(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

test('the release check tells the dev entry from the production one', async () => {
  expect(await tracesInBundleOf('dev/functions/index.ts')).toContainEqual(expect.stringContaining('demo-wrenwire'));
  expect(await tracesInBundleOf('functions/src/index.ts')).toEqual([]);
});
