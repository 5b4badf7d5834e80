import fc from 'fast-check';

import { clusterSubject, tellerOf } from '@/domain/feed/subject';
import { isSameTarget } from '@/domain/mutes/matching';
import { MAX_MUTE_BYTES, type Mute, type MuteKind } from '@/domain/mutes/mute';
import { readTypedMute } from '@/domain/mutes/typed';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { createLens } from '@/domain/people/lens';
import { aCluster } from '@/tests/support/samples';

function lensWith(kind: MuteKind, values: string[], until: Mute['until'] = null, now = 0) {
  const mutes = Object.fromEntries(values.map((value, n) => [n, { id: String(n), kind, value, until }]));
  return createLens('viewer', { ...EMPTY_CIRCLE, mutes }, now);
}
const hides = (value: string, text: string, kind: MuteKind = 'word') =>
  !lensWith(kind, [value])({ authorId: 'ada', text });

describe('a muted word', () => {
  test.each<[string, hidden: string[], shown: string[]]>([
    ['rain', ['Rain again', 'RAIN!', '(rain)', 'rain’s back', 'rain-soaked', '#Rain'], ['Train delayed', 'rainbow']],
    [
      'rain',
      ['‘rain’', '*rain*', 'rain🌧️', 'ｒａｉｎ', '𝐫𝐚𝐢𝐧', 'ra\u00adin', 'so...rain'],
      ['raining', '#rainy', 'rain2'],
    ],
    ['heavy rain', ['Heavy  rain', 'heavy\nrain', 'heavy-rain', 'heavy #rain', '#HeavyRain'], ['heavy train', 'rain']],
    ['café', ['CAFE', 'cafe\u0301', "l'café"], ['cafés']],
    ['Straße', ['STRASSE'], ['Hauptstraße']],
    ['istanbul', ["İSTANBUL'da"], []],
    ["King's Cross", ['King’s Cross', 'kings cross', '#KingsCross'], ['king crossed']],
    ['won', ['We won.'], ['It won’t']],
    ['don’t', ["DON'T", 'dont'], ['don']],
    ['Shell', ['Shell’s profits'], ['she’ll come']],
    ['U.S.', ['the US said', 'the U.S. said'], ['bus']],
    ['St. Ives', ['St Ives'], []],
    ['covid-19', ['COVID 19', '#covid19'], ['covid-190']],
    ['C++', ['I like c++.', 'C++20'], ['vitamin C', 'ccc', 'C#']],
    ['C#', ['C# 12'], ['vitamin C #health']],
    ['.NET', ['(.net)'], ['the net', 'anet']],
    ['$TSLA', ['buy $tsla'], ['tsla']],
    ['f*ck', ['F*CK'], ['ck', 'ffck']],
    ['(a|b)+', ['(a|b)+'], ['a', 'ab']],
    ['@ada', ['hi @Ada!'], ['Ada', '@adam']],
    ['👍', ['ok👍🏽'], ['👎']],
    ['❤', ['I ❤️ it'], ['❤️‍🔥']],
    ['🌈', ['🌈🌈'], ['🏳️‍🌈']],
    ['🇸🇪', ['🇺🇸🇸🇪'], ['🇺🇸🇪🇸']],
    ['дождь', ['ДОЖДЬ идёт'], ['дождьевик']],
    ['مطر', ['مَطَر غزير'], ['مطرقة']],
    ['कम', ['कम बारिश'], ['कमी']],
    ['地震', ['東京で地震が発生', '四川发生地震。'], ['地、震']],
    ['コロナ', ['新型ｺﾛﾅの影響'], ['ゴロナ']],
    ['iPhone', ['新しいiPhoneを買った', 'iPhone을 샀다'], []],
    ['비', ['비가 온다', '오늘 비', '비에는'], ['비행기', '준비']],
    ['홍수', ['홍수로', '홍수피해'], ['김홍수']],
  ])('%s', (word, hidden, shown) => {
    expect([...hidden, ...shown].filter((text) => hides(word, text))).toEqual(hidden);
  });

  const word = fc.string({ unit: fc.constantFrom(...'abé'), minLength: 2, maxLength: 3 });
  const gap = fc.constantFrom(' ', ', ', '\n', ' - ', '! ', ' (', '” ', '/', '…');

  test('hides just the texts that have its words in a row, however they are cased and punctuated', () => {
    const written = fc.array(fc.tuple(word, gap, fc.boolean()), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(fc.array(word, { minLength: 1, maxLength: 2 }), written, (phrase, pieces) => {
        const text = pieces.map(([each, after, loud]) => (loud ? each.toUpperCase().normalize('NFD') : each) + after);
        const inARow = pieces.some((_, start) => phrase.every((each, n) => pieces[start + n]?.[0] === each));
        expect(hides(phrase.join(' '), text.join(''))).toBe(inARow);
      }),
      { numRuns: 500 },
    );
  });

  test('whatever can be typed as a mute hides a post that says it, and leaves others alone', () => {
    const typed = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(typed, (text) => {
        const read = readTypedMute('word', text);
        if ('problem' in read) return;
        expect(hides(read.target.value, `Well ${text} then`, read.target.kind)).toBe(true);
        expect(hides(read.target.value, 'Zzyzx', read.target.kind)).toBe(false);
      }),
      { numRuns: 2000 },
    );
  });

  test('is the same mute however it is typed', () => {
    expect(isSameTarget({ kind: 'word', value: 'Café!' }, { kind: 'word', value: 'cafe' })).toBe(true);
    expect(isSameTarget({ kind: 'word', value: 'cafe' }, { kind: 'hashtag', value: 'cafe' })).toBe(false);
  });
});

