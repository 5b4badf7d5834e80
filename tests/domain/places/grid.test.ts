import fc from 'fast-check';

import { distanceKm } from '@/domain/places/geo';
import { cellOf, cellsCovering, cellsInside } from '@/domain/places/grid';
import { travel } from '@/tests/domain/places/travel';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const anywhere = fc.record({
  lat: fc.oneof(between(-90, 90), between(88, 90), between(-90, -88)),
  lng: fc.oneof(between(-180, 180), between(179, 180), between(-180, -179)),
});

test('the cells around a point hold every point within the radius, at the poles and the date line too', () => {
  fc.assert(
    fc.property(anywhere, fc.oneof(between(0, 50), fc.constant(49.999)), between(0, 360), (centre, km, bearing) => {
      const point = travel(centre, km, bearing);
      fc.pre(distanceKm(centre, point) <= 50);
      expect(cellsCovering(centre, 50)).toContain(cellOf(point));
    }),
    { numRuns: 300 },
  );
});

test('the cells inside a circle hold no point beyond it', () => {
  fc.assert(
    fc.property(anywhere, between(0, 360), (centre, bearing) => {
      const point = travel(centre, 50.001, bearing);
      fc.pre(distanceKm(centre, point) > 50);
      expect(cellsInside(centre, 50)).not.toContain(cellOf(point));
    }),
    { numRuns: 300 },
  );
});

test('50 km takes about a hundred cells anywhere', () => {
  fc.assert(fc.property(anywhere, (centre) => cellsCovering(centre, 50).length <= 110));
});

test('180° east and 180° west are one cell', () => {
  expect(cellOf({ lat: -16.8, lng: 180 })).toBe(cellOf({ lat: -16.8, lng: -180 }));
});
