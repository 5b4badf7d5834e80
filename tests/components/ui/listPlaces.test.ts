import fc from 'fast-check';

import { chooseRows, shiftOf, stackUp } from '@/components/ui/list/places';

const keysUpTo = (length: number) => Array.from({ length }, (_, index) => String(index));
const evenly = (keys: string[]) => stackUp(keys, 200, () => 100);
const NOTHING = new Set<string>();

test('at first only the rows that show are drawn, and those around them follow', () => {
  const [places, viewport] = [evenly(keysUpTo(100)), { offset: 0, screen: 600 }];
  const first = chooseRows(places, viewport, { drawn: NOTHING, asked: NOTHING, heading: 0 })!;
  expect(first).toEqual({ keys: keysUpTo(4), urgent: true });

  const drawn = new Set(first.keys);
  const second = chooseRows(places, viewport, { drawn, asked: drawn, heading: 0 })!;
  expect([new Set(second.keys), second.urgent]).toEqual([new Set(keysUpTo(7)), false]);
});

test('after any scrolls and jumps, every row that shows is drawn, few others are, and the list comes to rest', () => {
  const moves = fc.array(fc.oneof(fc.integer({ min: -300, max: 300 }), fc.integer({ min: -20_000, max: 20_000 })));
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 50, max: 900 }), { minLength: 200, maxLength: 200 }),
      moves,
      (heights, steps) => {
        const places = stackUp(keysUpTo(200), 300, (key) => heights[Number(key)]);
        const viewport = { offset: 0, screen: 600 };
        let drawn = NOTHING;
        for (const step of [0, ...steps]) {
          viewport.offset = Math.min(places[199].bottom - 600, Math.max(0, viewport.offset + step));
          const next = (heading: number) => chooseRows(places, viewport, { drawn, asked: drawn, heading });
          drawn = new Set(next(step)?.keys ?? drawn);
          const showing = places.filter(({ top, bottom }) => bottom > viewport.offset && top < viewport.offset + 600);
          expect(showing.filter(({ key }) => !drawn.has(key))).toEqual([]);

          drawn = new Set(next(0)?.keys ?? drawn);
          expect(next(0)).toBeNull();
          expect([...drawn].reduce((sum, key) => sum + heights[Number(key)], 0)).toBeLessThanOrEqual(9 * 600 + 2 * 900);
        }
      },
    ),
  );
});

describe('the row being read', () => {
  const before = evenly(['a', 'b', 'c', 'd']);
  const atB = { offset: 350, screen: 200 };

  test.each([
    ['rows arrive above it', ['x', 'y', 'a', 'b', 'c', 'd'], 200],
    ['a row above it goes', ['b', 'c', 'd'], -100],
    ['it goes, and the next is held in its stead', ['a', 'c', 'd'], -100],
    ['rows arrive below it', ['a', 'b', 'x', 'c', 'd'], 0],
    ['the list starts over', ['x', 'y', 'z'], 0],
  ])('is followed when %s', (_, keys, shift) => expect(shiftOf(before, evenly(keys), atB)).toBe(shift));

  test('is not held while the top of the list shows', () => {
    expect(shiftOf(before, evenly(['x', 'a', 'b']), { offset: 150, screen: 200 })).toBe(0);
  });

  test('is the one that was scrolled to, while that shows', () => {
    const after = evenly(['a', 'b', 'x', 'c', 'y', 'd']);
    expect([shiftOf(before, after, atB, 'c'), shiftOf(before, after, atB, 'a')]).toEqual([100, 0]);
  });
});
