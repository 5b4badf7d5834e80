import { isOnEarth, type Point } from '@/domain/places/geo';

import { descendantsNamed, type XmlElement } from './xml';

function toPoint(pair: string): Point | null {
  const [lat = NaN, lng = NaN] = pair
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  // Publishing systems write 0, 0 for "nowhere".
  return isOnEarth({ lat, lng }) && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** The entry's own point, in GeoRSS (simple or GML) or W3C Geo. */
export function pointOf(entry: XmlElement): Point | null {
  const textOf = (...names: string[]): string => descendantsNamed(entry, ...names)[0]?.text ?? '';
  return (
    toPoint(textOf('georss:point', 'gml:pos', 'geo:lat_long')) ??
    toPoint(`${textOf('geo:lat')} ${textOf('geo:long', 'geo:lon')}`)
  );
}
