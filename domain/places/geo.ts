import { distanceBetween } from 'geofire-common';

export interface Point {
  lat: number;
  lng: number;
}

export function distanceKm(from: Point, to: Point): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function isOnEarth({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}
