import { likePath, repostPath } from '@/domain/marks';

/** The marks that a viewer can put on a Chirp. */
export function chirpMarkPaths(viewerId: string, chirpId: string): string[] {
  return [likePath(viewerId, chirpId), repostPath(viewerId, chirpId)];
}

/** A bundle's `marks` for some Chirps, given the paths of those that exist. */
export function chirpMarks(viewerId: string, chirpIds: string[], existing: string[]): Record<string, boolean> {
  const paths = chirpIds.flatMap((id) => chirpMarkPaths(viewerId, id));
  return Object.fromEntries(paths.map((path) => [path, existing.includes(path)]));
}
