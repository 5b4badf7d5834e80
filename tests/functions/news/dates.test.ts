import { parseFeedDate } from '@/functions/src/news/feed/dates';

test.each([
  ['Tue, 05 Jan 2027 14:00:00 CET', '2027-01-05T13:00Z'],
  ['Mon, 05 Jul 2027 14:00:00 BST', '2027-07-05T13:00Z'],
  ['Tue, 5 Jan 27 9:05 EST', '2027-01-05T14:05Z'],
  ['Tuesday, 05 January 2027 14:00:00+0530', '2027-01-05T08:30Z'],
  ['Sun, 05 Sept 2027 14:00:00 GMT+2', '2027-09-05T12:00Z'],
  ['Tue Jan 05 14:00:00 +0100 2027', '2027-01-05T13:00Z'],
  ['Tue Jan 05 2027 14:00:00 GMT-0800 (PST)', '2027-01-05T22:00Z'],
  ['July 5th, 2027 12:30 a.m. ET', '2027-07-05T04:30Z'],
  ['mar, 05 ene 2027 14:00:00 +0100', '2027-01-05T13:00Z'],
  ['Di, 05 Okt 2027 14:00:00 MESZ', '2027-10-05T12:00Z'],
  ['2027-01-05T14:00:00.1234567-03:30', '2027-01-05T17:30:00.123Z'],
  ['2027-01-05 14:00 Europe/Dublin', '2027-01-05T14:00Z'],
  ['2027/1/5 14:00:00', '2027-01-05T14:00Z'],
  ['2027-01-05', '2027-01-05T00:00Z'],
  ['05.01.2027 14:00', '2027-01-05T14:00Z'],
  ['1/25/2027 2:00:00 PM', '2027-01-25T14:00Z'],
])('%s is %s', (written, iso) => {
  expect(parseFeedDate(written)).toBe(Date.parse(iso));
});

test('a date with no zone is in the source’s, and its own zone goes before that', () => {
  expect(parseFeedDate('Tue, Jan 5 2027 02:15:00 PM', 'America/Chicago')).toBe(Date.parse('2027-01-05T14:15-06:00'));
  expect(parseFeedDate('2027-01-05 20:00:00', 'Asia/Tokyo')).toBe(Date.parse('2027-01-05T11:00Z'));
  expect(parseFeedDate('2027-01-05T20:00:00Z', 'Asia/Tokyo')).toBe(Date.parse('2027-01-05T20:00Z'));
});

test.each(['', 'soon', 'Update 1', '01/02/2027', '31 Feb 2027', '2027-01-05 27:00', 'Thu, 01 Jan 1970 00:00:00 GMT'])(
  '"%s" is no date',
  (written) => expect(parseFeedDate(written)).toBeNull(),
);
