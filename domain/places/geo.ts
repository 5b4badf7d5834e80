import { distanceBetween } from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

export function distanceKm(from: Point, to: Point): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** Degrees clockwise from north; negative to the west. */
export function bearingOf(from: Point, to: Point): number {
  const { sin, cos, atan2 } = Math;
  const [start, end, east] = [toRadians(from.lat), toRadians(to.lat), toRadians(to.lng - from.lng)];
  return toDegrees(atan2(sin(east) * cos(end), cos(start) * sin(end) - sin(start) * cos(end) * cos(east)));
}

export function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}
