import fc from 'fast-check';

import { hashtagsIn, mentionsIn, spansOf } from '@/domain/text/spans';

const linksIn = (text: string) => spansOf(text).flatMap(({ kind, value }) => (kind === 'link' ? [value] : []));

test.each([
  ['#Flood and #FLOOD, then #flood_2', ['flood', 'flood_2']],
  ['#inundación #Überflutung #大雨・洪水 #बाढ़', ['inundación', 'überflutung', '大雨・洪水', 'बाढ़']],
  ['#inundacio\u0301n ＃Ｆｌｏｏｄ', ['inundación', 'flood']],
  ['#rain/#wind (#hail) 🌧️#sleet', ['rain', 'wind', 'hail', 'sleet']],
  ['#洪水・ #tide’s', ['洪水', 'tide']],
  ['https://example.org/gauges_v2.#north example.org/#south #Flood', ['flood']],
  ['https://example.org/a。#洪水', ['洪水']],
  ['#flood.It is rising', ['flood']],
  ['C#minor, &#8217; # alone, #️⃣ and #https://example.org', []],
  [`#${'a'.repeat(51)}`, ['a'.repeat(50)]],
])('the hashtags of %s', (text, tags) => expect(hashtagsIn(text)).toEqual(tags));

test.each([
  ['(@River_Desk) tips@example.org https://example.org/@other', ['river_desk']],
  ['@ada/@bea, @ADA’s and RT@cyd', ['ada', 'bea', 'cyd']],
  ['今日は＠yukiさんと', ['yuki']],
  ['@maya.Is it shut?', ['maya']],
  ['@renée @maya@social.example.org d*@mned', []],
  [`@ab @${'a'.repeat(21)} @__name__`, []],
])('the mentions of %s', (text, handles) => expect(mentionsIn(text)).toEqual(handles));

test.each([
  ['https://example.org’s map (see https://example.org/a_(b)).', ['https://example.org', 'https://example.org/a_(b)']],
  [
    "example.org's page on https://example.org/Hobson's_choice",
    ['https://example.org', "https://example.org/Hobson's_choice"],
  ],
  ['“http://example.org/a”—really', ['http://example.org/a']],
  ['詳しくはexample.orgを見て https://example.org/東京', ['https://example.org', 'https://example.org/東京']],
  ['javascript:alert(1) file:///notes ftp://example.org mailto:a@example.org a@example.org', []],
])('the links of %s', (text, links) => expect(linksIn(text)).toEqual(links));

test('the spans of any text join up to give it back, and link only to the web', () => {
  const piece = fc.constantFrom(
    '#',
    '@',
    'ada',
    ' ',
    '.',
    'org',
    'https://',
    'ftp://',
    '/',
    '’',
    "'",
    '洪',
    '👩‍🚒',
    'RT',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 30, size: 'max' }), (text) => {
      expect(spansOf(text).reduce((joined, span) => joined + span.text, '')).toBe(text);
      for (const link of linksIn(text)) expect(link).toMatch(/^https?:\/\//);
    }),
    { numRuns: 500 },
  );
});

test.each(['see 1.org', 'a.1b.org', 'пример.рф', 'http://10.0.0.1', 'http://[::1]/', '3.5 m at 14:05...'])(
  'the links of “%s” are the same beside another link',
  (text) => expect([...linksIn(text), 'https://example.org']).toEqual(linksIn(`${text} example.org`)),
);
