import fc from 'fast-check';

import { interleave, shortestLane } from '@/domain/events/timeline';
import { newestFirst } from '@/domain/order';

const PAGE = 3;

test('paging two lanes only ever adds to the end of the timeline, and reaches all of it', () => {
  const times = fc.array(fc.nat(20), { maxLength: 15 });
  fc.assert(
    fc.property(times, times, (...both) => {
      const stored = both.map((lane, n) =>
        lane.map((createdAt, i) => ({ id: `${i}-${n}`, createdAt })).sort(newestFirst),
      );
      const whole = stored.flat().sort(newestFirst);
      const lanes = stored.map((all) => ({ all, items: all.slice(0, PAGE), hasMore: all.length >= PAGE }));

      for (let next = shortestLane(lanes)?.lane; next; next = shortestLane(lanes)?.lane) {
        const shown = interleave(lanes);
        expect(shown).toEqual(whole.slice(0, Math.max(PAGE, shown.length)));
        const reach = next.items.length + PAGE;
        Object.assign(next, { items: next.all.slice(0, reach), hasMore: next.all.length >= reach });
      }
      expect(interleave(lanes)).toEqual(whole);
    }),
  );
});
