import { distanceKm, type Point, toDegrees, toRadians } from './geo';

// The Earth is cut into rows, and each row into as many cells as keep them about square. Geohash cells narrow towards
// the poles, where thousands of them would be needed to cover a circle that about ninety of these cover anywhere.
const CELL_DEGREES = 0.1;
const ROWS = 180 / CELL_DEGREES;
/** A little under the true figure, so that rounding can only add a cell and never lose one. */
const KM_PER_DEGREE = 111;
/** No part of a cell is further than this from its centre, even in the wedges that meet at a pole. */
const CELL_REACH_KM = 9;

function rowOf(lat: number): number {
  return Math.min(ROWS - 1, Math.max(0, Math.floor((lat + 90) / CELL_DEGREES)));
}

function latOfRow(row: number): number {
  return (row + 0.5) * CELL_DEGREES - 90;
}

function columnsIn(row: number): number {
  return Math.ceil((360 / CELL_DEGREES) * Math.cos(toRadians(latOfRow(row))));
}

/** Counts on past the date line in either direction. */
function unwrappedColumn(lng: number, columns: number): number {
  return Math.floor(((lng + 180) / 360) * columns);
}

/** How many degrees east and west a circle reaches; all the way round if it holds a pole. */
function lngReach({ lat }: Point, latReach: number): number {
  if (Math.abs(lat) + latReach >= 90) return 180;
  return toDegrees(Math.asin(Math.sin(toRadians(latReach)) / Math.cos(toRadians(lat))));
}

export function cellOf({ lat, lng }: Point): string {
  const row = rowOf(lat);
  const columns = columnsIn(row);
  return `${row}:${unwrappedColumn(lng, columns) % columns}`;
}

function cellsCentredWithin(centre: Point, radiusKm: number): string[] {
  const latReach = radiusKm / KM_PER_DEGREE;
  const reach = lngReach(centre, latReach);
  const cells = new Set<string>();
  for (let row = rowOf(centre.lat - latReach); row <= rowOf(centre.lat + latReach); row++) {
    const columns = columnsIn(row);
    const last = unwrappedColumn(centre.lng + reach, columns);
    for (let step = unwrappedColumn(centre.lng - reach, columns); step <= last; step++) {
      const column = (step + columns) % columns;
      const middle = { lat: latOfRow(row), lng: ((column + 0.5) / columns) * 360 - 180 };
      if (distanceKm(centre, middle) <= radiusKm) cells.add(cellOf(middle));
    }
  }
  return [...cells];
}

/** Cells that between them hold all of a circle. */
export function cellsCovering(centre: Point, radiusKm: number): string[] {
  return cellsCentredWithin(centre, radiusKm + CELL_REACH_KM);
}

/** Cells of which no part is outside a circle. */
export function cellsInside(centre: Point, radiusKm: number): string[] {
  return cellsCentredWithin(centre, radiusKm - CELL_REACH_KM);
}
