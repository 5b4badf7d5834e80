import type { Point } from '@/domain/places/geo';

import type { Passage } from './words';

export interface Article {
  title: string;
  summary: string;
  categories: string[];
  /** The feed's own point. */
  point: Point | null;
  url: string;
}

export interface ArticleText {
  title: Passage;
  summary: Passage;
}
