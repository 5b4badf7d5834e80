import { build } from 'esbuild';

import { fromRoot } from './paths';

/** Builds the console as static files. Like the app, it has the environment's `EXPO_PUBLIC_` settings compiled in. */
export async function buildConsole(
  entry: string,
  outputFolder: string,
  env: Record<string, string | undefined> = process.env,
): Promise<void> {
  const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  await build({
    entryPoints: { console: fromRoot(entry), index: fromRoot('console', 'index.html') },
    outdir: outputFolder,
    bundle: true,
    minify: true,
    format: 'esm',
    tsconfig: fromRoot('tsconfig.json'),
    loader: { '.html': 'copy', '.ttf': 'file' },
    define: { 'process.env': JSON.stringify(Object.fromEntries(settings)), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
}
