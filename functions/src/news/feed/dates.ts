import { TZDate } from '@date-fns/tz';
import { isExists } from 'date-fns/isExists';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

type Day = [year: number, monthIndex: number, day: number];

/** Hours ahead of UTC. Where two regions share a name, RFC 822's meaning or the commoner one is taken. */
// prettier-ignore
const ZONE_HOURS: Record<string, number> = {
  Z: 0, UT: 0, UTC: 0, GMT: 0, WET: 0, WEST: 1, BST: 1, CET: 1, MET: 1, MEZ: 1, CEST: 2, MEST: 2, MESZ: 2,
  EET: 2, EEST: 3, MSK: 3, WAT: 1, CAT: 2, SAST: 2, EAT: 3, PKT: 5, IST: 5.5, ICT: 7, WIB: 7, HKT: 8, SGT: 8, PHT: 8,
  JST: 9, KST: 9, AWST: 8, ACST: 9.5, ACDT: 10.5, AEST: 10, AEDT: 11, NZST: 12, NZDT: 13,
  BRT: -3, ART: -3, NST: -3.5, NDT: -2.5, AST: -4, ADT: -3, EST: -5, EDT: -4, CST: -6, CDT: -5, MST: -7, MDT: -6,
  PST: -8, PDT: -7, AKST: -9, AKDT: -8, HST: -10,
};

/** Names that leave open whether daylight saving applies. */
const SEASONAL_ZONES: Record<string, string> = {
  ET: 'America/New_York',
  CT: 'America/Chicago',
  MT: 'America/Denver',
  PT: 'America/Los_Angeles',
};

/** Publishing systems often print RFC 822 dates in the site's own language. */
const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'sv', 'pl', 'tr', 'ru'].flatMap((locale) =>
  (['long', 'short'] as const).map((month) => {
    const { format } = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index) => format(Date.UTC(2000, index)).toLowerCase());
  }),
);

/** Systems print year 1 or 1970 for an article that has no date. */
const EARLIEST_YEAR = 1971;
const MAX_DATE_LENGTH = 100;

const TIME = /(\d{1,2}):(\d{1,2})(?::(\d{1,2})(?:[.,](\d+))?)?(?:\s*([ap])\.?m\b\.?)?/i;
const YEAR_FIRST = /(\d{4})\s*[-/.年년]\s*(\d{1,2})\s*[-/.月월]\s*(\d{1,2})/;
const DAY_THEN_NAME = /(\d{1,2})(?:st|nd|rd|th)?[\s.-]*(?:de )?(\p{L}{3,})[\s.,-]*(?:de )?(\d{4}|\d{2})\b/u;
const NAME_THEN_DAY = /(\p{L}{3,})\.?\s+(\d{1,2})(?:st|nd|rd|th)?\b.*?(?<![+-])\b(\d{4})\b/u;
const YEAR_LAST = /(\d{1,2})([-/.])(\d{1,2})\2(\d{4})/;

function namedDay(year = '', name = '', day = ''): Day | null {
  const start = name.toLowerCase();
  const month = MONTH_NAMES.map((names) => names.findIndex((full) => full.startsWith(start))).find((i) => i >= 0);
  const century = year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  return month === undefined ? null : [century + Number(year), month, Number(day)];
}

function readDay(text: string): Day | null {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return [Number(iso[1]), Number(iso[2]) - 1, Number(iso[3])];
  const rfc = DAY_THEN_NAME.exec(text);
  const rfcDay = rfc && namedDay(rfc[3], rfc[2], rfc[1]);
  if (rfcDay) return rfcDay;
  const american = NAME_THEN_DAY.exec(text);
  if (american) return namedDay(american[3], american[1], american[2]);

  const numeric = YEAR_LAST.exec(text);
  if (!numeric) return null;
  const [first, second, year] = [Number(numeric[1]), Number(numeric[3]), Number(numeric[4])];
  if (numeric[2] === '.' || first > 12 || first === second) return [year, second - 1, first];
  // 01/02/2027 is a different day on each side of the Atlantic.
  return second > 12 ? [year, first - 1, second] : null;
}

/** An offset from UTC in milliseconds, or the name of an IANA zone. */
function readZone(afterTime: string): number | string | undefined {
  const offset = /^\s*(?:GMT|UTC?)?\s*([+-])(\d{1,2}):?(\d{2})?(?!\d)/i.exec(afterTime);
  if (offset) return (offset[1] === '-' ? -1 : 1) * (Number(offset[2]) * HOUR_MS + Number(offset[3] ?? 0) * MINUTE_MS);
  const name = /^[\s(]*([a-z_/]+)/i.exec(afterTime)?.[1] ?? '';
  if (name.includes('/')) return name;
  const hours = ZONE_HOURS[name.toUpperCase()];
  return hours === undefined ? SEASONAL_ZONES[name.toUpperCase()] : hours * HOUR_MS;
}

/**
 * A feed's date in milliseconds, or null if it is unreadable or ambiguous. `timeZone` applies when it names none.
 * `Date.parse` would use the server's zone, knows only American zone names, and finds a date in "Update 1".
 */
export function parseFeedDate(written: string, timeZone?: string): number | null {
  const text = written.slice(0, MAX_DATE_LENGTH);
  const time = TIME.exec(text);
  const day = readDay(text.replace(TIME, ' @ '));
  if (!day || day[0] < EARLIEST_YEAR || !isExists(...day)) return null;

  const [, hour = '0', minute = '0', second = '0', fraction = '0', half] = time ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  if (hours > 24 || Number(minute) > 59 || Number(second) > 60) return null;
  const parts = [...day, hours, Number(minute), Number(second), Number(fraction.padEnd(3, '0').slice(0, 3))] as const;

  const zone = (time ? readZone(text.slice(time.index + time[0].length)) : undefined) ?? timeZone ?? 0;
  const at = typeof zone === 'number' ? Date.UTC(...parts) - zone : new TZDate(...parts, zone).getTime();
  return Number.isNaN(at) ? null : at;
}
