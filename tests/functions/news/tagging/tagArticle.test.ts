import fc from 'fast-check';

import { TOPICS } from '@/domain/topics';
import { tagArticle } from '@/functions/src/news/tagging/tagArticle';
import { VOCABULARIES } from '@/functions/src/news/tagging/vocabulary';
import { nearestTown } from '@/functions/src/places/gazetteer';
import { listOf } from '@/functions/src/places/listOf';

const BRISTOL = { lat: 51.45, lng: -2.59 };

function tag(title, { source = {}, ...article } = {}) {
  return tagArticle(
    { title, summary: '', categories: [], point: null, url: 'https://example.org/a', ...article },
    source,
  );
}

function townOf(title, rest) {
  const { place } = tag(title, rest);
  return place && `${place.city}, ${nearestTown(place).region}`;
}

describe('topics', () => {
  test.each([
    ['Senators trade barbs as the midterms near', 'politics'],
    ['Ransomware gang exploits a flaw in home routers', 'technology'],
    ['Goalkeeper saves twice to send hosts into the semi-finals', 'sports'],
    ['Singer announces a first album in nine years', 'entertainment'],
    ['Brewer’s profits slide as shareholders lose patience', 'business'],
    ['Astronomers spot water on a distant exoplanet', 'science'],
    ['Heavy rain and gales expected on Friday', 'weather'],
    ['Flats evacuated as firefighters tackle blaze', 'emergencies'],
    ['Volunteers wanted for the new food bank', 'community'],
  ])('%j is %s', (title, topic) => {
    expect(tag(title).topics).toEqual([topic]);
  });

  test.each([
    ['has no topic word', 'Ten things we learned this week'],
    ['has one hint', 'A quiet victory for common sense'],
    ['is a figure of speech', 'New pastry takes the nation by storm'],
    ['holds a shorter form of a term', 'Grandmother earns praise'],
    ['holds a name’s letters in lower case', 'How to clean windows with an apple'],
    ['is evenly divided', 'Minister meets coach'],
  ])('a headline that %s gets none', (_, title) => {
    expect(tag(title).topics).toEqual([]);
  });

  test('a story can have two topics, the stronger first', () => {
    expect(tag('Coast evacuated as hurricane makes landfall').topics).toEqual(['weather', 'emergencies']);
  });

  test('the source’s topic leads', () => {
    expect(tag('Senate passes election law', { source: { topic: 'business' } }).topics).toEqual([
      'business',
      'politics',
    ]);
  });

  test('categories, the link’s folders and the summary count', () => {
    expect(tag('What now?', { categories: ['News/Wirtschaft'] }).topics).toEqual(['business']);
    expect(tag('What now?', { url: 'https://example.org/sport/rugby-union/123' }).topics).toEqual(['sports']);
    expect(tag('What now?', { summary: 'The referendum has split the country.' }).topics).toEqual(['politics']);
  });

  test('an article filed under everything gets none', () => {
    expect(tag('What now?', { categories: ['Sport', 'Business', 'Science'] }).topics).toEqual([]);
  });

  test.each(TOPICS)('the %s vocabulary lists each term once', (topic) => {
    const { sections, ...tiers } = VOCABULARIES[topic];
    const terms = Object.values(tiers).flatMap(listOf);
    expect(terms.filter((term, i) => terms.indexOf(term) !== i)).toEqual([]);
  });
});

describe('places', () => {
  test.each([
    ['Bridge shut in Nairobi after cracks appear', '', 'Nairobi, Nairobi County'],
    ['Shipyard to hire 200', 'The yard in Bath, Maine, has won an order.', 'Bath, Maine'],
    ['Budget talks stall', 'SPRINGFIELD, Ill. (AP) — Talks broke down on Monday.', 'Springfield, Illinois'],
    ['Mill to close', 'The mill in Rome, N.Y., will shut in May.', 'Rome, New York'],
    ['Market returns', 'FROME — Stalls fill the streets again.', 'Frome, England'],
    ['Storm damage across Ontario', 'Trees came down in Windsor overnight.', 'Windsor, Ontario'],
    ['Tram plan for Newcastle', 'The line would reach Sunderland by 2030.', 'Newcastle upon Tyne, England'],
    ['Trowbridge man grows giant leek', '', 'Trowbridge, England'],
    ['Crowds Gather In St. Louis For Parade', '', 'St. Louis, Missouri'],
    ['Strong tremor felt in Osaka', 'GENEVA (Reuters) - Aid agencies are on standby.', 'Osaka, Osaka'],
  ])('%j with %j is in %s', (title, summary, town) => {
    expect(townOf(title, { summary })).toBe(town);
  });

  test.each([
    'Whitney Houston biopic opens',
    'A night out with Paris Hilton',
    'Chef Ann Sheffield retires, and Sheffield has no regrets',
    'Reading helps children sleep',
    'Nice work if you can get it',
    'Shops on Liverpool Street stay shut',
    'Prices will rise in March',
    'Snow closes schools in Ontario',
    'Fire in Springfield',
    'Barn burns in Nairobi, Kansas',
  ])('%j names no town clearly enough', (title) => {
    expect(tag(title).place).toBeNull();
  });

  test('the publisher’s home, domain and sections choose among namesakes', () => {
    expect(townOf('Road shut in Newport')).toBeNull();
    expect(townOf('Road shut in Newport', { source: { home: BRISTOL } })).toBe('Newport, Wales');
    expect(townOf('Road shut in Birmingham', { url: 'https://example.co.uk/a' })).toBe('Birmingham, England');
    expect(townOf('Road shut in Manchester', { url: 'https://example.com/uk-news/a' })).toBe('Manchester, England');
  });

  test('a local outlet’s story is at its home, unless it is plainly from elsewhere', () => {
    const source = { home: BRISTOL };
    expect(townOf('Library hours cut', { source })).toBe('Bristol, England');
    expect(townOf('Cider harvest early across Somerset', { source })).toBe('Bristol, England');
    expect(townOf('Wildfires spread in Portugal', { source })).toBeNull();
    expect(townOf('Marathon record falls in Tokyo', { source })).toBe('Tokyo, Tokyo');
  });

  test('the feed’s own point is kept, with or without a town near it', () => {
    expect(tag('Tremor felt in Tokyo', { point: BRISTOL }).place).toEqual({
      ...BRISTOL,
      city: 'Bristol',
      country: 'United Kingdom',
    });
    const atSea = { lat: -35.2, lng: -16.1 };
    expect(tag('M 5.1', { point: atSea }).place).toEqual({ ...atSea, city: null, country: null });
  });

  test.each([
    { lat: 0, lng: 0 },
    { lat: 120, lng: 10 },
    { lat: NaN, lng: 10 },
  ])('the point %j is ignored', (point) => {
    expect(tag('Update', { point }).place).toBeNull();
  });
});

test('no text or link makes tagging throw', () => {
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(text, text, fc.array(text), text, (title, summary, categories, url) => {
      expect(tag(title, { summary, categories, url }).topics.length).toBeLessThanOrEqual(3);
    }),
  );
});
