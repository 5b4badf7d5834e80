import { STAND_INS_URL } from '@/dev/addresses';
import type { NewsSource } from '@/domain/news/source';

import { type Outlet, OUTLETS } from './outlets';

export const PUBLISHERS_URL = `${STAND_INS_URL}/publishers`;

export const DEV_NEWS_SOURCES: readonly NewsSource[] = Object.entries<Outlet>(OUTLETS).map(([id, { topic, home }]) => ({
  url: `${PUBLISHERS_URL}/feeds/${id}`,
  topic,
  home,
}));
