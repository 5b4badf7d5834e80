import type { NewsPlace } from '@/domain/news/news';
import { isOnEarth, type Point } from '@/domain/places/geo';
import { countryName, isInArea } from '@/functions/src/places/areas';
import { townAt } from '@/functions/src/places/gazetteer';
import type { TownRecord } from '@/functions/src/places/towns';

import type { Article, ArticleText } from './article';
import { findMentions, isFamiliarArea } from './mentions';
import { findPlaceNames, type PlaceName } from './placeNames';
import { townOf } from './townOf';
import { readPassage } from './words';

function toPlace({ lat, lng }: Point, town: TownRecord | null): NewsPlace {
  return { city: town?.name ?? null, country: town && countryName(town.countryCode), lat, lng };
}

/** Publishing tools write 0, 0 for "no position". */
function isRealPoint(point: Point): boolean {
  return isOnEarth(point) && (point.lat !== 0 || point.lng !== 0);
}

function areasFiledUnder({ url }: Article, { sections }: ArticleText): string[] {
  // Sections are often in lower case, and in capitals every word is tried as a name.
  const names = sections.flatMap((section) => findPlaceNames(readPassage(section.toUpperCase()).words));
  const suffix = URL.parse(url)?.hostname.split('.').at(-1) ?? '';
  return [...names.flatMap((name) => name.areas), suffix === 'uk' ? 'GB' : suffix.toUpperCase()];
}

const homeTowns = new WeakMap<Point, TownRecord | null>();

/** Looked up once for a source, not for each of its articles. */
function homeTownAt(home: Point): TownRecord | null {
  if (!homeTowns.has(home)) homeTowns.set(home, townAt(home));
  return homeTowns.get(home) ?? null;
}

/** Local outlets carry wire stories too, which name other regions and countries and never their own. */
function isFromAway(areaNames: PlaceName[], homeTown: TownRecord): boolean {
  const areas = areaNames
    .filter(({ towns }) => !towns.some((town) => town.regionCode === homeTown.regionCode))
    .flatMap((name) => name.areas.filter(isFamiliarArea));
  return areas.length > 0 && !areas.some((area) => isInArea(homeTown, area));
}

/** The feed's own point; else a town that the text clearly names; else a local outlet's home. */
export function placeOf(article: Article, text: ArticleText, home: Point | undefined): NewsPlace | null {
  const { point } = article;
  if (point && isRealPoint(point)) return toPlace(point, townAt(point));

  const headline = findMentions(text.title);
  const summary = findMentions(text.summary);
  const named = townOf(headline, summary, { home, filedUnder: areasFiledUnder(article, text) });
  if (named) return toPlace(named, named);

  const homeTown = home && homeTownAt(home);
  return homeTown && !isFromAway([...headline.areas, ...summary.areas], homeTown) ? toPlace(homeTown, homeTown) : null;
}
