import path from 'node:path';

import { generateSW } from 'workbox-build';

import { runTool, type ToolOptions } from './command';

/** Keeps Expo's command line from contacting its makers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Exports the entry in `project` for web, with the service worker that lets it start offline. */
export async function exportWeb(project: string, output: string, { signal, env }: ToolOptions = {}): Promise<void> {
  await runTool('expo', ['export', '--platform', 'web', '--output-dir', output, project], {
    quiet: true,
    signal,
    env: { ...EXPO_ENV, ...env },
  });
  await generateSW({
    globDirectory: output,
    globPatterns: ['**/*.{html,js,css,wasm,woff2,svg}'],
    // Expo puts SQLite's WebAssembly under assets/node_modules, which would be left out by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: '/index.html',
    swDest: path.join(output, 'sw.js'),
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
