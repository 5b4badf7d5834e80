import { makeHeadlines } from '@/dev/bench/newsHeadlines';
import { seededRandom } from '@/dev/harness/random';
import { chunk } from '@/domain/collections';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { toArrivals } from '@/functions/src/news/desk/arrivals';
import { NewsDesk } from '@/functions/src/news/desk/desk';

const NOW = Date.UTC(2027, 0, 5, 12);
const FERRY = [
  'Ferry runs aground off Skerrow with 200 aboard',
  'Skerrow ferry aground in thick fog',
  'Passengers lifted from Skerrow ferry after it runs aground',
  'Two hundred stranded as ferry goes aground near Skerrow',
  'Tugs sent to ferry aground on Skerrow rocks',
  'Captain of Skerrow ferry that ran aground is questioned',
];

let serial = 0;
function entry(title: string, fields = {}) {
  serial += 1;
  const blank = { summary: '', originalUrl: null, imageUrl: null, categories: [], point: null };
  return { ...blank, title, url: `https://outlet${serial}.example/a`, publishedAt: NOW, ...fields };
}

function file(desk: NewsDesk, entries: ReturnType<typeof entry>[], { now = NOW, watched = true } = {}) {
  return desk.file(desk.nextBatch(toArrivals([{ source: { url: 'feed' }, entries, watched }], now)), now);
}

const sizes = (entries: ReturnType<typeof entry>[]) =>
  file(new NewsDesk(), entries)
    .cards.map(({ itemCount }) => itemCount)
    .sort();
const ferry = (fieldsOf: (i: number) => object = () => ({})) => FERRY.map((title, i) => entry(title, fieldsOf(i)));

describe('clusters', () => {
  test('differently worded headlines of one event come together, and others stay apart', () => {
    expect(
      sizes([...ferry(), entry('Orchestra appoints a teenage conductor'), entry('What is it?'), entry('!!!')]),
    ).toEqual([1, 1, 1, 6]);
  });

  test('one word in common is not an event', () => {
    expect(
      sizes([
        entry('Gorilla twins born overnight delight zoo keepers'),
        entry('Bronze gorilla statue stolen from pub garden'),
      ]),
    ).toEqual([1, 1]);
  });

  test('headlines without spaces are compared too', () => {
    expect(
      sizes(
        ['長江で大規模な洪水が発生', '大規模な洪水、長江流域で避難', '新型電池の量産を開始'].map((title) =>
          entry(title),
        ),
      ),
    ).toEqual([1, 2]);
  });

  test('alike headlines about distant places are different events', () => {
    const at = (lat: number) => entry('Crews tackle warehouse blaze', { point: { lat, lng: -2 } });
    expect(sizes([at(51.4), at(51.5), at(55)])).toEqual([1, 2]);
  });

  test('a cluster keeps its id as it grows, even by an earlier article', () => {
    const desk = new NewsDesk();
    const [first, ...rest] = ferry((i) => ({ publishedAt: NOW - i * HOUR_MS }));
    const { id } = file(desk, [first!]).cards[0]!;
    expect(file(desk, rest).cards).toMatchObject([{ id, itemCount: 6, formerIds: [], firstAt: NOW - 5 * HOUR_MS }]);
  });

  test('a running story shows a recent headline, and gets a new cluster after 48 hours', () => {
    const desk = new NewsDesk();
    const cards = FERRY.slice(0, 4).flatMap((title, i) => {
      const now = NOW + i * 20 * HOUR_MS;
      return file(desk, [entry(title, { publishedAt: now })], { now }).cards;
    });
    expect(cards).toMatchObject([1, 2, 3, 1].map((itemCount, i) => ({ itemCount, title: FERRY[i] })));
  });

  test('an event closes 48 hours after its last article', () => {
    const desk = new NewsDesk();
    file(desk, ferry());
    const now = NOW + 48 * HOUR_MS;
    expect(file(desk, [entry(FERRY[0]!, { publishedAt: now })], { now }).cards).toMatchObject([{ itemCount: 1 }]);
    expect(desk.state().articles).toHaveLength(1);
    expect(desk.state().clusters).toHaveLength(1);
  });
});

describe('breaking', () => {
  const burstOf = (entries: ReturnType<typeof entry>[], options = {}) =>
    file(new NewsDesk(), entries, options).cards[0]?.breaking;

  test('the fifth publisher breaks the story for all five, and a sixth only raises the count', () => {
    const desk = new NewsDesk();
    const entries = ferry((i) => ({ publishedAt: NOW - (50 - 10 * i) * MINUTE_MS }));
    expect(file(desk, entries.slice(0, 4)).cards[0]?.breaking).toBeNull();

    const fifth = file(desk, entries.slice(0, 5));
    const at = NOW - 10 * MINUTE_MS;
    expect(fifth.cards[0]?.breaking).toEqual({ at, sourceCount: 5, spanMs: 40 * MINUTE_MS });
    expect([...fifth.articles].map(({ breaking }) => breaking)).toEqual(Array(5).fill(true));
    expect(file(desk, entries).cards[0]?.breaking).toEqual({ at, sourceCount: 6, spanMs: 50 * MINUTE_MS });

    const now = NOW + 3 * HOUR_MS;
    const followUp = file(desk, [entry('Skerrow ferry still aground', { publishedAt: now })], { now });
    expect([...followUp.articles]).toMatchObject([{ breaking: false, clusterId: fifth.cards[0]?.id }]);
  });

  test('sections of one publisher are one source', () => {
    expect(burstOf(ferry((i) => ({ url: `https://desk${i}.example.co.uk/a` })))).toBeNull();
  });

  test('a first import marks no old news, whether dated or not', () => {
    expect(burstOf(ferry(() => ({ publishedAt: NOW - 20 * HOUR_MS })))).toBeNull();
    expect(
      burstOf(
        ferry(() => ({ publishedAt: null })),
        { watched: false },
      ),
    ).toBeNull();
    expect(
      burstOf(
        ferry(() => ({ publishedAt: null })),
        { watched: true },
      ),
    ).toMatchObject({ at: NOW });
  });
});

test('through many runs, a restored desk agrees with a live one, and every cluster id leads to a true card', () => {
  const live = new NewsDesk();
  const clusterOf = new Map();
  const stored = new Map();
  for (const run of chunk(makeHeadlines(seededRandom(), 600, NOW), 12)) {
    const now = run.at(-1)!.at;
    const entries = run.map(({ id, title, domain, at }) =>
      entry(title, { url: `https://${domain}/${id}`, publishedAt: at }),
    );
    const restored = new NewsDesk(JSON.parse(JSON.stringify(live.state())));
    const changes = file(live, entries, { now });
    expect(file(restored, entries, { now })).toEqual(changes);
    for (const { id, clusterId } of changes.articles) clusterOf.set(id, clusterId);
    for (const document of [...changes.cards, ...changes.redirects]) stored.set(document.id, document);
  }

  for (const { id, mergedInto, itemCount, leadItemId } of stored.values()) {
    expect([...clusterOf.values()].filter((clusterId) => clusterId === id)).toHaveLength(mergedInto ? 0 : itemCount);
    if (mergedInto) expect(stored.get(mergedInto).formerIds).toContain(id);
    else expect(clusterOf.get(leadItemId)).toBe(id);
  }
});
