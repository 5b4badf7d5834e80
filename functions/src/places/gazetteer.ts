import { distanceKm, type Point } from '@/domain/places/geo';
import { cellsCovering } from '@/domain/places/grid';
import type { Town } from '@/domain/places/place';

import { countryName, regionName } from './areas';
import { townsByCell, townsById, type TownRecord } from './towns';

/** A point further than this from every town is not in or near one. */
const NEAREST_TOWN_KM = 50;
const PEOPLE_PER_SQUARE_KM = 4000;

export function toTown({ id, name, lat, lng, regionCode, countryCode }: TownRecord): Town {
  return { townId: id, city: name, lat, lng, region: regionName(regionCode), country: countryName(countryCode) };
}

export function townById(townId: number): Town | null {
  const town = townsById().get(townId);
  return town ? toTown(town) : null;
}

export function townsWithin(centre: Point, km: number): TownRecord[] {
  return cellsCovering(centre, km)
    .flatMap((cell) => townsByCell().get(cell) ?? [])
    .filter((town) => distanceKm(centre, town) <= km);
}

/** The gazetteer has no boundaries, so a town is taken to be a disc that fits its people. */
function radiusKm({ population }: TownRecord): number {
  return Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);
}

/** From -1 at a town's centre to 0 at its edge, and from there on the kilometres beyond that edge. */
function remoteness(town: TownRecord, point: Point): number {
  const km = distanceKm(town, point);
  const radius = radiusKm(town);
  return km < radius ? km / radius - 1 : km - radius;
}

/** The town that a point is in, or else the one whose edge is closest: a suburb is its city, not the next village. */
export function townAt(point: Point): TownRecord | null {
  let nearest: TownRecord | null = null;
  for (const town of townsWithin(point, NEAREST_TOWN_KM)) {
    if (town.kind === 'neighbourhood') continue;
    if (!nearest || remoteness(town, point) < remoteness(nearest, point)) nearest = town;
  }
  return nearest;
}

export function nearestTown(point: Point): Town | null {
  const town = townAt(point);
  return town && toTown(town);
}
