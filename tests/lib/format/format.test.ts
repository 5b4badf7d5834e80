import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { compactCount } from '@/lib/format/count';
import { keptWhole, textDirection } from '@/lib/format/direction';
import { quoted } from '@/lib/format/quoted';
import { refusalText } from '@/lib/format/refusalText';
import { shortAge } from '@/lib/format/time';

test('counts are shortened without being overstated', () => {
  expect([0, 999, 1000, 1299, 12_999, 999_999, 3_450_000].map(compactCount)).toEqual([
    '0',
    '999',
    '1K',
    '1.2K',
    '12K',
    '999K',
    '3.4M',
  ]);
});

test('ages run from "now" to a date, and a time from a clock that is ahead is "now"', () => {
  const now = Date.UTC(2027, 0, 20, 12);
  const ages = [-HOUR_MS, 59_000, 5 * MINUTE_MS, 23.9 * HOUR_MS, 6 * DAY_MS, 8 * DAY_MS, 30 * DAY_MS];
  expect(ages.map((age) => shortAge(now - age, now))).toEqual([
    'now',
    'now',
    '5m',
    '23h',
    '6d',
    '12 Jan',
    '21 Dec 2026',
  ]);
});

test('direction comes from the first letter', () => {
  expect(['🚨 12 الطريق مغلق', 'הכביש סגור', 'Road: الطريق', '洪水', '123'].map(textDirection)).toEqual([
    'rtl',
    'rtl',
    'ltr',
    'ltr',
    'ltr',
  ]);
});

test('a mention or hashtag is isolated only where it runs against its text', () => {
  expect(keptWhole('@maya', 'شكرًا @maya')).toBe('\u2068@maya\u2069');
  expect(keptWhole('#طقس', 'Rain again #طقس')).toBe('\u2068#طقس\u2069');
  expect(keptWhole('@maya', 'Thanks @maya')).toBe('@maya');
});

test('a quoted text changes only where something in it runs against it', () => {
  expect(quoted('شكرًا @maya #طقس #rain')).toBe('شكرًا \u2068@maya\u2069 #طقس \u2068#rain\u2069');
  expect(quoted('Thanks @maya #rain')).toBe('Thanks @maya #rain');
});

test('a limit that ends tomorrow says so, also when rounding up takes it there', () => {
  const now = new Date(2027, 0, 31, 22, 19).getTime();
  const textAfter = (ms: number) => refusalText({ code: 'resource-exhausted', message: 'No.', retryAt: now + ms }, now);
  expect([HOUR_MS, 100.5 * MINUTE_MS, DAY_MS].map(textAfter)).toEqual([
    'No. You can post again at 23:19.',
    'No. You can post again tomorrow at 00:00.',
    'No. You can post again tomorrow at 22:19.',
  ]);
});
