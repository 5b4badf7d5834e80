import { articleIdOf, publisherOf, withoutTracking } from '@/functions/src/news/desk/identity';
import { NEWS_SOURCES } from '@/functions/src/news/sources';

test.each([
  'http://example.org/a?id=7&page=2',
  'https://WWW.example.org/a/?page=2&id=7',
  'https://example.org/a?id=7&utm_source=rss&page=2&fbclid=x',
  'https://example.org/a?id=7&page=2#xtor=RSS-1',
  'https://example.org/a?id=7&page=2#comments',
])('%s is the same article', (link) => {
  expect(articleIdOf(link)).toBe(articleIdOf('https://example.org/a?id=7&page=2'));
});

test('a parameter or fragment that picks the item makes another article', () => {
  const ids = ['?id=7', '?id=8', '#post-1', '#post-2', '#!/incident?id=1'].map((end) =>
    articleIdOf(`https://example.org/a${end}`),
  );
  expect(new Set(ids).size).toBe(5);
});

test('what is not tracking is kept as written', () => {
  expect(withoutTracking('https://example.org/a?p=/x,y&utm_medium=feed&flag')).toBe(
    'https://example.org/a?p=/x,y&flag',
  );
});

test('a publisher is a registrable domain', () => {
  expect(publisherOf('https://sport.news.example.co.uk/a')).toBe('example.co.uk');
  expect(publisherOf('https://riverdesk.blogspot.com/a')).toBe('riverdesk.blogspot.com');
});

test('each source is listed once, with a zone that exists', () => {
  expect(new Set(NEWS_SOURCES.map(({ url }) => new URL(url).href)).size).toBe(NEWS_SOURCES.length);
  for (const { timeZone } of NEWS_SOURCES) expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
});
