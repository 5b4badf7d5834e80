const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

/** Where a great circle leads from `start`, after `km` on a compass `bearing`. */
export function travel(start, km, bearing) {
  const { sin, cos, asin, atan2 } = Math;
  const arc = km / EARTH_RADIUS_KM;
  const from = start.lat * RADIANS;
  const heading = bearing * RADIANS;
  const to = asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(heading));
  const east = atan2(sin(heading) * sin(arc) * cos(from), cos(arc) - sin(from) * sin(to));
  return { lat: to / RADIANS, lng: ((start.lng + east / RADIANS + 540) % 360) - 180 };
}
