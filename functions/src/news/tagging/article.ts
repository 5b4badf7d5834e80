import type { Point } from '@/domain/places/geo';

import { readPassage, type Passage } from './words';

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
  /** The feed's categories, which many publishers fill with keywords. */
  keywords: Passage[];
  /** Where it was filed: the parts of its categories, and the folders of its link. */
  sections: string[];
}

/** News says what and where in its opening; what follows is background, and names other subjects and places. */
const OPENING_LENGTH = 600;
const MAX_LABELS = 12;
const MAX_LABEL_LENGTH = 80;

const opening = (text: string): Passage => readPassage(text.slice(0, OPENING_LENGTH));

function firstLabels(labels: string[]): string[] {
  return labels.filter((label) => label !== '' && label.length <= MAX_LABEL_LENGTH).slice(0, MAX_LABELS);
}

export function readArticle({ title, summary, categories, url }: Article): ArticleText {
  const labels = firstLabels(categories);
  // The last part of a path is the article's own name.
  const folders = URL.parse(url)?.pathname.split('/').filter(Boolean).slice(0, -1) ?? [];
  return {
    title: opening(title),
    summary: opening(summary),
    keywords: labels.map(readPassage),
    sections: [...labels.flatMap((label) => label.split(/[/>|:]/)), ...firstLabels(folders)],
  };
}
