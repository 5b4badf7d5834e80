import type { NewsPlace } from '@/domain/news/news';
import type { NewsSource } from '@/domain/news/source';
import { isOnEarth, type Point } from '@/domain/places/geo';
import type { Topic } from '@/domain/topics';
import { nearestTown } from '@/functions/src/places/gazetteer';

import type { Article } from './article';
import { topicsOf } from './topicsOf';
import { readPassage } from './words';

function placeAt(point: Point): NewsPlace {
  const town = nearestTown(point);
  return { city: town?.city ?? null, country: town?.country ?? null, lat: point.lat, lng: point.lng };
}

/** What an article is about, best topic first, and where it happened. */
export function tagArticle(
  article: Article,
  source: Pick<NewsSource, 'topic' | 'home'>,
): { topics: Topic[]; place: NewsPlace | null } {
  const point = article.point && isOnEarth(article.point) ? article.point : source.home;
  const text = { title: readPassage(article.title), summary: readPassage(article.summary) };
  return { topics: topicsOf(article, text, source.topic), place: point ? placeAt(point) : null };
}
