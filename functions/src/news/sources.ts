import type { NewsSource } from '@/domain/news/source';

export const NEWS_SOURCES: readonly NewsSource[] = [];
