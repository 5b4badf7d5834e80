import type { NewsPlace } from '@/domain/news/news';
import type { NewsSource } from '@/domain/news/source';
import type { Topic } from '@/domain/topics';

import { readArticle, type Article } from './article';
import { placeOf } from './placeOf';
import { topicsOf } from './topicsOf';

/** What an article is about, best topic first, and where it happened. Either is left out rather than guessed. */
export function tagArticle(
  article: Article,
  source: Pick<NewsSource, 'topic' | 'home'>,
): { topics: Topic[]; place: NewsPlace | null } {
  const text = readArticle(article);
  return { topics: topicsOf(text, source.topic), place: placeOf(article, text, source.home) };
}
