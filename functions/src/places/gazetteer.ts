import { distanceKm, type Point } from '@/domain/places/geo';
import { cellsWithin } from '@/domain/places/grid';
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

/** The gazetteer has no boundaries, so a town is taken to be a disc that fits its people. */
function radiusKm({ population }: TownRecord): number {
  return Math.sqrt(population / PEOPLE_PER_SQUARE_KM / Math.PI);
}

/** From -1 at a town's centre to 0 at its edge, and from there on the kilometres beyond that edge. */
function remoteness(town: TownRecord, km: number): number {
  const radius = radiusKm(town);
  return km < radius ? km / radius - 1 : km - radius;
}

/** The town that a point is in, or else the one whose edge is closest: a suburb is its city, not the next village. */
export function townAt(point: Point): TownRecord | null {
  let nearest: TownRecord | null = null;
  let least = Infinity;
  for (const cell of cellsWithin(point, NEAREST_TOWN_KM)) {
    for (const town of townsByCell().get(cell) ?? []) {
      const km = distanceKm(point, town);
      if (town.kind === 'neighbourhood' || km > NEAREST_TOWN_KM || remoteness(town, km) >= least) continue;
      nearest = town;
      least = remoteness(town, km);
    }
  }
  return nearest;
}

export function nearestTown(point: Point): Town | null {
  const town = townAt(point);
  return town && toTown(town);
}
