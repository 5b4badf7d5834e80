import { withNewestPage } from '@/lib/store/useLivePages';

const PAGE_SIZE = 3;
const at = (createdAt: number) => ({ id: `c${createdAt}`, createdAt });
const pageOf = (...times: number[]) => ({ items: times.map(at), cursor: times.map(at)[PAGE_SIZE - 1] ?? null });

test('a list that had ended goes on when its page fills with items of old dates', () => {
  expect(withNewestPage(pageOf(9), pageOf(9, 5, 4))).toEqual({ items: [9, 5, 4].map(at), cursor: at(4) });
});

test('the older pages keep their place through an arrival and a deletion', () => {
  expect(withNewestPage(pageOf(8, 7, 6), pageOf(9, 8, 7))).toEqual({ items: [9, 8, 7, 6].map(at), cursor: at(6) });
  expect(withNewestPage(pageOf(8, 7, 6), pageOf(8, 6, 5))).toEqual({ items: [8, 6, 5].map(at), cursor: at(6) });
});