test('a muted hashtag hides the tag, and not the word or a longer tag', () => {
  const texts = ['#Rain', '＃ráin!', 'rain', '#rainy', 'https://example.com/#rain'];
  expect(texts.filter((text) => hides('rain', text, 'hashtag'))).toEqual(['#Rain', '＃ráin!']);
});

test('a muted source hides posts that link to it', () => {
  const links = ['https://www.Herald.com/a', 'see herald.com.', 'https://herald.com:8080'];
  const others = ['https://notherald.com', 'https://herald.com.au', 'https://example.com/herald.com'];
  expect([...links, ...others].filter((text) => hides('herald.com', text, 'source'))).toEqual(links);
});

test('a story stays, in another outlet’s name, until all that carry it are muted', () => {
  const story = aCluster('n', { domain: 'b.example', publishers: ['a.example', 'b.example'] });
  expect(lensWith('source', ['b.example'])(clusterSubject(story))).toBe(true);
  expect(tellerOf(story, lensWith('source', []))).toBe('b.example');
  expect(tellerOf(story, lensWith('source', ['b.example']))).toBe('a.example');
  expect(lensWith('source', story.publishers)(clusterSubject(story))).toBe(false);
});

test('a mute ends at its time, and never hides the viewer’s own words', () => {
  expect([999, 1000].map((now) => lensWith('person', ['ada'], 1000, now)({ authorId: 'ada' }))).toEqual([false, true]);
  expect(lensWith('word', ['rain'])({ authorId: 'viewer', text: 'Rain again' })).toBe(true);
});

describe('what is typed', () => {
  test.each([
    ['word', '  Heavy \n rain ', 'word', 'Heavy rain'],
    ['word', '#Rain', 'hashtag', 'rain'],
    ['word', '# 1', 'word', '# 1'],
    ['word', '#1 fan', 'word', '#1 fan'],
    ['word', 'https://herald.example/a', 'source', 'herald.example'],
    ['hashtag', ' ＃Rain ', 'hashtag', 'rain'],
    ['hashtag', 'rain', 'hashtag', 'rain'],
    ['source', 'WWW.BBC.co.uk', 'source', 'bbc.co.uk'],
    ['source', ' https://news.bbc.co.uk:443/a?b=c#d ', 'source', 'bbc.co.uk'],
    ['source', 'ada.blogspot.com/post', 'source', 'ada.blogspot.com'],
  ] as const)('as a %s, “%s”', (as, typed, kind, value) => {
    expect(readTypedMute(as, typed)).toEqual({ target: { kind, value } });
  });

  test.each([
    ['word', ' \u200b', 'Type a word'],
    ['word', '.*', 'Type a word'],
    ['word', 'a'.repeat(MAX_MUTE_BYTES + 1), 'too long'],
    ['hashtag', 'two words', 'one word'],
    ['hashtag', '#', 'one word'],
    ['source', 'The Herald', 'web address'],
    ['source', 'co.uk', 'web address'],
  ] as const)('is refused with its cause: %s %#', (as, typed, cause) => {
    expect(readTypedMute(as, typed)).toEqual({ problem: expect.stringContaining(cause) });
  });
});
