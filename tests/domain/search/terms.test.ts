import fc from 'fast-check';

import { isTooLong, tabFor, topicNamedBy } from '@/domain/search/query';
import { hashtagKey, hashtagPrefixes, nameTerms, queryTerms, textTerms } from '@/domain/search/terms';

const finds = (query: string, terms: string[]) =>
  queryTerms(query).length > 0 && queryTerms(query).every((term) => terms.includes(term));

test.each([
  ['river FLOOD', 'Flood on the river!'],
  ['inundacion', 'Inundación en Cádiz'],
  ['cafe\u0301', 'CAFÉ'],
  ['strasse', 'Die Straße ist zu'],
  ['lodz istanbul', 'Łódź to İSTANBUL'],
  ['σεισμος', 'ΣΕΙΣΜΌΣ'],
  ['ｆｌｏｏｄ', '𝐅𝐥𝐨𝐨𝐝'],
  ['مطر', 'مَطَر'],
  ['bristol', 'Bristol’s harbour'],
  ["don't", 'Don’t go'],
  ['dont', 'Don’t go'],
  ['US 1000', 'U.S. adds 1,000 jobs'],
  ['flood', 'Flooding closes the road'],
  ['flood', '#BristolFlood'],
  ['#flood', 'A flood'],
  ['@tom_reyes', 'Ask @Tom_Reyes'],
  ['covid 19', 'COVID-19'],
  ['hochwasser', 'Hoch\u00adwasser'],
  ['wrenwire', 'Wrenwire™'],
  ['洪水', '河边发生洪水了'],
  ['水', '河边发生洪水了'],
  ['洪水 河边', '河边发生洪水了'],
  ['홍수', '홍수가 났다'],
  ['홍수'.normalize('NFD'), '홍수가 났다'],
  ['避難', '今すぐ避難してください'],
  ['ﾊﾞｽ', 'バスが止まった'],
  ['iphone', '新しいiPhoneを買った'],
  ['น้ำท่วม', 'เกิดน้ำท่วมที่นี่'],
  ['बाढ़', 'शहर में बाढ़ आई'],
  ['🌊', 'High tide🌊'],
])('%s finds %s', (query, text) => expect(finds(query, textTerms(text))).toBe(true));

test.each([
  ['flood fire', 'Flood on the river'],
  ['cat', 'category'],
  ['new', 'news'],
  ['洪水', '水洪'],
  ['ハス', 'バス'],
  ['호', '홍수'],
  ['कल', 'कील'],
  ['?!', 'What?!'],
])('%s does not find %s', (query, text) => expect(finds(query, textTerms(text))).toBe(false));

test('a name is found by the start of any of its words, or of the handle', () => {
  const terms = nameTerms('lena_skies Dr Lena Kovač 田中');
  for (const query of ['l', '@Lena_', '@lena_sk', 'lenask', 'skies', 'kovac le', '田'])
    expect([query, finds(query, terms)]).toEqual([query, true]);
  expect(finds('ena', terms)).toBe(false);
});

test('a hashtag is found by its start, with or without the sign', () => {
  for (const query of ['#Inund', '＃inundació', 'inundacion cad'])
    expect(hashtagPrefixes('inundación_cádiz')).toContain(hashtagKey(query));
  expect(hashtagKey('#')).toBe('');
});

test('any text is found by itself, and every term can be a Firestore field name', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }), fc.string()), (text) => {
      expect(textTerms(text)).toEqual(expect.arrayContaining(queryTerms(text)));
      expect(nameTerms(text)).toEqual(expect.arrayContaining(queryTerms(text)));
      for (const term of textTerms(text)) expect(term).toMatch(/^[^_\p{Cs}]{1,50}$/u);
    }),
  );
});

test('a query’s first sign picks the tab until one is chosen', () => {
  expect([tabFor('@ada', ''), tabFor('＃rain', 'junk'), tabFor('rain', ''), tabFor('@ada', 'news')]).toEqual([
    'people',
    'hashtags',
    'chirps',
    'news',
  ]);
});

test('a query can name a topic, and can be too long', () => {
  expect([topicNamedBy('Sport'), topicNamedBy('sp'), topicNamedBy('sportsday')]).toEqual([
    'sports',
    undefined,
    undefined,
  ]);
  expect([isTooLong('a'.repeat(200)), isTooLong('a'.repeat(201))]).toEqual([false, true]);
});
