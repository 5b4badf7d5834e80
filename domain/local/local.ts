import { distanceKm, type Point } from '@/domain/places/geo';

export const LOCAL_RADIUS_KM = 50;

/** The most documents that one page may read. */
export const LOCAL_PAGE_READS = 80;

export const LOCAL_KINDS = ['chirp', 'news'] as const;

export type LocalKind = (typeof LOCAL_KINDS)[number];
export type LocalFilter = LocalKind | 'all';

/** A community report or a news cluster, and how far it is from the centre of the reader's town. */
export interface LocalItem {
  kind: LocalKind;
  id: string;
  km: number;
}

export function localKey({ kind, id }: Pick<LocalItem, 'kind' | 'id'>): string {
  return `${kind}-${id}`;
}

/** Null for something that has no place, or is too far from `town`. */
export function toLocalItem(
  kind: LocalKind,
  { id, place }: { id: string; place: Point | null },
  town: Point,
): LocalItem | null {
  const km = place ? distanceKm(place, town) : Infinity;
  return km <= LOCAL_RADIUS_KM ? { kind, id, km } : null;
}

export function describeDistance(km: number): string {
  return km < 1 ? 'In town' : `${Math.round(km)} km away`;
}
