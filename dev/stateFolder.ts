import { fromRoot } from '@/scripts/support/paths';

/** Where a run keeps its data, media and logs. Tests and benchmarks have a folder apart from `npm run dev`'s. */
export function statePath(...parts: string[]): string {
  const folder = process.env.WRENWIRE_STATE ?? fromRoot('.dev', 'state');
  return [folder, ...parts].join('/');
}
