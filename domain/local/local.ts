import { distanceKm, type Point } from '@/domain/places/geo';

export const LOCAL_RADIUS_KM = 50;

/** The most documents that one page may read. */
export const LOCAL_PAGE_READS = 80;

export const LOCAL_KINDS = ['chirp', 'news'] as const;

export type LocalKind = (typeof LOCAL_KINDS)[number];
export type LocalFilter = LocalKind | 'all';

/** A community report or a news cluster. The item itself travels in a `Bundle`. */
export interface LocalRow {
  kind: LocalKind;
  id: string;
}

export function isLocalTo(town: Point, place: Point | null | undefined): place is Point {
  return !!place && distanceKm(town, place) <= LOCAL_RADIUS_KM;
}

export function describeDistance(km: number): string {
  return km < 1 ? 'In town' : `${Math.round(km)}\u00A0km\u00A0away`;
}
